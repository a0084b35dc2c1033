import { splitStepWords } from '../../../app/domain/step/splitStepWords'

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
