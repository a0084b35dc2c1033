import { formatStepText } from './formatStepText'

function convertText(text, unitSystem, language) {
  return formatStepText(text, { unitSystem, language })
}

test.each([
  ['Heat the oven to 200 °C.', 'Heat the oven to 400 °F.'],
  ['Dust with sugar and bake at 220 °C.', 'Dust with sugar and bake at 425 °F.'],
  ['Fry at 180–190 °C.', 'Fry at 350–375 °F.'],
  ['Keep warm in the oven at 80 °C.', 'Keep warm in the oven at 175 °F.'],
  ['Roast at 180 °C until the thigh reads 74 °C.', 'Roast at 350 °F until the thigh reads 165 °F.'],
  ['Cook the pork to 63 °C.', 'Cook the pork to 145 °F.'],
  ['Bake until the center is 95 °C.', 'Bake until the center is 203 °F.'],
  ['Boil the syrup to 115 °C.', 'Boil the syrup to 239 °F.'],
  ['Heat the sugar to 149 °C.', 'Heat the sugar to 300 °F.'],
  ['Lower the oven by 20 °C.', 'Lower the oven by 36 °F.'],
  ['Freeze at -18 °C.', 'Freeze at 0 °F.'],
])('%s converts to and from %s', (metricText, imperialText) => {
  expect(convertText(metricText, 'imperial')).toBe(imperialText)
  expect(convertText(imperialText, 'metric')).toBe(metricText)
})

test.each([
  ['Heat the oven to 350 F degrees.', 'Heat the oven to 180 °C.'],
  ['Roast until the internal temperature is 165 degrees.', 'Roast until the internal temperature is 74 °C.'],
  ['Cook to 145 degrees in the thickest part.', 'Cook to 63 °C in the thickest part.'],
  ['Roast at 180 degrees to an internal 75 degrees.', 'Roast at 180 degrees to an internal 75 degrees.'],
  ['Bake at 350 for an hour.', 'Bake at 180 °C for an hour.'],
])('the context gives the scale in %s', (text, expected) => {
  expect(convertText(text, 'metric')).toBe(expected)
})

test.each([
  ['en', 'Rest until the center is warm, and bring the oil to 190 °C.', '375 °F'],
  ['de', 'Den Zucker bei mittlerer Hitze auf 105 °C kochen.', '221 °F'],
  ['de', 'Bei schwacher Hitze weich schmoren (90 °C).', '194 °F'],
  ['tr', 'Yumuşayana (içi 90 °C) kadar fırınlayın.', '194 °F'],
])('a setting is told from a reading in %s: %s', (language, text, expected) => {
  expect(convertText(text, 'imperial', language)).toContain(expected)
})

test('a core temperature is not rounded below the safe minimum', () => {
  expect(convertText('Cook the patties to 160°F.', 'metric')).toBe('Cook the patties to 72 °C.')
})

test.each([
  ['de', 'Mit Zucker bestreuen und bei 200° bräunen.', 'Mit Zucker bestreuen und bei 400 °F bräunen.'],
  ['tr', 'Şeker serpip 180 derecede pişirin.', "Şeker serpip 350 °F'de pişirin."],
])('a temperature without a scale is Celsius in %s', (language, text, expected) => {
  expect(convertText(text, 'imperial', language)).toBe(expected)
})

test.each(['Bake at 350°F (175°C).', 'Heat to 200C/180C fan/400F.', 'Cook to 165 degrees.'])(
  '%s stays in both unit systems',
  text => {
    expect([convertText(text, 'metric'), convertText(text, 'imperial')]).toEqual([text, text])
  },
)
