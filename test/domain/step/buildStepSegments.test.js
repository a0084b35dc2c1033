import { findDurations } from '../../../app/domain/duration/findDurations'
import { buildStepSegments } from '../../../app/domain/step/buildStepSegments'

function buildSegments(text, options) {
  return buildStepSegments(text, findDurations(text), {
    ratio: 1,
    unitSystem: 'metric',
    language: 'en',
    ingredients: [],
    ...options,
  })
}

test('chips keep their text when a scaled amount changes length', () => {
  expect(buildSegments('Add 400 ml stock, simmer 10 min, add 50 g peas, rest 2 min', { ratio: 3 })).toEqual([
    { type: 'text', text: 'Add 1,200 ml stock, simmer ' },
    { type: 'duration', text: '10 min', seconds: 600, chipIndex: 0 },
    { type: 'text', text: ', add 150 g peas, rest ' },
    { type: 'duration', text: '2 min', seconds: 120, chipIndex: 1 },
  ])
})

test('words before a chip classify a temperature after it', () => {
  expect(buildSegments('Boil the syrup 8 min, to 115 °C.', { unitSystem: 'imperial' }).at(-1).text).toBe(', to 239 °F.')
})

test('a step without durations is one text segment', () => {
  expect(buildSegments('Serve.')).toEqual([{ type: 'text', text: 'Serve.' }])
})

test('empty text has no segments', () => {
  expect(buildSegments('')).toEqual([])
})
