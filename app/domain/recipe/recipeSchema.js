import * as z from 'zod'

import {
  defaultToNull,
  hasUnitWithAmount,
  idSchema,
  languageSchema,
  localizedTextSchema,
  quantityShape,
  timestampSchema,
} from '../records/fieldSchemas'
import { AISLES, CHAPTERS, USER_RECIPE_SOURCES, YIELD_UNITS } from './enums'

const minutes = z.number().nonnegative()
const centimeters = z.number().positive()
const hasUniqueIds = records => new Set(records.map(record => record.id)).size === records.length

export const panSchema = z.discriminatedUnion('shape', [
  z.object({ shape: z.literal('round'), diameterCm: centimeters }),
  z.object({ shape: z.literal('rectangle'), widthCm: centimeters, lengthCm: centimeters }),
])

export const ingredientSchema = z
  .object({
    id: idSchema,
    ...quantityShape,
    name: localizedTextSchema,
    note: defaultToNull(localizedTextSchema),
    group: defaultToNull(localizedTextSchema),
    foodId: defaultToNull(idSchema),
    aisle: z.enum(AISLES),
    sourceLine: defaultToNull(z.string()),
  })
  .refine(hasUnitWithAmount)

const timingSchema = z.object({
  handsOnMinutes: minutes,
  unattendedMinutes: minutes,
  ovenCelsius: z.number().optional(),
  isConcurrent: z.boolean().optional(),
  isExtensible: z.boolean().optional(),
})

export const stepSchema = z.object({
  id: idSchema,
  text: localizedTextSchema,
  ingredientIds: z.array(idSchema),
  timing: defaultToNull(timingSchema),
})

/** A recipe as it is written and backed up. derivedFields.js adds what can be computed from it. */
export const recipeSchema = z.object({
  id: idSchema,
  source: z.enum(['builtin', ...USER_RECIPE_SOURCES]),
  chapter: defaultToNull(z.enum(CHAPTERS)),
  chefCollectionId: defaultToNull(idSchema),
  title: localizedTextSchema,
  description: defaultToNull(localizedTextSchema),
  // The book, person or web address that a user recipe comes from.
  attribution: defaultToNull(z.string()),
  // An import has set the description, attribution and chapter, so a later one does not fill them in.
  hasImportedDetails: z.boolean().default(false),
  aliases: z.partialRecord(languageSchema, z.array(z.string())).default({}),
  cuisine: defaultToNull(z.string()),
  kinds: z.array(z.string()).default([]),
  everydayIn: z.array(languageSchema).default([]),
  goesWithIds: z.array(idSchema).default([]),
  baseYield: z.number().positive(),
  yieldUnit: z.enum(YIELD_UNITS),
  totalMinutes: defaultToNull(minutes),
  holdMinutes: defaultToNull(minutes),
  pan: defaultToNull(panSchema),
  textLanguage: defaultToNull(languageSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  ingredients: z.array(ingredientSchema).refine(hasUniqueIds),
  steps: z.array(stepSchema).refine(hasUniqueIds),
})
