import { buildStepSegments, joinSegments } from '../../../app/domain/step/textSegments'
import { buildRecipe, foodIndex } from '../../support/recipeBuilders'

/** Saves `text` as the step of a user's recipe with `recipeFields`, and returns its displayed segments. */
export function formatStepSegments(
  text,
  { ratio = 1, unitSystem = 'metric', language = 'en', pan, ...recipeFields } = {},
) {
  const [step] = buildRecipe('recipe', { ...recipeFields, language, stepTexts: [text] }).steps
  return buildStepSegments(step, { ratio, unitSystem, language, pan, foodIndex })
}

export function formatStepText(text, options) {
  return joinSegments(formatStepSegments(text, options))
}
