import * as z from 'zod'

import { idSchema, timestampSchema } from '../../domain/records/fieldSchemas'
import { Entity, linkByRecipeId } from './Entity'

/** A recipe or a free text on a day. Its id is also that of its shopping source. */
export const planEntryEntity = new Entity({
  name: 'planEntry',
  schema: z
    .object({
      id: idSchema,
      date: z.iso.date(),
      order: z.int(),
      recipeId: idSchema.nullable(),
      ratio: z.number().positive(),
      text: z.string().min(1).nullable(),
      isPlanned: z.boolean(),
      updatedAt: timestampSchema,
    })
    .refine(entry => (entry.recipeId === null) !== (entry.text === null)),
  recipeLink: linkByRecipeId(entry => entry.isPlanned && entry.recipeId !== null),
})

const progressSchema = z.object({
  startedAt: timestampSchema,
  recipeIds: z.array(idSchema),
  stepTimes: z.record(idSchema, z.object({ exitMs: timestampSchema, timedEndMs: timestampSchema }).partial()),
})

/** The serving time of a day, whose date is its id, or of the dishes in Cook Mode. */
export const mealEntity = new Entity({
  name: 'meal',
  schema: z.object({
    id: idSchema,
    date: z.iso.date(),
    serveMinute: z.int().nonnegative().max(1_000_000),
    hasReminders: z.boolean(),
    progress: progressSchema.nullable(),
    updatedAt: timestampSchema,
  }),
})
