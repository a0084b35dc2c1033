import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { useIngredientDisplay } from '../../hooks/useIngredientDisplay'
import { GUTTER, LARGE_TARGET_SIZE } from '../../style/tokens'
import AppText from '../core/AppText'
import CheckRow from '../core/CheckRow'
import Icon from '../core/Icon'
import Touchable from '../core/Touchable'
import Grid from '../layout/Grid'
import QuantityText from '../recipe/QuantityText'

// With less room than this, times the font scale, a name goes below its amount instead of breaking inside a word.
const MIN_NAME_WIDTH = 110

const PrepRow = observer(function PrepRow({ recipe, session, ingredient }) {
  const { i18n } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const display = useIngredientDisplay(recipe, ingredient)
  const isChecked = session.checkedIngredientIds.includes(ingredient.id)
  const tone = isChecked ? 'secondaryText' : 'text'
  const detail = [display.note, ingredient.group?.[i18n.language]].filter(Boolean).join(' · ')

  return (
    <CheckRow
      label={`${display.quantityText} ${display.name}`.trim()}
      accessibilityHint={detail}
      isChecked={isChecked}
      onToggle={() => session.toggleIngredient(ingredient.id)}
    >
      <View style={styles.rowContent}>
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
    </CheckRow>
  )
})

function ChecklistLabel(textProps) {
  return (
    <AppText variant='label' tone='secondaryText' maxFontSizeMultiplier={1.4} style={styles.heading} {...textProps} />
  )
}

/** The current step's ingredients, then the others. With `onToggleExpanded`, the others show only if `isExpanded`. */
function PrepChecklist({ recipe, session, columnCount, isExpanded, onToggleExpanded }) {
  const { t } = useTranslation()
  const step = recipe.steps[session.getStepIndex(recipe)]
  const stepIngredients = recipe.ingredients.filter(({ id }) => step.ingredientIds.includes(id))
  const otherIngredients = recipe.ingredients.filter(ingredient => !stepIngredients.includes(ingredient))
  const checkedCount = recipe.ingredients.filter(({ id }) => session.checkedIngredientIds.includes(id)).length
  const progressText = (
    <ChecklistLabel>
      {t('cook.prepProgress', { checked: checkedCount, total: recipe.ingredients.length })}
    </ChecklistLabel>
  )

  const renderRows = ingredients => (
    <Grid columnCount={columnCount} gap={0}>
      {ingredients.map(ingredient => (
        <PrepRow key={ingredient.id} recipe={recipe} session={session} ingredient={ingredient} />
      ))}
    </Grid>
  )

  return (
    <>
      <ScrollView key={step.id} testID='checklist-scroll' persistentScrollbar contentContainerStyle={styles.list}>
        {stepIngredients.length > 0 && (
          <ChecklistLabel role='heading' tone='accent'>
            {t('cook.thisStep')}
          </ChecklistLabel>
        )}
        {renderRows(stepIngredients)}
        {!onToggleExpanded && progressText}
        {onToggleExpanded && isExpanded && otherIngredients.length > 0 && (
          <ChecklistLabel role='heading'>{t('cook.otherSteps')}</ChecklistLabel>
        )}
        {isExpanded && renderRows(otherIngredients)}
      </ScrollView>
      {onToggleExpanded && (
        <Touchable aria-expanded={isExpanded} onPress={onToggleExpanded} style={styles.toggle}>
          {progressText}
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={24} />
        </Touchable>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER },
  heading: { flexShrink: 1, paddingVertical: 4 },
  rowContent: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, paddingRight: 8 },
  amount: { minWidth: 76, maxWidth: '100%' },
  name: { flexGrow: 1, flexShrink: 1 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: LARGE_TARGET_SIZE,
    marginBottom: -8,
    paddingHorizontal: GUTTER,
  },
})

export default observer(PrepChecklist)
