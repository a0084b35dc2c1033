import * as z from 'zod'

import { findDurations } from '../../duration/findDurations'
import { getHeading } from '../../import/vocabulary/pageVocabulary'
import {
  createListSchema,
  createObjectSchema,
  duration,
  flag,
  formatDecimal,
  formatHeading,
  formatIngredientLine,
  joinLines,
  name,
  number,
  nutrition,
  sortByOrder,
  text,
} from './exportFields'

// "{{ ingredients[0] }}", "{{ ingredients[2].food }}"
const INGREDIENT_TEMPLATE = /\{\{ *ingredients\[(\d+)\](?:\.(amount|unit|food|note))? *\}\}/g
// "{{ scale(100) }}", or the comment "{# flour #}"
const OTHER_TEMPLATE = /\{\{ *scale\(([\d.]+)\) *\}\}|\{#[^#]*#\}/g

const ingredient = createObjectSchema({
  order: number,
  amount: number,
  unit: name,
  food: name,
  note: text,
  is_header: flag,
  no_amount: flag,
})
const step = createObjectSchema({
  order: number,
  name: text,
  instruction: text,
  time: duration,
  ingredients: createListSchema(ingredient).transform(sortByOrder),
})

function formatIngredient({ amount, unit, food, note, is_header: isHeader, no_amount: hasNoAmount }) {
  if (isHeader) return formatHeading(note || food)
  return formatIngredientLine({ amounts: hasNoAmount ? [] : [amount], unit, food, note })
}

// Ingredients belong to steps, whose names become their groups.
function formatIngredients(steps) {
  const parts = steps.filter(({ ingredients }) => ingredients.length > 0)
  return parts.map((part, index) => {
    const heading = part.name || (parts[index - 1]?.name && getHeading('ungroupedHeadings', 'en'))
    return [parts.length > 1 && formatHeading(heading), part.ingredients.map(formatIngredient)]
  })
}

function formatStep({ name: stepName, instruction, time, ingredients }) {
  function expandTemplate(template, index, field) {
    const row = ingredients[index]
    if (!row) return ''
    return field ? { ...row, amount: formatDecimal(row.amount) }[field] : formatIngredient({ ...row, note: '' })
  }

  const stepText = instruction.replace(INGREDIENT_TEMPLATE, expandTemplate).replace(OTHER_TEMPLATE, '$1')
  if (stepText === '') return ingredients.length === 0 && stepName
  return [formatHeading(stepName), time && findDurations(stepText).length === 0 ? `${stepText} (${time})` : stepText]
}

export const tandoorFormat = {
  appName: 'tandoor',
  isRecipe: record => 'working_time' in record && Array.isArray(record.steps),
  schema: z.object({
    name: text,
    description: text,
    steps: createListSchema(step).transform(sortByOrder),
    servings: number,
    servings_text: text,
    working_time: duration,
    waiting_time: duration,
    nutrition,
    source_url: text,
    keywords: createListSchema(name),
  }),
  mapFields: fields => ({
    title: fields.name,
    description: fields.description,
    ingredientText: joinLines(formatIngredients(fields.steps)),
    stepText: joinLines(fields.steps.map(formatStep)),
    yieldText: `${fields.servings || ''} ${fields.servings_text}`.trim(),
    timeTexts: { preparation: fields.working_time, cooking: fields.waiting_time },
    notes: [fields.nutrition],
    sources: [fields.source_url],
    tagNames: fields.keywords,
    photoPaths: ['image.jpeg'],
  }),
}
