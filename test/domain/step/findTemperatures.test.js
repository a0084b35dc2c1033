import { findTemperatures } from '../../../app/domain/step/findTemperatures'

test.each([
  ['Heat the oven to 200 °C.', '200 °C', 200, 'C'],
  ['Bake at 350°F until set.', '350°F', 350, 'F'],
  ['Bake at 350F.', '350F', 350, 'F'],
  ['Bake at 375 DEGREES FAHRENHEIT.', '375 DEGREES FAHRENHEIT', 375, 'F'],
  ['Use a 425-degree oven.', '425-degree', 425, 'F'],
  ['Turn the oven to 400 degrees.', '400 degrees', 400, 'F'],
  ['\u{1d15e} 200 °C', '200 °C', 200, 'C'],
  ['Freeze at -18 °C.', '-18 °C', -18, 'C'],
  ['Klöße bei 180°\u00a0C backen.', '180°\u00a0C', 180, 'C'],
  ['Bei 56,5 ℃ garen.', '56,5 ℃', 56.5, 'C'],
  ['Auf 275 Grad vorheizen.', '275 Grad', 275, 'C'],
  ['180 derecede pişirin.', '180 derece', 180, 'C'],
  ["Fırını 200 °C'ye ısıtın.", '200 °C', 200, 'C'],
])('%j has the temperature %s', (text, span, degrees, scale) => {
  const start = text.indexOf(span)

  expect(findTemperatures(text)).toMatchObject([{ start, end: start + span.length, degrees, scale }])
})

test.each([
  'Add 2 C flour.',
  'Cut into 40 cubes.',
  'Rotate the pan 180 degrees.',
  'Slice at a 45° angle.',
  'Den Teig um 90 Grad drehen.',
  'Hamuru 90 derece çevirin.',
  'Add 2 gradually.',
  'Heat to 180–99999 °C.',
])('%j has no temperature', text => {
  expect(findTemperatures(text)).toEqual([])
})

test('a range is one temperature', () => {
  expect(findTemperatures('170–180 °C')).toMatchObject([{ start: 0, end: 10, degrees: 170, maxDegrees: 180 }])
})

test('a value that is plausible in both scales is marked as ambiguous', () => {
  expect(findTemperatures('until it reads 165 degrees')).toMatchObject([{ degrees: 165, isScaleAmbiguous: true }])
})
