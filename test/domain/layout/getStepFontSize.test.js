import { getStepFontSize } from '../../../app/domain/layout/getStepFontSize'

test.each([
  [400, 320, 200, 26],
  [100, 0, 0, 26],
  [20, 340, 600, 36],
  [200, 800, 300, 42],
  [60, 800, 500, 52],
])('%i characters in %i × %i pt are set at %i pt', (characterCount, width, height, expected) => {
  expect(getStepFontSize(characterCount, { width, height })).toBe(expected)
})
