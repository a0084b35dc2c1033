import * as z from 'zod'

import {
  createListSchema,
  createObjectSchema,
  duration,
  formatHeading,
  formatIngredientLine,
  joinLines,
  name,
  number,
  nutrition,
  text,
} from './exportFields'

// Exports have snake_case keys, and the JSON of Mealie's API has camelCase ones.
function convertKeysToSnakeCase(record) {
  const convertKey = key => key.replace(/[A-Z]+/g, '_$&').toLowerCase()
  return Object.fromEntries(Object.entries(record ?? {}).map(([key, value]) => [convertKey(key), value]))
}

const createRecordSchema = shape => z.preprocess(convertKeysToSnakeCase, z.object(shape))

const ingredient = z.union([
  z.string(),
  createRecordSchema({
    title: text,
    quantity: number,
    unit: name,
    food: name,
    referenced_recipe: name,
    note: text,
  }),
])
const paragraph = createObjectSchema({ title: text, summary: text, text })

function formatIngredient(row) {
  if (typeof row === 'string') return row
  const { title, quantity, unit, note } = row
  const food = row.food || row.referenced_recipe
  // An unparsed ingredient has its whole line in `note`, and a default quantity of 1.
  const isUnparsed = !unit && !food && quantity === 1
  return [formatHeading(title), isUnparsed ? note : formatIngredientLine({ amounts: [quantity], unit, food, note })]
}

function formatYield({ recipe_servings: servingCount, recipe_yield_quantity: quantity, recipe_yield: yieldText }) {
  return quantity > 0 ? `${quantity} ${yieldText}` : String(servingCount || yieldText)
}

export const mealieFormat = {
  appName: 'mealie',
  isRecipe: record => 'slug' in record && ('recipe_ingredient' in record || 'orgURL' in record),
  schema: createRecordSchema({
    // A numeric id is unique only on one server.
    id: z.string().catch(''),
    name: text,
    description: text,
    recipe_ingredient: createListSchema(ingredient),
    recipe_instructions: createListSchema(paragraph),
    recipe_servings: number,
    recipe_yield_quantity: number,
    recipe_yield: text,
    prep_time: duration,
    cook_time: duration,
    perform_time: duration,
    total_time: duration,
    notes: createListSchema(paragraph),
    comments: createListSchema(paragraph),
    tools: createListSchema(name),
    nutrition,
    org_url: text,
    recipe_category: createListSchema(name),
    tags: createListSchema(name),
    rating: number,
  }),
  mapFields: fields => ({
    id: fields.id,
    title: fields.name,
    description: fields.description,
    ingredientText: joinLines(fields.recipe_ingredient.map(formatIngredient)),
    stepText: joinLines(
      fields.recipe_instructions.map(step => [formatHeading(step.title), formatHeading(step.summary), step.text]),
    ),
    yieldText: formatYield(fields),
    timeTexts: {
      preparation: fields.prep_time,
      cooking: fields.perform_time || fields.cook_time,
      total: fields.total_time,
    },
    notes: [
      ...[...fields.notes, ...fields.comments].map(note => joinLines([note.title, note.text])),
      fields.tools.join(', '),
      fields.nutrition,
    ],
    sources: [fields.org_url],
    tagNames: [...fields.recipe_category, ...fields.tags],
    rating: fields.rating,
    photoPaths: ['images/original.webp', 'original.webp'],
  }),
}
