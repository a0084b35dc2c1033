import { z } from 'zod'
import { LANGUAGES, YIELD_UNITS } from '../../app/domain/recipe/enums'
import { mapLanguages } from '../../app/domain/recipe/mapLanguages'

const REGION_NAMES = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' })

function isCuisine(code) {
  return code === 'intl' || (/^[a-z]{2}$/.test(code) && REGION_NAMES.of(code.toUpperCase()) !== undefined)
}

const text = z.string().trim().min(1)
const language = z.enum(LANGUAGES)
const unit = z.enum(['g', 'ml', 'tsp', 'tbsp', 'piece'])
const kebabCaseId = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected kebab-case ASCII')
const nameForms = z.array(text).min(1).max(2)
const uniqueIds = z.array(text).refine(ids => new Set(ids).size === ids.length, 'contains a duplicate id')

export const dictionaryIdSchema = z.string().regex(/^[a-z0-9]+(_[a-z0-9]+)*$/, 'expected a snake_case ASCII id')

export const localizedSchema = z.record(language, text)

export const foodSchema = z
  .strictObject({
    en: nameForms,
    tr: z.array(text).length(1),
    de: nameForms,
    units: z.array(unit).min(1),
    pieceGrams: z.number().positive().optional(),
    saltPercent: z.number().min(0).max(100).default(0),
    listName: z.partialRecord(language, text).default({}),
    synonyms: z.partialRecord(language, z.array(text)).default({}),
    flags: z.array(z.enum(['meat', 'pork', 'fish', 'alcohol', 'notPurchased'])).default([]),
  })
  .refine(
    food => food.units.includes('piece') === (food.pieceGrams !== undefined),
    'pieceGrams is required exactly when units includes piece',
  )
  .refine(food => !food.flags.includes('pork') || food.flags.includes('meat'), 'flag pork requires flag meat')

const ingredientRow = z
  .strictObject({
    amount: z.number().positive().optional(),
    unit: unit.optional(),
    foodId: text,
    preparationIds: uniqueIds.default([]),
    group: text.optional(),
  })
  .refine(row => (row.amount === undefined) === (row.unit === undefined), 'amount and unit require each other')

const step = z.strictObject({ ingredientIds: uniqueIds.default([]), ...mapLanguages(() => text) })

export const recipeSchema = z.strictObject({
  id: kebabCaseId,
  title: localizedSchema,
  cuisine: z.string().refine(isCuisine, 'expected a lower-case ISO 3166 country code or intl'),
  baseYield: z.int().positive(),
  yieldUnit: z.enum(YIELD_UNITS),
  totalMinutes: z.int().positive(),
  ingredients: z.array(ingredientRow).min(1),
  steps: z.array(step),
})

export const collectionSchema = z.strictObject({
  id: kebabCaseId,
  name: localizedSchema,
  description: localizedSchema,
  emblem: text,
  recipeIds: uniqueIds,
})
