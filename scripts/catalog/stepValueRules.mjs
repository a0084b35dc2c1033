import { findDurations } from '../../app/domain/duration/findDurations'
import { LANGUAGES } from '../../app/domain/recipe/enums'
import { findTemperatures } from '../../app/domain/step/findTemperatures'
import { compileAmountSpans } from './compileAmountSpans.mjs'

const BOIL_CLAUSE = /\bboil.*?(?=simmer|$)/gi
const KIDNEY_BEAN_BOIL_MINUTES = 10

function getSeconds(durations) {
  return durations.map(({ seconds }) => seconds)
}

function findDegrees(text) {
  return findTemperatures(text)
    .flatMap(({ degrees, maxDegrees }) => (maxDegrees === null ? [degrees] : [degrees, maxDegrees]))
    .sort((first, second) => first - second)
}

function* checkLanguagesAgree(steps, valueName, getValues) {
  for (const [index, step] of steps.entries()) {
    const valueLists = LANGUAGES.map(language => getValues(step, language).join(', '))
    if (new Set(valueLists).size === 1) continue
    const details = LANGUAGES.map((language, languageIndex) => `${language} [${valueLists[languageIndex]}]`)
    yield `step ${index + 1}: ${valueName} differ between languages: ${details.join(', ')}`
  }
}

export function checkDurationsAgree({ steps }) {
  return checkLanguagesAgree(steps, 'durations in seconds', (step, language) => getSeconds(step.durations[language]))
}

export function checkTemperaturesAgree({ steps }) {
  return checkLanguagesAgree(steps, 'temperatures', (step, language) => findDegrees(step[language]))
}

export function* checkMarkersScale({ steps }) {
  for (const [index, step] of steps.entries()) {
    if (step.markedSpans.en.length === 0) continue
    const spans = compileAmountSpans(step, { ingredients: [] })
    for (const language of LANGUAGES) {
      const amountSpans = spans?.[language].filter(span => span.quantity) ?? []
      for (const { start, end } of step.markedSpans[language]) {
        if (amountSpans.some(span => span.start >= start && span.start < end)) continue
        yield `step ${index + 1}: ${language} {${step[language].slice(start, end)}} is no count, weight or volume in digits`
      }
    }
  }
}

export function checkMarkersAgree({ steps }) {
  return checkLanguagesAgree(steps, 'marked numbers', (step, language) =>
    step.markedSpans[language].map(({ start, end }) => step[language].slice(start, end).replace(/\P{N}/gu, '')).sort(),
  )
}

// A simmer does not destroy the toxic lectin of kidney beans.
export function* checkKidneyBeanBoil({ ingredients, steps }) {
  if (!ingredients.some(row => row.foodId === 'dried_kidney_bean')) return

  const boilDurations = steps.flatMap(step => step.en.match(BOIL_CLAUSE) ?? []).flatMap(findDurations)
  if (!boilDurations.some(({ seconds }) => seconds >= KIDNEY_BEAN_BOIL_MINUTES * 60)) {
    yield `dried_kidney_bean requires a step that boils for at least ${KIDNEY_BEAN_BOIL_MINUTES} min`
  }
}
