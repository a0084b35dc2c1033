// Any field of an export can be missing, null or of another type, so these schemas never fail.
import * as z from 'zod'

const MINUTES_PER_ISO_UNIT = [24 * 60, 60, 1, 1 / 60]
// "PT1H30M", "P0Y0M0DT0H20M0.000S"
const ISO_DURATION = /^P(?:0Y)?(?:0M)?(?:(\d+)D)?(?:T(?:([\d.]+)H)?(?:([\d.]+)M)?(?:([\d.]+)S)?)?$/i
const THREE_DECIMALS = /\.\d{3}$/

export const text = z
  .union([z.string(), z.number()])
  .transform(value => String(value).trim())
  .catch('')

export const number = z.coerce.number().catch(0)

export const flag = z.coerce.boolean().catch(false)

/** A text, or an object whose `name` is that text. */
export const name = z.union([z.object({ name: text }).transform(value => value.name), text]).catch('')

/** A missing object has the default of each field. */
export function createObjectSchema(shape) {
  const schema = z.object(shape)
  return schema.catch(() => schema.parse({}))
}

/** A single value counts as a list of one. */
export function createListSchema(itemSchema) {
  return z.preprocess(value => [value ?? []].flat(), z.array(itemSchema)).catch([])
}

/** Free text, minutes or an ISO 8601 duration, as free text. */
export const duration = text.transform(value => {
  const terms = ISO_DURATION.exec(value)?.slice(1)
  const minutes = terms?.reduce((sum, term = 0, index) => sum + term * MINUTES_PER_ISO_UNIT[index], 0) ?? Number(value)
  if (Number.isNaN(minutes)) return value
  return minutes >= 1 ? `${Math.round(minutes)} min` : ''
})

function formatNutrient([key, value]) {
  const words = key.replace(/_?content$/i, '').replace(/_|(?=[A-Z])/g, ' ')
  return `${words.toLowerCase()}: ${value}`
}

/** An object such as { "saturatedFatContent": "2 g" }, as the lines "saturated fat: 2 g". */
export const nutrition = z
  .record(z.string(), text)
  .catch({})
  .transform(values =>
    Object.entries(values)
      .filter(([key, value]) => value && !/^@|^id$/.test(key))
      .map(formatNutrient)
      .join('\n'),
  )

export const joinLines = lines => lines.flat(Infinity).filter(Boolean).join('\n')

export const formatHeading = title => title && `# ${title}`

export const sortByOrder = items => [...items].sort((first, second) => first.order - second.order)

// German reads "1.125" as a thousand, but "1.1250" is a decimal in every language.
export const formatDecimal = value => String(Number(value.toFixed(4))).replace(THREE_DECIMALS, '$&0')

/** Structured ingredients become lines too, because their units and names are free text. */
export function formatIngredientLine({ amounts, unit, food, note }) {
  const amountText = amounts
    .filter(amount => amount > 0)
    .map(formatDecimal)
    .join('–')
  const parts = [amountText, amountText && unit, food, food && note ? `(${note})` : note]
  return parts.filter(Boolean).join(' ').replace(/\s+/g, ' ')
}
