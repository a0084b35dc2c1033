import { getHeading, PAGE_VOCABULARY } from '../import/vocabulary/pageVocabulary'
import { formatNumber } from '../quantity/formatNumber'
import { formatQuantity } from '../quantity/formatQuantity'
import { scaleYield } from '../quantity/ratio'
import { buildStepSegments, joinSegments } from '../step/textSegments'
import { describeIngredient } from './describeIngredient'

function formatMetadata({ baseYield, yieldUnit, totalMinutes }, { ratio, language }) {
  const { yieldLabels, yieldUnits, timeLabels, minuteUnit } = PAGE_VOCABULARY[language]
  const lines = []
  if (baseYield) {
    const amount = scaleYield(baseYield, ratio)
    const [plural, singular] = yieldUnits[yieldUnit]
    lines.push(`${yieldLabels[0]}: ${formatNumber(amount, language)} ${amount === 1 ? singular : plural}`)
  }
  if (totalMinutes) lines.push(`${timeLabels.total[0]}: ${totalMinutes} ${minuteUnit}`)
  return lines
}

function formatIngredient(ingredient, options) {
  const { name, note } = describeIngredient(ingredient, options)
  return ['-', formatQuantity(ingredient, options), name, note && `(${note})`].filter(Boolean).join(' ')
}

function formatIngredients(ingredients, options) {
  const ungroupedHeading = getHeading('ungroupedHeadings', options.language)
  const getGroup = ingredient => ingredient?.group?.[options.language] ?? ungroupedHeading
  const lines = ingredients.flatMap((ingredient, index) => {
    const startsGroup = getGroup(ingredient) !== getGroup(ingredients[index - 1])
    return [...(startsGroup ? [`${getGroup(ingredient)}:`] : []), formatIngredient(ingredient, options)]
  })
  return [getHeading('ingredientHeadings', options.language), ...lines]
}

/** Returns `recipe` as plain text at `ratio` and in `unitSystem`, in a form that parseRecipeText reads back. */
export function formatRecipeText(recipe, { ratio, unitSystem, pan, language, foodIndex }) {
  // Numbers and headings follow the language of the text, because "1.000 g" is read back by that language's rules.
  const options = { ratio, unitSystem, pan, language: recipe.textLanguage ?? language, foodIndex }
  const stepTexts = recipe.steps.map(step => joinSegments(buildStepSegments(step, options)).replace(/\n+/g, ' '))
  const sections = [
    [recipe.title[options.language], ...formatMetadata(recipe, options)],
    formatIngredients(recipe.ingredients, options),
    [getHeading('stepHeadings', options.language), ...stepTexts.map((text, index) => `${index + 1}. ${text}`)],
  ]
  return sections.map(lines => lines.join('\n')).join('\n\n')
}
