import * as z from 'zod'

import { LANGUAGES, UNITS } from '../recipe/enums'

/** The field is null where a record omits it. */
export const defaultToNull = schema => schema.nullable().default(null)

export const idSchema = z.string().min(1)

export const timestampSchema = z.int().nonnegative()

export const languageSchema = z.enum(LANGUAGES)

export const localizedTextSchema = z.record(languageSchema, z.string())

const amountSchema = defaultToNull(z.number().nonnegative())

export const quantityShape = {
  amount: amountSchema,
  maxAmount: amountSchema,
  unit: defaultToNull(z.enum(UNITS)),
  unitLabel: defaultToNull(z.string()),
}

export const hasUnitWithAmount = quantity => (quantity.amount === null) === (quantity.unit === null)
