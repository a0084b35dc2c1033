import * as fc from 'fast-check'
import { NUMBER_SOURCE, parseNumber } from '../../../app/domain/quantity/parseNumber'
import { LANGUAGES } from '../../../app/domain/recipe/enums'

describe.each(LANGUAGES)('parseNumber in %s', language => {
  test.each([
    ['0', 0],
    ['250', 250],
    ['1.5', 1.5],
    ['1,5', 1.5],
    ['.75', 0.75],
    [',75', 0.75],
    ['½', 0.5],
    ['1/2', 0.5],
    ['1⁄2', 0.5],
    ['1 1/2', 1.5],
    ['1\u00a01/2', 1.5],
    ['1½', 1.5],
    ['1 ½', 1.5],
    ['2-1/2', 2.5],
    ['1 AND 1/2', 1.5],
    ['⅓', 1 / 3],
    ['0,125', 0.125],
    ['0.125', 0.125],
    ['1234.567', 1234.567],
    ['1,000.5', 1000.5],
    ['1.000,5', 1000.5],
    ['1.000.000', 1_000_000],
    [' 12\r\n', 12],
  ])('reads %j as %d', (text, expected) => {
    expect(parseNumber(text, language)).toBe(expected)
  })

  test.each(['', ' ', 'abc', '-1', '1e3', '0x10', 'Infinity', '1/0', '0/0', '1.2.3', '1 2', '2 eggs', '3-4'])(
    'rejects %j',
    text => {
      expect(parseNumber(text, language)).toBeNull()
    },
  )
})

test.each([
  ['1.000', 'de', 1000],
  ['1.000', 'tr', 1000],
  ['1.000', 'en', 1],
  ['1,250', 'en', 1250],
  ['1,250', 'de', 1.25],
])('one separator before three digits in %s follows the language %s', (text, language, expected) => {
  expect(parseNumber(text, language)).toBe(expected)
})

test('a number beyond the floating-point range is rejected', () => {
  expect(parseNumber('9'.repeat(400), 'en')).toBeNull()
})

test('any input gives null or a finite, non-negative number', () => {
  const numberLikeText = fc.string({ unit: fc.constantFrom(...'0123456789.,/ -½') })

  fc.assert(
    fc.property(numberLikeText, text => {
      const value = parseNumber(text, 'de')
      return value === null || (Number.isFinite(value) && value >= 0)
    }),
    { seed: 1, numRuns: 1000 },
  )
})

test('NUMBER_SOURCE finds whole number tokens in running text', () => {
  const tokens = 'ca.5 g, 1 1/2 cups, .75 l, 1/4-1/2 tsp, 1.000,5 ml'.match(new RegExp(NUMBER_SOURCE, 'g'))

  expect(tokens).toEqual(['5', '1 1/2', '.75', '1/4', '1/2', '1.000,5'])
})
