import { useIsFocused } from '@react-navigation/native'
import { useKeepAwake } from 'expo-keep-awake'
import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import CookPanes from '../components/cook/CookPanes'
import DishSheet from '../components/cook/DishSheet'
import ConfirmSheet from '../components/core/ConfirmSheet'
import RecipePlaceholder from '../components/recipe/RecipePlaceholder'
import { useAppStores } from '../context/AppContext'
import { useLeaveConfirmation } from '../hooks/useLeaveConfirmation'
import { useRecipe } from '../hooks/useRecipe'

// Mounted only while Cook Mode is the focused screen.
function HandsFreeEffects({ recipe, selectRecipe }) {
  const { voice } = useAppStores()
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  useEffect(() => voice.setRecipe(recipe, selectRecipe), [voice, recipe, selectRecipe])
  useEffect(() => () => voice.setRecipe(null), [voice])
  return null
}

function CookModeScreen({ navigation, route }) {
  const { t, i18n } = useTranslation()
  const { messages, sessions, timers } = useAppStores()
  const { recipe, ...loadState } = useRecipe(route.params.recipeId)
  const isFocused = useIsFocused()
  const [isDishSheetOpen, setDishSheetOpen] = useState(false)
  const [isFinished, setFinished] = useState(false)
  const { isConfirming, confirmLeave, cancelLeave } = useLeaveConfirmation(
    !isFinished && timers.runningTimers.length > 0,
  )
  const selectRecipe = recipeId => navigation.setParams({ recipeId })

  useEffect(() => {
    if (isFinished) navigation.goBack()
  }, [isFinished, navigation])

  function addRecipe({ id, title, steps }) {
    if (steps.length === 0) return messages.showError('cook.noSteps', { title: title[i18n.language] })
    setDishSheetOpen(false)
    sessions.getSession(id).startCooking()
    selectRecipe(id)
  }

  function finishRecipe(finishedRecipe) {
    setDishSheetOpen(false)
    sessions.finishCooking(finishedRecipe)
    if (sessions.cookingRecipeIds.length === 0) setFinished(true)
    else if (finishedRecipe.id === recipe.id) selectRecipe(sessions.cookingRecipeIds[0])
  }

  return (
    <>
      {isFocused && <HandsFreeEffects recipe={recipe} selectRecipe={selectRecipe} />}
      {recipe ? (
        <CookPanes
          recipe={recipe}
          onSelectRecipe={selectRecipe}
          onOpenDishes={() => setDishSheetOpen(true)}
          onExit={navigation.goBack}
          onFinish={() => finishRecipe(recipe)}
        />
      ) : (
        <RecipePlaceholder {...loadState} onBack={navigation.goBack} />
      )}
      {isDishSheetOpen && (
        <DishSheet onAdd={addRecipe} onEnd={finishRecipe} onDismiss={() => setDishSheetOpen(false)} />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('cook.exitTitle')}
          message={t('cook.exitMessage')}
          confirmLabel={t('cook.leave')}
          cancelLabel={t('cook.stay')}
          onConfirm={confirmLeave}
          onDismiss={cancelLeave}
        />
      )}
    </>
  )
}

export default observer(CookModeScreen)
