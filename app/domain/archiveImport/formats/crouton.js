import * as z from 'zod'

import {
  createListSchema,
  createObjectSchema,
  duration,
  flag,
  formatHeading,
  formatIngredientLine,
  joinLines,
  name,
  number,
  sortByOrder,
  text,
} from './exportFields'

// The other quantity types, such as TABLESPOON and FLUID_OUNCE, spell their unit.
const UNITS_BY_QUANTITY_TYPE = { ITEM: '', MILLS: 'ml', KGS: 'kg', CENTILITER: 'cl', DECILITER: 'dl' }

function formatIngredient({ ingredient, quantity: { quantityType, amount, secondaryAmount } }) {
  if (quantityType === 'SECTION') return formatHeading(ingredient)
  const unit = UNITS_BY_QUANTITY_TYPE[quantityType] ?? quantityType.toLowerCase().replace('_', ' ')
  return formatIngredientLine({ amounts: [amount, secondaryAmount], unit, food: ingredient })
}

const formatStep = ({ step, isSection }) => (isSection ? formatHeading(step) : step)

const quantity = createObjectSchema({ quantityType: text, amount: number, secondaryAmount: number })

export const croutonFormat = {
  appName: 'crouton',
  extension: 'crumb',
  isRecipe: record => 'uuid' in record && 'defaultScale' in record,
  schema: z.object({
    uuid: text,
    name: text,
    ingredients: createListSchema(createObjectSchema({ order: number, ingredient: name, quantity })),
    steps: createListSchema(createObjectSchema({ order: number, step: text, isSection: flag })),
    serves: number,
    duration,
    cookingDuration: duration,
    notes: text,
    // The spelling is Crouton's.
    neutritionalInfo: text,
    sourceName: text,
    webLink: text,
    tags: createListSchema(name),
    rating: number,
    images: createListSchema(text),
  }),
  mapFields: fields => ({
    id: fields.uuid,
    title: fields.name,
    ingredientText: joinLines(sortByOrder(fields.ingredients).map(formatIngredient)),
    stepText: joinLines(sortByOrder(fields.steps).map(formatStep)),
    yieldText: String(fields.serves || ''),
    timeTexts: { preparation: fields.duration, cooking: fields.cookingDuration },
    notes: [fields.notes, fields.neutritionalInfo],
    sources: [fields.sourceName, fields.webLink],
    tagNames: fields.tags,
    rating: fields.rating,
    base64Photos: fields.images,
  }),
}
