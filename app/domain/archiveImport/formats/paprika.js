import * as z from 'zod'

import { createListSchema, createObjectSchema, duration, flag, number, text } from './exportFields'

// `photo_data` is a thumbnail of the photo that `photo_large` names.
function listPhotos({ photos, photo_large: mainFileName, photo_data: thumbnail }) {
  const mainPhoto = photos.find(photo => photo.filename === mainFileName)
  return [mainPhoto?.data || thumbnail, ...photos.filter(photo => photo !== mainPhoto).map(photo => photo.data)]
}

export const paprikaFormat = {
  appName: 'paprika',
  extension: 'paprikarecipe',
  isRecipe: record => 'uid' in record && typeof record.directions === 'string',
  schema: z.object({
    uid: text,
    name: text,
    description: text,
    ingredients: text,
    directions: text,
    servings: text,
    prep_time: duration,
    cook_time: duration,
    total_time: duration,
    notes: text,
    nutritional_info: text,
    source: text,
    source_url: text,
    categories: createListSchema(text),
    difficulty: text,
    rating: number,
    on_favorites: flag,
    image_url: text,
    photo_data: text,
    photo_large: text,
    photos: createListSchema(createObjectSchema({ filename: text, data: text })),
  }),
  mapFields: fields => ({
    id: fields.uid,
    title: fields.name,
    description: fields.description,
    ingredientText: fields.ingredients,
    stepText: fields.directions,
    yieldText: fields.servings,
    timeTexts: { preparation: fields.prep_time, cooking: fields.cook_time, total: fields.total_time },
    notes: [fields.notes, fields.nutritional_info],
    sources: [fields.source, fields.source_url],
    tagNames: [...fields.categories, fields.difficulty],
    rating: fields.rating,
    isFavorite: fields.on_favorites,
    base64Photos: listPhotos(fields),
    photoUrl: fields.image_url,
  }),
}
