import * as z from 'zod'

import { idSchema, timestampSchema } from '../../domain/records/fieldSchemas'
import { relinkTimer } from '../../domain/timer/relinkTimer'
import { Entity } from './Entity'

export const timerEntity = new Entity({
  name: 'timer',
  schema: z.object({
    id: idSchema,
    label: z.string(),
    color: z.string(),
    durationSec: z.number(),
    endsAt: timestampSchema.nullable(),
    remainingSec: z.number(),
    state: z.enum(['running', 'paused', 'done', 'cancelled']),
    recipeId: idSchema.nullable(),
    stepId: idSchema.nullable(),
    stepNumber: z.int().nullable(),
    chipKey: z.string().nullable(),
    recipeTitle: z.record(z.string(), z.string()).nullable(),
    activity: z.string().nullable(),
    initialSec: z.number(),
    ordinal: z.int(),
    createdAt: timestampSchema,
  }),
  isBackedUp: false,
  // There is no removeRecipe, because the timers of a deleted recipe keep running.
  recipeLink: {
    getRecipeIds: timer => (timer.state === 'cancelled' ? [] : [timer.recipeId]),
    replaceRecipe: (timers, change) => timers.map(timer => relinkTimer(timer, change)),
  },
})
