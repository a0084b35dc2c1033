import * as z from 'zod'

import { mergeShoppingItems } from '../../domain/backup/mergeShoppingItems'
import { AISLES } from '../../domain/recipe/enums'
import {
  amountSchema,
  hasUnitWithAmount,
  idSchema,
  quantityShape,
  timestampSchema,
} from '../../domain/records/fieldSchemas'
import { removeRecipeContributions } from '../../domain/shopping/contributions'
import { Entity } from './Entity'

const contributionSchema = z.object({ recipeId: idSchema.nullable(), amount: amountSchema, maxAmount: amountSchema })

export const shoppingItemEntity = new Entity({
  name: 'shoppingItem',
  schema: z
    .object({
      id: idSchema,
      ...quantityShape,
      name: z.string(),
      nameKey: idSchema,
      foodId: idSchema.nullable(),
      isTyped: z.boolean(),
      aisle: z.enum(AISLES),
      order: z.int(),
      checked: z.boolean(),
      recipeId: idSchema.nullable(),
      contributions: z.array(contributionSchema).min(1),
    })
    .refine(hasUnitWithAmount),
  mergeLists: mergeShoppingItems,
  recipeLink: {
    getRecipeIds: item => item.contributions.map(contribution => contribution.recipeId),
    removeRecipe: removeRecipeContributions,
  },
})

export const aislePreferenceEntity = new Entity({
  name: 'aislePreference',
  keyColumn: 'nameKey',
  schema: z.object({ nameKey: idSchema, aisle: z.enum(AISLES), updatedAt: timestampSchema }),
})
