import * as z from 'zod'

import { AISLES, CHAPTERS, LANGUAGES, UNIT_SYSTEMS, UNITS, USER_RECIPE_SOURCES, YIELD_UNITS } from '../recipe/enums'

const id = z.string().min(1)
const timestamp = z.int().nonnegative()
const amount = z.number().nonnegative().nullable()
const language = z.enum(LANGUAGES)
const localizedText = z.record(language, z.string())
const quantityShape = { amount, maxAmount: amount, unit: z.enum(UNITS).nullable(), unitLabel: z.string().nullable() }

const hasUnitWithAmount = quantity => (quantity.amount === null) === (quantity.unit === null)

function createRecordArray(recordSchema, keyField) {
  return z
    .array(recordSchema)
    .refine(records => new Set(records.map(record => record[keyField])).size === records.length)
}

const ingredient = z
  .object({
    id,
    ...quantityShape,
    name: localizedText,
    note: localizedText.nullable(),
    group: localizedText.nullable(),
    foodId: id.nullable(),
    aisle: z.enum(AISLES),
    sourceLine: z.string().nullable(),
  })
  .refine(hasUnitWithAmount)

const duration = z.object({ start: z.int().nonnegative(), end: z.int().positive(), seconds: z.int().positive() })

const step = z.object({
  id,
  text: localizedText,
  durations: z.record(language, z.array(duration)),
  ingredientIds: z.array(id),
})

const recipe = z.object({
  id,
  source: z.enum(USER_RECIPE_SOURCES),
  chapter: z.enum(CHAPTERS).nullable(),
  title: localizedText,
  baseYield: z.number().positive(),
  yieldUnit: z.enum(YIELD_UNITS),
  totalMinutes: z.int().nonnegative().nullable(),
  textLanguage: language,
  createdAt: timestamp,
  updatedAt: timestamp,
  ingredients: createRecordArray(ingredient, 'id'),
  steps: createRecordArray(step, 'id'),
})

const shoppingItem = z
  .object({
    id,
    ...quantityShape,
    name: z.string(),
    nameKey: id,
    foodId: id.nullable(),
    isTyped: z.boolean(),
    aisle: z.enum(AISLES),
    order: z.int(),
    checked: z.boolean(),
    recipeId: id.nullable(),
    contributions: z.array(z.object({ recipeId: id.nullable(), amount, maxAmount: amount })).min(1),
  })
  .refine(hasUnitWithAmount)

const settings = z.object({
  id: z.literal(1),
  language,
  voiceEnabled: z.boolean(),
  voiceLanguage: language,
  defaultUnits: z.enum(UNIT_SYSTEMS),
  chime: z.boolean(),
  haptics: z.boolean(),
  updatedAt: timestamp,
})

export const userDataSchema = z.object({
  recipes: createRecordArray(recipe, 'id'),
  favorites: createRecordArray(z.object({ recipeId: id, isFavorite: z.boolean(), updatedAt: timestamp }), 'recipeId'),
  notes: createRecordArray(z.object({ recipeId: id, text: z.string(), updatedAt: timestamp }), 'recipeId'),
  shoppingItems: createRecordArray(shoppingItem, 'id'),
  aislePreferences: createRecordArray(
    z.object({ nameKey: id, aisle: z.enum(AISLES), updatedAt: timestamp }),
    'nameKey',
  ),
  settings: createRecordArray(settings, 'id'),
})
