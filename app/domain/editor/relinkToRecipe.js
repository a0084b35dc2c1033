/** Returns a cook `session` of `previousRecipe` at the same step of the edited `recipe`, without removed checks. */
export function relinkSession(session, previousRecipe, recipe) {
  const stepId = previousRecipe.steps[session.currentStep]?.id
  const stepIndex = recipe.steps.findIndex(step => step.id === stepId)
  const ingredientIds = new Set(recipe.ingredients.map(ingredient => ingredient.id))
  return {
    ...session,
    currentStep: stepIndex === -1 ? Math.min(session.currentStep, recipe.steps.length - 1) : stepIndex,
    checkedIngredientIds: session.checkedIngredientIds.filter(id => ingredientIds.has(id)),
  }
}

/** Returns a `timer` of `previousRecipe` with the title and step number of the edited `recipe`; itself if unchanged. */
export function relinkTimer(timer, previousRecipe, recipe) {
  const stepIndex = recipe.steps.findIndex(step => step.id === timer.stepId)
  const stepNumber = stepIndex === -1 ? null : stepIndex + 1
  // A user recipe has one title in all languages, and a custom timer has its own name in front of it.
  const previousTitle = previousRecipe.title.en
  const label = timer.label.endsWith(previousTitle)
    ? timer.label.slice(0, -previousTitle.length) + recipe.title.en
    : timer.label
  return label === timer.label && stepNumber === timer.stepNumber ? timer : { ...timer, label, stepNumber }
}
