import { findImportTextError } from '../../../app/domain/import/validateImportText'

test.each([
  ['', 'empty'],
  [' \r\n\u00a0\u200b', 'empty'],
  ['https://example.com/soup?page=2', 'url'],
  [' WWW.EXAMPLE.COM\n', 'url'],
  ['example.co.uk/recipes/soup', 'url'],
  ['Leek soup\nhttps://example.com/soup', 'url'],
  ['2 eggs', null],
  ['Leek soup\n2 leeks\nhttps://example.com/soup', null],
])('findImportTextError(%j) is %p', (text, expectedError) => {
  expect(findImportTextError(text)).toBe(expectedError)
})

test.each([
  [50_000, null],
  [50_001, 'tooLong'],
])('a text of %i characters gives %p', (length, expectedError) => {
  expect(findImportTextError('a'.repeat(length))).toBe(expectedError)
})
