import {
  formatRatio,
  scaleYield,
  snapRatioToDial,
  stepDialRatio,
  stepYieldRatio,
} from '../../../app/domain/quantity/ratio'

test.each([
  [0.833, 0.85],
  [1.01, 1],
  [1.149, 1.15],
  [0.05, 0.25],
  [20, 4],
])('snapRatioToDial(%d) is %d', (ratio, expected) => {
  expect(snapRatioToDial(ratio)).toBe(expected)
})

test.each([
  [1, 1, 1.05],
  [1.15, 1, 1.2],
  [0.35, -1, 0.3],
  [0.833, 1, 0.85],
  [0.833, -1, 0.8],
  [4, 1, 4],
  [10, 1, 10],
  [10, -1, 4],
  [0.1, 1, 0.25],
  [0.1, -1, 0.1],
])('stepDialRatio(%d, %d) is %d', (ratio, direction, expected) => {
  expect(stepDialRatio(ratio, direction)).toBe(expected)
})

test.each([
  [250 / 300, 'en', '0.83'],
  [1, 'de', '1,00'],
  [0.70875, 'tr', '0,71'],
])('formatRatio(%d, %s) is %s', (ratio, language, expected) => {
  expect(formatRatio(ratio, language)).toBe(expected)
})

test.each([
  [4, 250 / 300, 3.3],
  [6, 7 / 6, 7],
  [0.5, 0.05, 0.1],
])('scaleYield(%d, %d) is %d', (baseYield, ratio, expected) => {
  expect(scaleYield(baseYield, ratio)).toBe(expected)
})

test.each([
  [6, 1, 1, 7 / 6],
  [6, 7 / 6, -1, 1],
  [4, 0.83, 1, 1],
  [4, 0.83, -1, 0.75],
  [4, 0.995, 1, 1.25],
  [4, 0.25, -1, null],
  [4, 20, 1, null],
  [40, 0.05, -1, null],
])('stepYieldRatio(%d, %d, %d) is %j', (baseYield, ratio, direction, expected) => {
  expect(stepYieldRatio(baseYield, ratio, direction)).toBe(expected)
})
