import { selectNewerRecord } from '../records/versioning'
import { foldText } from '../text/foldText'

/** A `currentStepId` of null is the first step. */
export const NO_PROGRESS = { currentStepId: null, checkedIngredientIds: [], startedAt: null }

export function getProgress({ currentStepId, checkedIngredientIds, startedAt }) {
  return { currentStepId, checkedIngredientIds, startedAt }
}

const findStepIndex = (recipe, stepId) => recipe.steps.findIndex(step => step.id === stepId)

export function getStepIndex(recipe, currentStepId) {
  return Math.max(0, findStepIndex(recipe, currentStepId))
}

/** Returns the later scale and units, with the progress of the optional `storedSession`. */
export function mergeSession(session, storedSession) {
  return selectNewerRecord({ ...session, ...getProgress(storedSession ?? session) }, storedSession)
}

// A removed step gives way to the one after the last completed step that remains, so that none is skipped.
function findSuccessorStepId(stepId, previousRecipe, recipe) {
  const completedSteps = previousRecipe.steps.slice(0, getStepIndex(previousRecipe, stepId))
  const lastCompletedIndex = Math.max(-1, ...completedSteps.map(step => findStepIndex(recipe, step.id)))
  const hasCommonStep = previousRecipe.steps.some(step => findStepIndex(recipe, step.id) !== -1)
  const stepIndex = hasCommonStep ? lastCompletedIndex + 1 : completedSteps.length
  return (recipe.steps[stepIndex] ?? recipe.steps.at(-1))?.id ?? null
}

const getFoodKey = ({ foodId, name }) => foodId ?? foldText(name.en)
const isSameRow = (first, second) => first.id === second.id && getFoodKey(first) === getFoodKey(second)

/** Returns `session` at the same step of the changed `recipe`, without the checks of removed or replaced foods. */
export function relinkSession(session, { previousRecipe, recipe }) {
  if (session.recipeId !== recipe.id || session.startedAt === null) return session
  const currentStepId = session.currentStepId ?? previousRecipe.steps[0]?.id
  const hasStep = findStepIndex(recipe, currentStepId) !== -1
  const isUnchanged = ingredient => previousRecipe.ingredients.some(previous => isSameRow(previous, ingredient))
  const ingredientIds = new Set(recipe.ingredients.filter(isUnchanged).map(ingredient => ingredient.id))
  return {
    ...session,
    currentStepId: hasStep ? currentStepId : findSuccessorStepId(currentStepId, previousRecipe, recipe),
    checkedIngredientIds: session.checkedIngredientIds.filter(id => ingredientIds.has(id)),
  }
}
