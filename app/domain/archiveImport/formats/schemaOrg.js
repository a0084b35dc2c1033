// https://schema.org/Recipe, which is also the format of Nextcloud Cookbook.
import { decodeHTMLStrict } from 'entities'
import * as z from 'zod'

import { MAX_RATING } from '../../recipe/annotations'
import {
  createListSchema,
  createObjectSchema,
  duration,
  formatHeading,
  joinLines,
  name,
  number,
  nutrition,
  text,
} from './exportFields'

const RECIPE_TYPE = /(?:^|[/:])Recipe$/
const LINE_BREAK_TAG = /<(?:br ?\/?|\/p|\/li|\/div)>/gi
const HTML_TAG = /<\/?[a-z][^<>]*>/gi
const DATA_URI_PREFIX = /^data:image\/[\w.+-]+;base64,/

const removeHtml = html => decodeHTMLStrict(html).replace(LINE_BREAK_TAG, '\n').replace(HTML_TAG, '').trim()

const htmlText = text.transform(removeHtml)
const names = createListSchema(name.transform(removeHtml))
const commaSeparatedNames = names.transform(values => values.flatMap(value => value.split(',')))
const imageUrl = z.union([z.object({ url: text }).transform(image => image.url), text])

// A text or a PropertyValue.
const ingredient = z.union([
  z
    .object({ value: text, unitText: text, name: htmlText })
    .transform(row => `${row.value} ${row.unitText} ${row.name}`),
  htmlText,
])

// A text, a HowToStep, or a HowToSection of further instructions.
const instruction = z.union([
  z
    .object({ name: htmlText, text: htmlText, itemListElement: createListSchema(z.lazy(() => instruction)) })
    .transform(item =>
      item.itemListElement.length > 0 ? [formatHeading(item.name), item.itemListElement] : item.text || item.name,
    ),
  z.array(z.lazy(() => instruction)),
  htmlText,
])

// An average of many votes is the web site's rating, not the user's.
function getOwnRating({ ratingValue, bestRating, ratingCount, reviewCount }) {
  return Math.max(ratingCount, reviewCount) > 1 ? 0 : (ratingValue * MAX_RATING) / (bestRating || MAX_RATING)
}

export const schemaOrgFormat = {
  appName: 'schema',
  isRecipe: record =>
    [record['@type']].flat().some(type => RECIPE_TYPE.test(type)) ||
    ('recipeIngredient' in record && 'recipeInstructions' in record),
  schema: z.object({
    name: htmlText,
    description: htmlText,
    recipeIngredient: createListSchema(ingredient),
    // The superseded name of recipeIngredient.
    ingredients: createListSchema(ingredient),
    recipeInstructions: createListSchema(instruction),
    recipeYield: createListSchema(ingredient),
    prepTime: duration,
    cookTime: duration,
    totalTime: duration,
    comment: createListSchema(instruction),
    tool: names,
    nutrition,
    author: names,
    url: text,
    recipeCategory: commaSeparatedNames,
    recipeCuisine: commaSeparatedNames,
    keywords: commaSeparatedNames,
    aggregateRating: createObjectSchema({
      ratingValue: number,
      bestRating: number,
      ratingCount: number,
      reviewCount: number,
    }),
    image: createListSchema(imageUrl),
  }),
  mapFields: fields => ({
    title: fields.name,
    description: fields.description,
    ingredientText: joinLines(fields.recipeIngredient) || joinLines(fields.ingredients),
    stepText: joinLines(fields.recipeInstructions),
    // In ["12", "12 muffins"] the last one has the unit.
    yieldText: fields.recipeYield.at(-1),
    timeTexts: { preparation: fields.prepTime, cooking: fields.cookTime, total: fields.totalTime },
    notes: [joinLines(fields.comment), fields.tool.join(', '), fields.nutrition],
    sources: [...fields.author, fields.url],
    tagNames: [...fields.recipeCategory, ...fields.recipeCuisine, ...fields.keywords],
    rating: getOwnRating(fields.aggregateRating),
    base64Photos: fields.image.filter(url => DATA_URI_PREFIX.test(url)).map(url => url.replace(DATA_URI_PREFIX, '')),
    photoPaths: ['full.jpg', ...fields.image.filter(url => !url.includes(':'))],
    photoUrl: fields.image[0],
  }),
}
