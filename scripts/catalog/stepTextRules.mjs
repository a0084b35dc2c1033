import { LANGUAGES } from '../../app/domain/recipe/enums'
import { findTemperatures } from '../../app/domain/step/findTemperatures'
import { foldText } from '../../app/domain/text/foldText'
import { getFoodWords } from './words.mjs'

const MIN_STEP_COUNT = 3
const MAX_STEP_COUNT = 10
const MAX_STEP_LENGTH = { en: 170, tr: 210, de: 210 }
const FINAL_PUNCTUATION = /[.!?][)"”“]?$/

const NUMBER = '[\\d¼½¾⅓⅔][\\d.,/¼½¾⅓⅔]*'
const MEASURE_UNIT = '(?:k?g|m?l|tsp|tbsp|oz|lb|(?:gram|liter|teaspoon|tablespoon|cup)s?)'
// "100 ml pasta water" measures a by-product, not the ingredient row.
const MEASURED_WORD = '([a-z]+)\\b(?!\\s(?:cooking|soaking|water|liquid|mixture))'
const MEASURE = new RegExp(`${NUMBER}\\s?${MEASURE_UNIT}\\s(?:of\\s)?(?:the\\s)?(?!of\\b|the\\b)${MEASURED_WORD}`, 'g')
const PER_PIECE_WORD = /\b(each|per)\b/i

function listStepTexts(steps) {
  return steps.flatMap((step, index) =>
    LANGUAGES.map(language => ({ location: `step ${index + 1} ${language}`, language, text: step[language] })),
  )
}

export function* checkStepCount({ steps }) {
  if (steps.length < MIN_STEP_COUNT || steps.length > MAX_STEP_COUNT) {
    yield `step count is ${steps.length}; expected ${MIN_STEP_COUNT} to ${MAX_STEP_COUNT}`
  }
}

export function* checkStepLengths({ steps }) {
  for (const { location, language, text } of listStepTexts(steps)) {
    const maximum = MAX_STEP_LENGTH[language]
    if (text.length > maximum) yield `${location}: length is ${text.length}; expected at most ${maximum}`
  }
}

// YAML truncates unquoted text at " #" without an error; the missing punctuation reveals it.
export function* checkFinalPunctuation({ steps }) {
  for (const { location, text } of listStepTexts(steps)) {
    if (!FINAL_PUNCTUATION.test(text)) yield `${location}: final punctuation is missing`
  }
}

export function* checkTemperatureNotation({ steps }) {
  for (const { location, text } of listStepTexts(steps)) {
    for (const { start, end } of findTemperatures(text)) {
      const notation = text.slice(start, end)
      if (!notation.endsWith('°C')) yield `${location}: temperature "${notation}" must be in °C`
    }
  }
}

export function* checkAmountsInText(recipe) {
  const foodWords = getFoodWords(recipe)
  for (const [index, step] of recipe.steps.entries()) {
    if (PER_PIECE_WORD.test(step.en) || step.markedSpans.en.length > 0) continue
    for (const [phrase, measuredWord] of foldText(step.en).matchAll(MEASURE)) {
      if (foodWords.has(measuredWord)) yield `step ${index + 1} en: text contains the ingredient amount "${phrase}"`
    }
  }
}
