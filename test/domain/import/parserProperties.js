import * as fc from 'fast-check'

import { UNITS } from '../../../app/domain/recipe/enums'

export const PROPERTY_OPTIONS = { seed: 41, numRuns: 1000 }

const TOKENS = [
  ...['0', '1', '2', '400', '1e999', '9'.repeat(400), '½', '1/0', 'half', 'yarım', 'eine'],
  ...[' ', ' ', ' ', '\n', '\n', '-', '–', '/', '.', ',', ':', '(', ')', '+', '%', '#', '*', 'x'],
  ...['g', 'cup', 'lb', 'EL', 'can', 'su bardağı', 'of', 'plus', 'to', 'flour', 'Salz', 'min', 'Mix well.'],
  ...['\nIngredients\n', '\nZubereitung\n', '\nServes ', '\nTotal time '],
]

/** Arbitrary Unicode text, and text assembled from the tokens that the parsers react to. */
export const recipeLikeText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.array(fc.constantFrom(...TOKENS), { maxLength: 8 }).map(tokens => tokens.join(' ')),
  fc.array(fc.constantFrom(...TOKENS), { maxLength: 60, size: 'max' }).map(tokens => tokens.join('')),
)

export function expectPositiveOrNull(value) {
  expect(value === null || (Number.isFinite(value) && value > 0)).toBe(true)
}

export function expectValidIngredient({ amount, maxAmount, unit }) {
  expectPositiveOrNull(amount)
  expectPositiveOrNull(maxAmount === null ? null : maxAmount - amount)
  expect(amount === null ? [null] : UNITS).toContain(unit)
}
