import { formatNumber } from '../../../app/domain/quantity/formatNumber'

test.each([
  [0, 'en', 2, '0'],
  [100, 'en', 0, '100'],
  [1234567.891, 'en', 2, '1,234,567.89'],
  [1234.5, 'de', 2, '1.234,5'],
  [50_000, 'tr', 0, '50.000'],
  [999.96, 'en', 1, '1,000'],
])('formatNumber(%d, %s, %d) is %s', (value, language, maxFractionDigits, expected) => {
  expect(formatNumber(value, language, maxFractionDigits)).toBe(expected)
})
