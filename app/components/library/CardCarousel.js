import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { GUTTER } from '../../style/tokens'
import AppButton from '../core/AppButton'
import SectionHeading from '../core/SectionHeading'

export default function CardCarousel({ title, onSeeAll, children }) {
  const { t } = useTranslation()
  return (
    <View>
      <SectionHeading title={title}>
        {onSeeAll && (
          <AppButton
            variant='link'
            label={t('library.seeAll')}
            aria-label={`${t('library.seeAll')}: ${title}`}
            onPress={onSeeAll}
          />
        )}
      </SectionHeading>
      <ScrollView
        horizontal
        role='list'
        aria-label={title}
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.cards}
      >
        {children}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -GUTTER },
  cards: { gap: 10, paddingHorizontal: GUTTER },
})
