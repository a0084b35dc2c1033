import * as z from 'zod'

import { createListSchema, duration, flag, text } from './exportFields'

export const melaFormat = {
  appName: 'mela',
  extension: 'melarecipe',
  isRecipe: record => [record.title, record.ingredients, record.instructions].every(value => typeof value === 'string'),
  schema: z.object({
    id: text,
    title: text,
    text,
    ingredients: text,
    instructions: text,
    yield: text,
    prepTime: duration,
    cookTime: duration,
    totalTime: duration,
    notes: text,
    nutrition: text,
    link: text,
    categories: createListSchema(text),
    favorite: flag,
    images: createListSchema(text),
  }),
  mapFields: fields => ({
    id: fields.id,
    title: fields.title,
    description: fields.text,
    ingredientText: fields.ingredients,
    stepText: fields.instructions,
    yieldText: fields.yield,
    timeTexts: { preparation: fields.prepTime, cooking: fields.cookTime, total: fields.totalTime },
    notes: [fields.notes, fields.nutrition],
    sources: [fields.link],
    tagNames: fields.categories,
    isFavorite: fields.favorite,
    base64Photos: fields.images,
  }),
}
