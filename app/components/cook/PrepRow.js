import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useComputed } from '../../hooks/useComputed'
import { useIngredientDisplay } from '../../hooks/useIngredientDisplay'
import AppText from '../core/AppText'
import CheckRow from '../core/CheckRow'
import QuantityText from '../recipe/QuantityText'

// With less room than this, times the font scale, a name goes below its amount instead of breaking inside a word.
const MIN_NAME_WIDTH = 110
const CHECK_MARK_WIDTH = 38
const BODY_CHARACTER_WIDTH = 8

function RegularContent({ display, detail, tone }) {
  const { fontScale } = useWindowDimensions()
  return (
    <View style={styles.regularContent}>
      <View style={styles.amount}>
        <QuantityText display={display} variant='largeBold' tone={tone} />
      </View>
      <View style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
        <AppText variant='large' tone={tone}>
          {display.name}
        </AppText>
        {detail !== '' && (
          <AppText variant='caption' tone='secondaryText'>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  )
}

function CompactContent({ display, tone }) {
  return (
    <AppText tone={tone} style={styles.compactText}>
      {display.quantityText !== '' && (
        <AppText variant='bodyBold' tone={tone} style={styles.compactText}>{`${display.quantityText} `}</AppText>
      )}
      {display.name}
      {display.note && (
        <AppText variant='caption' tone='secondaryText' style={styles.compactText}>{`, ${display.note}`}</AppText>
      )}
    </AppText>
  )
}

/** Takes one of `columnCount` columns in a wrapping row, or more if its longest word would otherwise break. */
function PrepRow({ recipe, session, ingredient, columnCount, isCompact }) {
  const { i18n } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const display = useIngredientDisplay(recipe, ingredient)
  const isChecked = useComputed(() => session.checkedIngredientIds.includes(ingredient.id))
  const detail = [display.note, ingredient.group?.[i18n.language]].filter(Boolean).join(' · ')
  const longestWordLength = Math.max(...display.name.split(/[\s-]/).map(word => word.length))
  const minWidth = Math.min(2 * MIN_NAME_WIDTH, CHECK_MARK_WIDTH + longestWordLength * BODY_CHARACTER_WIDTH * fontScale)
  const Content = isCompact ? CompactContent : RegularContent

  return (
    <CheckRow
      label={`${display.quantityText} ${display.name}`.trim()}
      accessibilityHint={detail}
      isChecked={isChecked}
      onToggle={() => session.toggleIngredient(ingredient.id)}
      style={[styles.row, { flexBasis: `${Math.floor(100 / columnCount)}%`, minWidth }, isCompact && styles.compactRow]}
    >
      <Content display={display} detail={detail} tone={isChecked ? 'secondaryText' : 'text'} />
    </CheckRow>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 1 },
  compactRow: { gap: 6, paddingVertical: 3, paddingRight: 4 },
  compactText: { lineHeight: 20 },
  regularContent: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, paddingRight: 8 },
  amount: { minWidth: 76, maxWidth: '100%' },
  name: { flexGrow: 1, flexShrink: 1 },
})

export default observer(PrepRow)
