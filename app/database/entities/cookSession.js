import * as z from 'zod'

import { mergeSession, NO_PROGRESS, relinkSession } from '../../domain/recipe/cookSessions'
import { UNIT_SYSTEMS } from '../../domain/recipe/enums'
import { panSchema } from '../../domain/recipe/recipeSchema'
import { idSchema, timestampSchema } from '../../domain/records/fieldSchemas'
import { Entity, linkByRecipeId } from './Entity'

export const cookSessionEntity = new Entity({
  name: 'cookSession',
  keyColumn: 'recipeId',
  schema: z.object({
    recipeId: idSchema,
    ratio: z.number().positive(),
    onHandIngredientId: idSchema.nullable(),
    pan: panSchema.nullable(),
    units: z.enum(UNIT_SYSTEMS).nullable(),
    // The last change to the fields above. The progress below has no versions.
    updatedAt: timestampSchema,
    currentStepId: idSchema.nullable(),
    checkedIngredientIds: z.array(idSchema),
    startedAt: timestampSchema.nullable(),
  }),
  resetFields: NO_PROGRESS,
  mergeRecord: mergeSession,
  recipeLink: {
    ...linkByRecipeId(session => session.startedAt !== null),
    replaceRecipe: (sessions, change) => sessions.map(session => relinkSession(session, change)),
  },
})
