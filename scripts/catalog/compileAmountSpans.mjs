import { sortSpans } from '../../app/domain/quantity/textScanning'
import { LANGUAGES } from '../../app/domain/recipe/enums'
import { mapLanguages } from '../../app/domain/recipe/mapLanguages'
import { isContainerSize } from '../../app/domain/step/amountContext'
import { findAmounts } from '../../app/domain/step/findAmounts'
import { findSizeSpans } from '../../app/domain/step/findSizeSpans'
import { createAmountSpan } from '../../app/domain/step/findSpans'
import { findTemperatureSpans } from '../../app/domain/step/findTemperatureSpans'
import { findCountedIngredients } from '../../app/domain/step/ingredientMentions'

const NUMERALS = /\p{N}/gu

function containsOffset(spans, offset) {
  return spans.some(({ start, end }) => offset >= start && offset < end)
}

function analyzeText(step, language, pan) {
  const text = step[language]
  const durations = step.durations[language]
  // Most steps have no number besides their durations.
  const hasNumber = [...text.matchAll(NUMERALS)].some(({ index }) => !containsOffset(durations, index))
  if (!hasNumber) return { conversionSpans: [], markedAmounts: [], unmarkedAmounts: [] }

  const conversionSpans = [...findTemperatureSpans(text, language), ...findSizeSpans(text, { language, pan })]
  const amounts = findAmounts(text, language, [...conversionSpans, ...durations]).filter(amount => !amount.isInWords)
  const isMarked = amount => containsOffset(step.markedSpans[language], amount.start)
  // The word after "{4}" in "fill {4} cups" is no unit.
  const cutAtMarker = amount =>
    containsOffset(step.markedSpans[language], amount.end - 1)
      ? amount
      : { ...amount, end: amount.numberEnd, quantity: { ...amount.quantity, unit: 'piece', unitLabel: null } }
  return {
    conversionSpans,
    markedAmounts: amounts.filter(isMarked).map(cutAtMarker),
    unmarkedAmounts: amounts.filter(amount => !isMarked(amount) && amount.quantity.unit !== 'piece'),
  }
}

function compileUnmarkedAmount(text, amount, language) {
  const { start, end, quantity, isHyphenated } = amount
  if (quantity.unit === 'l' && isContainerSize(amount, language))
    return [{ type: 'size', start, end, values: [quantity.amount], unit: 'l', isHyphenated }]
  // The catalog is metric, so a cup is a vessel: "a 12-cup muffin pan".
  return quantity.unit === 'cup' ? [] : [createAmountSpan(text, { ...amount, role: 'perPiece' }, language)]
}

function findEnglishAmount(amount, englishAmounts) {
  const hasUnit = ({ end, numberEnd }) => end > numberEnd
  const candidates = englishAmounts.filter(
    candidate => candidate.quantity.amount === amount.quantity.amount && hasUnit(candidate) === hasUnit(amount),
  )
  return candidates.find(({ quantity }) => quantity.unit === amount.quantity.unit) ?? candidates[0] ?? amount
}

/** The English text decides the unit and the rounding, so that every language shows the same number. */
function classifyMarkedAmount(amount, englishAmounts, { ingredients, language }) {
  const englishAmount = findEnglishAmount(amount, englishAmounts)
  const { quantity } = englishAmount
  if (quantity.unit !== 'piece') return { quantity, role: 'total' }

  const countsIngredient = findCountedIngredients(englishAmount, { ingredients, language: 'en' }) !== null
  return {
    role: countsIngredient || !Number.isInteger(quantity.amount) ? 'total' : 'pieces',
    noun: findCountedIngredients(amount, { ingredients, language })?.noun,
  }
}

/**
 * Returns the spans of a parsed `step` per language, or null if it has none. Only marked amounts scale; the others
 * convert. `ingredients` are the compiled rows of the recipe.
 */
export function compileAmountSpans(step, { ingredients, pan }) {
  const analyses = mapLanguages(language => analyzeText(step, language, pan))
  const spans = mapLanguages(language => {
    const text = step[language]
    const { conversionSpans, markedAmounts, unmarkedAmounts } = analyses[language]
    const markedSpans = markedAmounts.map(amount => {
      const classification = classifyMarkedAmount(amount, analyses.en.markedAmounts, { ingredients, language })
      return createAmountSpan(text, { ...amount, ...classification }, language)
    })
    const unmarkedSpans = unmarkedAmounts.flatMap(amount => compileUnmarkedAmount(text, amount, language))
    return sortSpans([...conversionSpans, ...markedSpans, ...unmarkedSpans])
  })
  return LANGUAGES.some(language => spans[language].length > 0) ? spans : null
}
