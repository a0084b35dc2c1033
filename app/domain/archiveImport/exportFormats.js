import { z } from 'zod'

import { gunzipBytes } from './decompress'

// Any field can be missing or null, and some exporters write a number where the format has text.
const text = z
  .union([z.string(), z.number()])
  .transform(value => String(value).trim())
  .catch('')
const itemCount = z
  .array(z.unknown())
  .transform(items => items.length)
  .catch(0)
const flag = z.coerce.boolean().catch(false)

const paprikaSchema = z
  .object({
    uid: text,
    name: text,
    ingredients: text,
    directions: text,
    servings: text,
    prep_time: text,
    cook_time: text,
    total_time: text,
    description: text,
    notes: text,
    nutritional_info: text,
    source: text,
    source_url: text,
    on_favorites: flag,
    photo_data: flag,
    photos: itemCount,
  })
  .transform(fields => ({
    id: fields.uid,
    title: fields.name,
    ingredientText: fields.ingredients,
    stepText: fields.directions,
    yieldText: fields.servings,
    timeTexts: { preparation: fields.prep_time, cooking: fields.cook_time, total: fields.total_time },
    notes: [fields.description, fields.notes, fields.nutritional_info],
    sources: [fields.source, fields.source_url],
    isFavorite: fields.on_favorites,
    // The main photo is a thumbnail of one in `photos`, when that list is not empty.
    photoCount: Math.max(fields.photos, Number(fields.photo_data)),
  }))

const melaSchema = z
  .object({
    id: text,
    title: text,
    ingredients: text,
    instructions: text,
    yield: text,
    prepTime: text,
    cookTime: text,
    totalTime: text,
    text,
    notes: text,
    nutrition: text,
    link: text,
    favorite: flag,
    images: itemCount,
  })
  .transform(fields => ({
    id: fields.id,
    title: fields.title,
    ingredientText: fields.ingredients,
    stepText: fields.instructions,
    yieldText: fields.yield,
    timeTexts: { preparation: fields.prepTime, cooking: fields.cookTime, total: fields.totalTime },
    notes: [fields.text, fields.notes, fields.nutrition],
    sources: [fields.link],
    isFavorite: fields.favorite,
    photoCount: fields.images,
  }))

const EXPORT_FORMATS = [
  { appName: 'paprika', extension: '.paprikarecipe', decompress: gunzipBytes, schema: paprikaSchema },
  { appName: 'mela', extension: '.melarecipe', decompress: bytes => bytes, schema: melaSchema },
]

/** Returns the format of the single-recipe file `fileName`, or null. Every format's `schema` gives the same fields. */
export function findExportFormat(fileName) {
  return EXPORT_FORMATS.find(({ extension }) => fileName.toLowerCase().endsWith(extension)) ?? null
}
