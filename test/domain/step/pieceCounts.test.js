import { formatStepText } from './formatStepText'

test.each([
  ['en', 'Roll into balls (about 24).', 'Roll into balls (about 48).'],
  ['en', 'Cut into squares (16 in all).', 'Cut into squares (32 in all).'],
  ['en', 'Drop onto the sheet (makes about 30).', 'Drop onto the sheet (makes about 60).'],
  ['en', 'Shape into balls (see photo 4).', 'Shape into balls (see photo 4).'],
  ['en', 'Cut each log into slices (about 12).', 'Cut each log into slices (about 12).'],
  ['de', 'Zu Kugeln rollen (ca. 24).', 'Zu Kugeln rollen (ca. 48).'],
  ['tr', 'Küçük toplar yapın (yaklaşık 24 adet).', 'Küçük toplar yapın (yaklaşık 48 adet).'],
])('a count in parentheses scales if it is the total of the pieces in %s: %s', (language, text, expected) => {
  expect(formatStepText(text, { ratio: 2, language })).toBe(expected)
})

test.each([
  ['Hamuru dörde bölün.', "Hamuru 8'e bölün."],
  ['Hamuru yirmi dörde ayırın.', "Hamuru 48'e ayırın."],
  ['Domatesleri dörde bölün.', 'Domatesleri dörde bölün.'],
  ['Domatesleri yıkayın ve dörde bölün.', 'Domatesleri yıkayın ve dörde bölün.'],
  ['Omleti dörde bölüp çevirin.', 'Omleti dörde bölüp çevirin.'],
  ['Hamuru dörde katlayın.', 'Hamuru dörde katlayın.'],
])('"dörde" scales only where it divides the dish: %s', (text, expected) => {
  expect(formatStepText(text, { ratio: 2, language: 'tr', ingredientLines: ['3 domates'] })).toBe(expected)
})

test.each([
  ['Altı kızaran köfteleri çevirin.', 'Altı kızaran köfteleri çevirin.'],
  ['Altı köfte yapın.', '12 köfte yapın.'],
  ['Hamuru altı eşit parçaya bölün.', 'Hamuru 12 eşit parçaya bölün.'],
])('"altı" is a number only directly before its noun: %s', (text, expected) => {
  expect(formatStepText(text, { ratio: 2, language: 'tr' })).toBe(expected)
})

test.each([
  ['de', 'Mit zwei nassen Löffeln Nocken abstechen.'],
  ['de', 'Drei Fladen zugleich backen.'],
  ['tr', 'Köftelerin iki yüzünü de kızartın.'],
])('a count of utensils, batches or sides stays in %s: %s', (language, text) => {
  expect(formatStepText(text, { ratio: 2, language, baseYield: 2 })).toBe(text)
})

test.each([
  ['en', '12 wrappers', 'Repeat with the remaining 11 wrappers.', 2, 23],
  ['en', '12 wrappers', 'Fill the remaining 11 wrappers.', 0.5, 5],
  ['en', '4 tortillas', 'Do the same with the other 3 tortillas.', 2, 7],
  ['en', '8 sheets filo', 'Repeat with the remaining 7 sheets.', 2, 15],
  ['en', '500 g flour', 'Cover the other 7 pieces.', 2, 15],
  ['en', '500 g beef', 'Repeat with the remaining 4 patties.', 2, 8],
  ['en', '3 eggs', 'Add the remaining 2 eggs.', 2, 4],
  ['de', '6 Tortillas', 'Mit den restlichen 5 Tortillas ebenso verfahren.', 2, 11],
  ['tr', '4 yufka', 'Kalan 3 yufkayı aynı şekilde sarın.', 2, 7],
])('a remainder agrees with the scaled total in %s with %s: %s × %d', (language, line, text, ratio, expectedCount) => {
  expect(formatStepText(text, { ratio, language, ingredientLines: [line] })).toBe(text.replace(/\d+/, expectedCount))
})

test.each([
  ['en', '12 wrappers', 'Lay 1 wrapper on the board.'],
  ['de', '6 Tortillas', '1 Tortilla auf ein Brett legen.'],
  ['tr', '4 yufka', '1 yufkayı tezgaha serin.'],
])('the first piece of a series stays single in %s with %s: %s', (language, line, text) => {
  expect(formatStepText(text, { ratio: 2, language, ingredientLines: [line] })).toBe(text)
})

test.each([
  ['en', 'Pipe 4 tall rosettes.', 'Pipe 1 tall rosette.'],
  ['en', 'Form 4 loose, flat pouches.', 'Form 1 loose, flat pouch.'],
  ['en', 'Makes 4 pastries.', 'Makes 1 pastry.'],
  ['en', 'Makes 4 brownies.', 'Makes 1 brownie.'],
  ['en', 'Flatten 4 of the balls.', 'Flatten 1 of the balls.'],
  ['de', '4 große Teigstücke abstechen.', '1 großes Teigstück abstechen.'],
  ['de', '4 glatte, feste Knödel formen.', '1 glatten, festen Knödel formen.'],
  ['de', '4 straffe Kugeln formen.', '1 straffe Kugel formen.'],
  ['de', 'Zu 4 lockeren Ovalen formen.', 'Zu 1 lockeren Oval formen.'],
  ['de', '4 Hörnchen formen.', '1 Hörnchen formen.'],
])('a count that scales to one takes the singular in %s: %s', (language, text, expected) => {
  expect(formatStepText(text, { ratio: 0.25, language })).toBe(expected)
})

test('a German adjective follows its noun into the plural', () => {
  expect(formatStepText('1 großes Ei trennen.', { ratio: 2, language: 'de' })).toBe('2 große Eier trennen.')
})
