import { useEffect, useState } from 'react'

import { useAppStores } from '../context/AppContext'

/** Inside an observer: returns `{ recipe, isLoading, hasFailed }`. `recipe` is null if it is missing or unreadable. */
export function useRecipe(recipeId) {
  const { recipes } = useAppStores()
  const [failedRecipeId, setFailedRecipeId] = useState(null)

  useEffect(() => {
    if (recipes.recipesById.has(recipeId)) return
    recipes.loadRecipe(recipeId).catch(error => {
      console.warn(`Reading recipe ${recipeId} failed:`, error)
      setFailedRecipeId(recipeId)
    })
  }, [recipes, recipeId])

  useEffect(() => recipes.evictUnusedRecipes, [recipes, recipeId])

  const hasFailed = failedRecipeId === recipeId
  const isLoading = !recipes.recipesById.has(recipeId) && !hasFailed
  return { recipe: recipes.recipesById.get(recipeId) ?? null, isLoading, hasFailed }
}
