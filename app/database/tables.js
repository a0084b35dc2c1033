// The tables of recipes, the catalog and device-local state. All other tables are declared in entities/.
import * as z from 'zod'

import { ingredientSchema, recipeSchema, stepSchema } from '../domain/recipe/recipeSchema'
import { idSchema, localizedTextSchema } from '../domain/records/fieldSchemas'
import { Table } from './Table'

const childShape = { recipeId: idSchema, order: z.int() }

export const recipeTable = new Table({
  name: 'recipe',
  schema: recipeSchema
    .omit({ ingredients: true, steps: true })
    .extend({ foodIds: z.array(idSchema.nullable()), ingredientNames: z.string().nullable() }),
})

export const ingredientTable = new Table({
  name: 'ingredient',
  keyColumn: 'recipeId',
  schema: z.object({ ...childShape, ...ingredientSchema.shape, noteSpans: z.json() }),
})

export const stepTable = new Table({
  name: 'step',
  keyColumn: 'recipeId',
  schema: z.object({ ...childShape, ...stepSchema.shape, durations: z.json(), amountSpans: z.json() }),
})

export const chefCollectionTable = new Table({
  name: 'chefCollection',
  schema: z.object({
    id: idSchema,
    name: localizedTextSchema,
    description: localizedTextSchema,
    emblem: z.string(),
    recipeIds: z.array(idSchema),
  }),
})

export const propertyTable = new Table({
  name: 'property',
  keyColumn: 'name',
  schema: z.object({ name: idSchema, value: z.json() }),
})
