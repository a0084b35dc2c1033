import { findMatches } from '../../../app/domain/text/findMatches'

test('each match has its named groups', () => {
  const matches = findMatches('2 g, 30 ml', /(?<amount>\d+) (?<unit>\w+)/g)

  expect(matches.map(match => match.groups.unit)).toEqual(['g', 'ml'])
})

test('an empty match advances by one code point', () => {
  expect(findMatches('a🥕b', /(?=.)/gu).map(match => match.index)).toEqual([0, 1, 3])
})

test('a pattern without the g flag is rejected', () => {
  expect(() => findMatches('a', /a/)).toThrow('must have the g flag')
})
