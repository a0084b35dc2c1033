import { parseTagNames } from '../../../app/domain/recipe/annotations'

test.each([
  ['  Sunday   lunch ', ['Sunday lunch']],
  ['quick, kids;guests,', ['quick', 'kids', 'guests']],
  ['#quick #kids', ['quick', 'kids']],
  ['Top #1', ['Top #1']],
  [' , ', []],
])('the tag text %j gives %j', (text, expected) => {
  expect(parseTagNames(text)).toEqual(expected)
})
