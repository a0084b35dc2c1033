import { useEffect } from 'react'

import { useAppStores } from '../context/AppContext'

/** Returns the Meal with `mealId`, and keeps its recipes loaded. */
export function useMeal(mealId) {
  const { meals } = useAppStores()
  const meal = meals.getMeal(mealId)
  useEffect(() => meals.keepRecipesLoaded(() => [meal]), [meals, meal])
  return meal
}
