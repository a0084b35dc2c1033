import { splitStepWords } from '../../../app/domain/step/textSegments'
import { formatStepSegments } from './formatStepText'

test('chips keep their text when a scaled amount changes length', () => {
  expect(formatStepSegments('Add 400 ml stock, simmer 10 min, add 50 g peas, rest 2 min', { ratio: 3 })).toEqual([
    { type: 'text', text: 'Add ' },
    { type: 'scaled', text: '1,200 ml' },
    { type: 'text', text: ' stock, simmer ' },
    { type: 'duration', text: '10 min', seconds: 600, chipIndex: 0 },
    { type: 'text', text: ', add ' },
    { type: 'scaled', text: '150 g' },
    { type: 'text', text: ' peas, rest ' },
    { type: 'duration', text: '2 min', seconds: 120, chipIndex: 1 },
  ])
})

test('words before a chip classify a temperature after it', () => {
  expect(formatStepSegments('Boil the syrup 8 min, to 115 °C.', { unitSystem: 'imperial' }).at(-1).text).toBe(
    ', to 239 °F.',
  )
})

test('an amount that only converts is not marked as scaled', () => {
  expect(formatStepSegments('Add 200 g peas.', { unitSystem: 'imperial' })).toEqual([
    { type: 'text', text: 'Add 7.1 oz peas.' },
  ])
})

test('a step without durations is one text segment', () => {
  expect(formatStepSegments('Serve.')).toEqual([{ type: 'text', text: 'Serve.' }])
})

test('empty text has no segments', () => {
  expect(formatStepSegments('')).toEqual([])
})

/** Square brackets in `markedText` delimit a duration. */
function splitMarkedText(markedText) {
  const segments = markedText.split(/[[\]]/).map((text, index) => ({ type: index % 2 ? 'duration' : 'text', text }))
  return splitStepWords(segments).map(word => word.map(segment => segment.text))
}

test.each([
  ['Simmer [18 min], stirring.', [['Simmer'], ['18 min', ','], ['stirring.']]],
  ['Rest ([5 min]).', [['Rest'], ['(', '5 min', ').']]],
  ['[5 min] [10 min]', [['5 min'], ['10 min']]],
  ['At 200 °C', [['At'], ['200 °C']]],
  [' Stir\r\n\u00a0well ', [['Stir'], ['well']]],
  ['', []],
])('%j has the words %j', (markedText, expected) => {
  expect(splitMarkedText(markedText)).toEqual(expected)
})

test('a scaled amount is one word', () => {
  const segment = { type: 'scaled', text: '180 ml' }

  expect(splitStepWords([segment])).toEqual([[segment]])
})
