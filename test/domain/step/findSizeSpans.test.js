import { createPan } from '../../../app/domain/quantity/pans'
import { findPan } from '../../../app/domain/step/findSizeSpans'
import { formatStepText } from './formatStepText'

test.each([
  ['en', 'Butter a 24 cm pan.', 'Butter a 9½ in pan.'],
  ['en', 'Butter a 20 cm pan.', 'Butter an 8 in pan.'],
  ['en', 'Roll 5 mm thick, to 30 x 40 cm.', 'Roll ¼ in thick, to 12 × 16 in.'],
  ['en', 'Cut into 2–3 cm cubes.', 'Cut into ¾–1¼ in cubes.'],
  ['de', 'Eine 26-cm-Springform fetten.', 'Eine 10-Zoll-Springform fetten.'],
  ['de', 'Eine 26er Springform fetten.', 'Eine 10-Zoll-Springform fetten.'],
  ['tr', "2,5 cm'lik küpleri 3 mm'ye inceltin.", '1 inçlik küpleri ⅛ inçe inceltin.'],
])('%s in Imperial: %s', (language, text, expected) => {
  expect(formatStepText(text, { language, unitSystem: 'imperial' })).toBe(expected)
})

test.each([
  ['Line a 9x13 inch pan.', 'Line a 23 × 33 cm pan.'],
  ['Line a 9-by-5-inch loaf pan.', 'Line a 23 × 13-cm loaf pan.'],
  ['Line an 8 inch tin.', 'Line a 20 cm tin.'],
  ['Slice 1/4" thick.', 'Slice 6 mm thick.'],
  ['Use a 9-inch (23 cm) pan.', 'Use a 9-inch (23 cm) pan.'],
  ['Put 2 in the pan.', 'Put 2 in the pan.'],
])('in Metric: %s', (text, expected) => {
  expect(formatStepText(text)).toBe(expected)
})

test.each([
  ['en', 'Grease a 9x13 inch pan.', createPan([9, 13], 'in')],
  ['en', 'Spread in a greased 9x13 baking dish.', createPan([9, 13], 'in')],
  ['en', 'Line an 8-inch square tin.', createPan([8, 8], 'in')],
  ['en', 'Roll to 30 cm and line a tart pan (24 cm).', createPan([24], 'cm')],
  ['de', 'Für eine 26er Springform', createPan([26], 'cm')],
  ['de', 'Eine Springform (Ø 24 cm) fetten.', createPan([24], 'cm')],
  ['de', 'In eine Auflaufform von ca. 20 x 30 cm füllen.', createPan([20, 30], 'cm')],
  ['tr', "24 cm'lik kelepçeli kalıba dökün.", createPan([24], 'cm')],
  ['en', 'Grease two 9 x 2-inch pans.', createPan([9], 'in')],
  ['en', 'Heat a 28 cm frying pan.', null],
  ['en', 'Line a 25 cm loaf pan.', null],
  ['tr', 'Hamuru 30 cm açıp kalıba yerleştirin.', null],
])('findPan in %s: %s', (language, text, expected) => {
  expect(findPan(text, language)).toEqual(expected)
})

test.each([
  ['en', 'Fill a 26 cm springform 2 cm high.', [20], 'Fill a 20 cm springform 2 cm high.'],
  ['en', 'Fill a 26 cm springform.', [20, 30], 'Fill a 20 × 30 cm pan.'],
  ['en', 'Fill a 20 cm square tin.', [24], 'Fill a 24 cm tin.'],
  ['en', 'Fill a 9-inch (23 cm) pan.', [26], 'Fill a 10-in (26 cm) pan.'],
  ['de', 'Eine 26er Springform fetten.', [20], 'Eine 20-cm-Springform fetten.'],
  ['de', 'Eine runde Springform (26 cm) fetten.', [20, 30], 'Eine Form (20 × 30 cm) fetten.'],
  ['tr', "26 cm'lik kelepçeli kalıba dökün.", [20, 30], "20 × 30 cm'lik kalıba dökün."],
])('a step names the pan of the cook in %s: %s', (language, text, sides, expected) => {
  expect(formatStepText(text, { language, pan: createPan(sides, 'cm') })).toBe(expected)
})
