import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { useComputed } from '../../hooks/useComputed'
import { GUTTER, LARGE_TARGET_SIZE } from '../../style/tokens'
import AppText from '../core/AppText'
import Icon from '../core/Icon'
import Touchable from '../core/Touchable'
import FittedScrollView from '../layout/FittedScrollView'
import DueNextLine from '../timeline/DueNextLine'
import PrepRow from './PrepRow'

function ChecklistLabel(textProps) {
  return (
    <AppText variant='label' tone='secondaryText' maxFontSizeMultiplier={1.4} style={styles.heading} {...textProps} />
  )
}

/** The current step's ingredients, then the others. With `onToggleExpanded`, the others show only if `isExpanded`. */
function PrepChecklist({ recipe, session, columnCount, isExpanded, onToggleExpanded }) {
  const { t } = useTranslation()
  const { layout, meals } = useAppStores()
  const { windowSize, panes } = layout
  const step = recipe.steps[session.getStepIndex(recipe)]
  const stepIngredients = recipe.ingredients.filter(({ id }) => step.ingredientIds.includes(id))
  const otherIngredients = recipe.ingredients.filter(ingredient => !stepIngredients.includes(ingredient))
  const checkedCount = recipe.ingredients.filter(({ id }) => session.checkedIngredientIds.includes(id)).length
  const hasIngredients = recipe.ingredients.length > 0
  const progressText = hasIngredients
    ? t('cook.prepProgress', { checked: checkedCount, total: recipe.ingredients.length })
    : t('recipe.noIngredients')
  const hasToggle = Boolean(onToggleExpanded) && hasIngredients
  const dueProps = { recipeId: recipe.id, visibleStepId: step.id }
  const hasDueEvent = useComputed(() => meals.findDueEvent(dueProps) !== null)

  const regularLayout = { columnCount, isCompact: false }
  const compactLayout = { columnCount: 2 * columnCount, isCompact: true }

  const renderRows = (ingredients, rowLayout) => (
    <View style={styles.rows}>
      {ingredients.map(ingredient => (
        <PrepRow key={ingredient.id} recipe={recipe} session={session} ingredient={ingredient} {...rowLayout} />
      ))}
    </View>
  )

  const renderStepRows = rowLayout => (
    <>
      {stepIngredients.length > 0 && !rowLayout.isCompact && (
        <ChecklistLabel role='heading' tone='accent'>
          {t('cook.thisStep')}
        </ChecklistLabel>
      )}
      {renderRows(stepIngredients, rowLayout)}
    </>
  )

  const otherRows = (
    <>
      {!onToggleExpanded && <ChecklistLabel>{progressText}</ChecklistLabel>}
      {onToggleExpanded && otherIngredients.length > 0 && (
        <ChecklistLabel role='heading'>{t('cook.otherSteps')}</ChecklistLabel>
      )}
      {renderRows(otherIngredients, regularLayout)}
    </>
  )

  return (
    <>
      <FittedScrollView
        testID='checklist-scroll'
        variants={[regularLayout, compactLayout]}
        contentKey={step.id}
        sizeKey={[panes.mode, windowSize.width, windowSize.height].join()}
        renderContent={renderStepRows}
        footer={isExpanded && otherRows}
        style={styles.list}
      />
      <View style={(hasDueEvent || hasToggle) && styles.footer}>
        <DueNextLine {...dueProps} style={styles.fill} />
        {hasToggle && (
          <Touchable
            aria-label={progressText}
            aria-expanded={isExpanded}
            onPress={onToggleExpanded}
            style={[styles.toggle, !hasDueEvent && styles.fill]}
          >
            <ChecklistLabel>
              {hasDueEvent ? `${checkedCount}/${recipe.ingredients.length}` : progressText}
            </ChecklistLabel>
            <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={24} />
          </Touchable>
        )}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, flexShrink: 1 },
  heading: { flexShrink: 1, paddingVertical: 4 },
  rows: { flexDirection: 'row', flexWrap: 'wrap' },
  footer: { flexDirection: 'row', gap: 12, marginBottom: -8, paddingHorizontal: GUTTER },
  fill: { flex: 1 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: LARGE_TARGET_SIZE,
  },
})

export default observer(PrepChecklist)
