import { abbreviateTitle } from '../../../app/domain/text/abbreviateTitle'

test.each([
  [
    ['Zeytinyağlı Enginar', 'Zeytinyağlı Pırasa', 'Pilav'],
    ['Z. Enginar', 'Z. Pırasa', 'Pilav'],
  ],
  [
    ['Kartoffelsalat', 'Kartoffelsuppe'],
    ['K…salat', 'K…suppe'],
  ],
  [
    ['Tomato Soup', 'Tomato Soup with Rice'],
    ['Tomato Soup', 'T. with Rice'],
  ],
  [
    ['Lasagne', 'Lamb Stew'],
    ['Lasagne', 'Lamb Stew'],
  ],
])('with five visible characters, %j read as %j', (titles, expected) => {
  expect(titles.map(title => abbreviateTitle(title, titles, 5))).toEqual(expected)
})

test('a title stays whole where its distinct part is visible', () => {
  expect(abbreviateTitle('Kartoffelsalat', ['Kartoffelsuppe'], 12)).toBe('Kartoffelsalat')
})
