import { computePanRatio, createPan, formatPan, parsePanSide } from '../../../app/domain/quantity/pans'

test.each([
  [[20], 0.59],
  [[20, 30], 1.13],
])('from a round pan of 26 cm to %j cm the ratio is %d', (sides, expected) => {
  expect(computePanRatio(createPan([26], 'cm'), createPan(sides, 'cm'))).toBeCloseTo(expected, 2)
})

test.each([
  ['imperial', '9 × 13 in'],
  ['metric', '23 × 33 cm'],
])('a pan entered in inches is shown in %s as %s', (unitSystem, expected) => {
  expect(formatPan(createPan([9, 13], 'in'), { unitSystem, language: 'en' })).toBe(expected)
})

test.each([
  ['22,5', 22.5],
  ['20 cm', 20],
  ['8 Zoll', null],
  ['', null],
  ['2', null],
  ['260', null],
])('parsePanSide reads %j as %j cm', (text, expected) => {
  expect(parsePanSide(text, { unitSystem: 'metric', language: 'de' })).toBe(expected)
})
