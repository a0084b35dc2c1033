import * as z from 'zod'

import { AISLES } from '../../domain/recipe/enums'
import { hasUnitWithAmount, idSchema, quantityShape, timestampSchema } from '../../domain/records/fieldSchemas'
import { removeRecipeContributions } from '../../domain/shopping/contributions'
import { mergeShoppingItems } from '../../domain/shopping/mergeShoppingItems'
import { updateRecipe } from '../../domain/shopping/shoppingSources'
import { Entity, linkByRecipeId } from './Entity'

const contributionSchema = z
  .object({ sourceId: idSchema, recipeId: idSchema.nullable(), entryKey: idSchema, ...quantityShape })
  .refine(hasUnitWithAmount)

const shoppingItemEntity = new Entity({
  name: 'shoppingItem',
  schema: z
    .object({
      id: idSchema,
      ...quantityShape,
      packageSize: z.object(quantityShape).refine(hasUnitWithAmount).nullable(),
      name: z.string(),
      nameKey: idSchema,
      foodId: idSchema.nullable(),
      isTyped: z.boolean(),
      aisle: z.enum(AISLES),
      order: z.int(),
      checked: z.boolean(),
      // A staple that the user moved to its aisle for this trip.
      isNeeded: z.boolean(),
      recipeId: idSchema.nullable(),
      contributions: z.array(contributionSchema).min(1),
    })
    .refine(hasUnitWithAmount),
  mergeLists: mergeShoppingItems,
  recipeLink: {
    getRecipeIds: item => item.contributions.map(contribution => contribution.recipeId),
    removeRecipe: removeRecipeContributions,
    readRelatedData: async connection => ({
      sources: await shoppingSourceEntity.selectRecords(connection),
      aislePreferences: await aislePreferenceEntity.selectRecords(connection),
    }),
    replaceRecipe: (items, { sources, aislePreferences, ...change }) =>
      updateRecipe({ items, sources, aislePreferences }, change).items,
  },
})

const shoppingSourceEntity = new Entity({
  name: 'shoppingSource',
  schema: z.object({ id: idSchema, recipeId: idSchema, ratio: z.number().positive().nullable() }),
  // A restore keeps the stored contributions, and so the ratio that they have.
  mergeRecord: (source, storedSource) => storedSource ?? source,
  recipeLink: linkByRecipeId(() => false),
})

const aislePreferenceEntity = new Entity({
  name: 'aislePreference',
  keyColumn: 'nameKey',
  schema: z.object({ nameKey: idSchema, aisle: z.enum(AISLES), updatedAt: timestampSchema }),
})

const staplePreferenceEntity = new Entity({
  name: 'staplePreference',
  keyColumn: 'nameKey',
  schema: z.object({ nameKey: idSchema, isStaple: z.boolean(), updatedAt: timestampSchema }),
})

/** The entity of each field of a shopping list. */
export const SHOPPING_ENTITIES = {
  items: shoppingItemEntity,
  sources: shoppingSourceEntity,
  aislePreferences: aislePreferenceEntity,
  staplePreferences: staplePreferenceEntity,
}
