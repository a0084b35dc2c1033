import { GERMAN_STEPS } from './de'
import { ENGLISH_STEPS } from './en'
import { TURKISH_STEPS } from './tr'

const LABELS = /\[(.*?)>(.*?)\]/g
const IMPERIAL_UNIT = /\b(?:cups?|inches)\b/

/** Each model-labelled line is "ingredient; ingredient | step", with "[written>doubled]" for what ratio 2 changes. */
function parseLabelledSteps(lines, language) {
  return lines
    .trim()
    .split('\n')
    .map(line => {
      const [ingredients, step, remark] = line.split(' | ')
      const unitSystem = IMPERIAL_UNIT.test(step) ? 'imperial' : 'metric'
      return {
        text: step.replace(LABELS, '$1'),
        expected: step.replace(LABELS, '$2'),
        isKnownFailure: remark === 'known failure',
        options: { ratio: 2, language, unitSystem, ingredientLines: ingredients.split('; ') },
      }
    })
}

export const LABELLED_STEPS = [
  ...parseLabelledSteps(ENGLISH_STEPS, 'en'),
  ...parseLabelledSteps(GERMAN_STEPS, 'de'),
  ...parseLabelledSteps(TURKISH_STEPS, 'tr'),
]
