import * as z from 'zod'

import { MAX_RATING } from '../../domain/recipe/annotations'
import { idSchema, timestampSchema } from '../../domain/records/fieldSchemas'
import { Entity, linkByRecipeId } from './Entity'

const annotationSchema = z.object({ recipeId: idSchema, updatedAt: timestampSchema })

export const favoriteEntity = new Entity({
  name: 'favorite',
  keyColumn: 'recipeId',
  schema: annotationSchema.extend({ isFavorite: z.boolean() }),
  recipeLink: linkByRecipeId(favorite => favorite.isFavorite),
})

export const noteEntity = new Entity({
  name: 'note',
  keyColumn: 'recipeId',
  schema: annotationSchema.extend({ text: z.string() }),
  recipeLink: linkByRecipeId(note => note.text !== ''),
})

export const ratingEntity = new Entity({
  name: 'rating',
  keyColumn: 'recipeId',
  schema: annotationSchema.extend({ starCount: z.int().min(1).max(MAX_RATING).nullable() }),
  recipeLink: linkByRecipeId(rating => rating.starCount !== null),
})

// A restore creates a file with this name, so it must not be a path.
const photoFileName = z.string().regex(/^[\w-]+\.jpg$/)

export const photoEntity = new Entity({
  name: 'photo',
  keyColumn: 'recipeId',
  schema: annotationSchema.extend({ fileName: photoFileName.nullable() }),
  recipeLink: linkByRecipeId(photo => photo.fileName !== null),
})

export const tagEntity = new Entity({
  name: 'tag',
  schema: annotationSchema.extend({ id: idSchema, name: z.string().min(1), isAssigned: z.boolean() }),
  recipeLink: linkByRecipeId(tag => tag.isAssigned),
})

export const cookedDateEntity = new Entity({
  name: 'cookedDate',
  schema: annotationSchema.extend({ id: idSchema, date: z.iso.date(), isCooked: z.boolean() }),
  recipeLink: linkByRecipeId(cookedDate => cookedDate.isCooked),
})
