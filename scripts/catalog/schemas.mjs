import { z } from 'zod'
import { FOOD_FAMILIES } from '../../app/domain/food/foodFamilies'
import { COURSES, DISH_KINDS, LANGUAGES, YIELD_UNITS } from '../../app/domain/recipe/enums'
import { mapLanguages } from '../../app/domain/recipe/mapLanguages'
import { illustrationSchema } from '../illustrations/illustrationSchema.mjs'

const REGION_NAMES = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' })

function isCuisine(code) {
  return code === 'intl' || (/^[a-z]{2}$/.test(code) && REGION_NAMES.of(code.toUpperCase()) !== undefined)
}

const hasUniqueValues = values => new Set(values).size === values.length

const text = z.string().trim().min(1)
const language = z.enum(LANGUAGES)
const unit = z.enum(['g', 'ml', 'tsp', 'tbsp', 'piece'])
const kebabCaseId = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected kebab-case ASCII')
const nameForms = z.array(text).min(1).max(2)
const uniqueIds = z.array(text).refine(hasUniqueValues, 'contains a duplicate id')

export const dictionaryIdSchema = z.string().regex(/^[a-z0-9]+(_[a-z0-9]+)*$/, 'expected a snake_case ASCII id')

export const localizedSchema = z.record(language, text)

export const foodSchema = z
  .strictObject({
    en: nameForms,
    tr: z.array(text).length(1),
    de: nameForms,
    units: z.array(unit).default([]),
    pieceGrams: z.number().positive().optional(),
    saltPercent: z.number().min(0).max(100).default(0),
    listName: z.partialRecord(language, text).default({}),
    source: z.strictObject({ foodId: text, amount: z.number().positive(), unit }).optional(),
    synonyms: z.partialRecord(language, z.array(text)).default({}),
    varieties: z.partialRecord(language, z.array(text)).default({}),
    flags: z.array(z.enum(['meat', 'pork', 'fish', 'cheese', 'herb', 'notPurchased', 'staple'])).default([]),
    families: z.array(z.enum(FOOD_FAMILIES)).refine(hasUniqueValues, 'contains a duplicate family').default([]),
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

const timing = z.strictObject({
  handsOnMinutes: z.int().nonnegative(),
  unattendedMinutes: z.int().positive().default(0),
  ovenCelsius: z.int().min(40).max(300).optional(),
  isConcurrent: z.literal(true).optional(),
  isExtensible: z.literal(true).optional(),
})

const step = z.strictObject({
  id: z.int().positive(),
  ingredientIds: uniqueIds.default([]),
  timing,
  ...mapLanguages(() => text),
})

const panLength = z.number().min(5).max(60)
const pan = z.discriminatedUnion('shape', [
  z.strictObject({ shape: z.literal('round'), diameterCm: panLength }),
  z.strictObject({ shape: z.literal('rectangle'), widthCm: panLength, lengthCm: panLength }),
])

const kinds = z
  .array(z.enum(DISH_KINDS))
  .max(4)
  .refine(([firstKind]) => COURSES.includes(firstKind), `the first kind must be one of ${COURSES.join(', ')}`)

export const recipeSchema = z.strictObject({
  id: kebabCaseId,
  title: localizedSchema,
  description: localizedSchema,
  aliases: z.partialRecord(language, z.array(text)).default({}),
  cuisine: z.string().refine(isCuisine, 'expected a lower-case ISO 3166 country code or intl'),
  kinds,
  everydayIn: z.array(language).default([]),
  goesWithIds: uniqueIds.max(3).default([]),
  baseYield: z.int().positive(),
  yieldUnit: z.enum(YIELD_UNITS),
  totalMinutes: z.int().positive(),
  holdMinutes: z.int().min(0).max(1440),
  pan: pan.optional(),
  illustration: illustrationSchema,
  ingredients: z.array(ingredientRow).min(1),
  steps: z.array(step).refine(steps => hasUniqueValues(steps.map(({ id }) => id)), 'contains a duplicate id'),
})

export const collectionSchema = z.strictObject({
  id: kebabCaseId,
  name: localizedSchema,
  description: localizedSchema,
  emblem: text,
  recipeIds: uniqueIds,
})
