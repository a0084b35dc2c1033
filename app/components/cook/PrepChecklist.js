import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { GUTTER, LARGE_TARGET_SIZE } from '../../style/tokens'
import AppText from '../core/AppText'
import Icon from '../core/Icon'
import Touchable from '../core/Touchable'
import FittedScrollView from '../layout/FittedScrollView'
import PrepRow from './PrepRow'

function ChecklistLabel(textProps) {
  return (
    <AppText variant='label' tone='secondaryText' maxFontSizeMultiplier={1.4} style={styles.heading} {...textProps} />
  )
}

/** The current step's ingredients, then the others. With `onToggleExpanded`, the others show only if `isExpanded`. */
function PrepChecklist({ recipe, session, columnCount, isExpanded, onToggleExpanded }) {
  const { t } = useTranslation()
  const { windowSize, panes } = useAppStores().layout
  const step = recipe.steps[session.getStepIndex(recipe)]
  const stepIngredients = recipe.ingredients.filter(({ id }) => step.ingredientIds.includes(id))
  const otherIngredients = recipe.ingredients.filter(ingredient => !stepIngredients.includes(ingredient))
  const checkedCount = recipe.ingredients.filter(({ id }) => session.checkedIngredientIds.includes(id)).length
  const progressText = (
    <ChecklistLabel>
      {t('cook.prepProgress', { checked: checkedCount, total: recipe.ingredients.length })}
    </ChecklistLabel>
  )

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
      {!onToggleExpanded && progressText}
      {onToggleExpanded && otherIngredients.length > 0 && (
        <ChecklistLabel role='heading'>{t('cook.otherSteps')}</ChecklistLabel>
      )}
      {renderRows(otherIngredients, regularLayout)}
    </>
  )

  return (
    <>
      <FittedScrollView
        key={step.id}
        testID='checklist-scroll'
        variants={[regularLayout, compactLayout]}
        fitKey={[panes.mode, windowSize.width, windowSize.height].join()}
        renderContent={renderStepRows}
        footer={isExpanded && otherRows}
        style={styles.list}
      />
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
  list: { flexGrow: 1, flexShrink: 1 },
  heading: { flexShrink: 1, paddingVertical: 4 },
  rows: { flexDirection: 'row', flexWrap: 'wrap' },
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
