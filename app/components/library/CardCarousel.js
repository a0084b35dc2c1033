import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { useMountLength } from '../../hooks/useMountLength'
import { GUTTER } from '../../style/tokens'
import AppButton from '../core/AppButton'
import SectionHeading from '../core/SectionHeading'

const CARD_GAP = 12
const VISIBLE_LAST_CARD_FRACTION = 0.3

/** Returns a card width of at least `minWidth` at which the window's edge cuts a card, which shows that the row scrolls. */
export function fitCardWidth(minWidth, windowWidth) {
  const rowWidth = windowWidth - GUTTER
  const wholeCardCount = Math.max(1, Math.floor(rowWidth / (minWidth + CARD_GAP) - VISIBLE_LAST_CARD_FRACTION))
  return Math.round(rowWidth / (wholeCardCount + VISIBLE_LAST_CARD_FRACTION) - CARD_GAP)
}

/** A titled row of cards, each at least `cardWidth` wide. The cards outside the window mount as it scrolls. */
function CardCarousel({ title, items, cardWidth, renderCard, actionLabel, onAction }) {
  const { t } = useTranslation()
  const [mountLength, updateMountLength] = useMountLength({ isHorizontal: true })
  const cardPitch = cardWidth + CARD_GAP
  const mountedItems = items.slice(0, Math.ceil(mountLength / cardPitch))
  const label = onAction && (actionLabel ?? t('library.seeAll'))

  return (
    <View>
      <SectionHeading title={title}>
        {onAction && <AppButton variant='link' label={label} aria-label={`${label}: ${title}`} onPress={onAction} />}
      </SectionHeading>
      <ScrollView
        horizontal
        role='list'
        aria-label={title}
        showsHorizontalScrollIndicator={false}
        onScroll={updateMountLength}
        scrollEventThrottle={16}
        style={styles.scrollView}
        contentContainerStyle={[styles.cards, { minWidth: items.length * cardPitch }]}
      >
        {mountedItems.map(renderCard)}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -GUTTER },
  cards: { gap: CARD_GAP, paddingHorizontal: GUTTER },
})

export default observer(CardCarousel)
