/** Returns a `timer` of `previousRecipe` with the title and step number of the edited `recipe`; itself if unchanged. */
export function relinkTimer(timer, { previousRecipe, recipe }) {
  if (timer.recipeId !== recipe.id) return timer
  const stepIndex = recipe.steps.findIndex(step => step.id === timer.stepId)
  const stepNumber = stepIndex === -1 ? null : stepIndex + 1
  // A user recipe has one title in all languages, and a custom timer has its own name in front of it.
  const previousTitle = previousRecipe.title.en
  const label = timer.label.endsWith(previousTitle)
    ? timer.label.slice(0, -previousTitle.length) + recipe.title.en
    : timer.label
  return label === timer.label && stepNumber === timer.stepNumber ? timer : { ...timer, label, stepNumber }
}
