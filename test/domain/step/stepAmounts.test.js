import * as fc from 'fast-check'

import { formatStepText } from './formatStepText'

const INGREDIENT_LINES = {
  en: [
    '3 eggs',
    '2 large red onions',
    '2 cans beans',
    '500 g potatoes',
    '1 lemon',
    '2 l water',
    '1 tsp salt',
    'pepper',
  ],
  de: ['3 Eier', '2 Äpfel', '1 TL Salz', '1 TL Pfeffer', '1 Pck. Backpulver'],
  tr: ['3 yumurta', '2 su bardağı süt'],
}

function scaleText(text, options = {}) {
  return formatStepText(text, { baseYield: 6, ingredientLines: INGREDIENT_LINES[options.language ?? 'en'], ...options })
}

test('an amount scales and a time does not', () => {
  expect(scaleText('Pour in 400 ml stock, simmer 10 min', { ratio: 0.5 })).toBe('Pour in 200 ml stock, simmer 10 min')
})

test.each([
  ['en', 'Add 2–3 tablespoons water to the pan.', 'Add 4–6 tbsp water to the pan.'],
  ['en', 'ADD 100\u00a0G FLOUR', 'ADD 200 g FLOUR'],
  ['en', 'Add 1 cup (240 ml) milk.', 'Add 2 cups (480 ml) milk.'],
  ['en', 'Add ½ cup soft butter (115 g).', 'Add 1 cup soft butter (230 g).'],
  ['en', 'Melt 1 stick (113 g) butter.', 'Melt 2 sticks (226 g) butter.'],
  ['en', 'Add 2 eggs one at a time.', 'Add 4 eggs one at a time.'],
  ['en', 'Fry 2 of the sliced red onions.', 'Fry 4 of the sliced red onions.'],
  ['en', 'Drain 1 can (400 g) beans.', 'Drain 2 cans (400 g) beans.'],
  ['en', 'Drain 2 (14 oz.) cans beans.', 'Drain 4 (14 oz.) cans beans.'],
  ['en', 'Fry in 1 tbsp oil on each side.', 'Fry in 2 tbsp oil on each side.'],
  ['en', 'Add 1 tsp each salt and pepper.', 'Add 2 tsp each salt and pepper.'],
  ['en', 'Cut 600 g dough into 20 pieces of 30 g each.', 'Cut 1,200 g dough into 40 pieces of 30 g each.'],
  ['de', '1.000 g Grieß und 250 ml 3,5% Milch mischen.', '2.000 g Grieß und 500 ml 3,5% Milch mischen.'],
  [
    'de',
    '2 große Eier mit je 1 TL Salz und Pfeffer verrühren.',
    '4 große Eier mit je 2 TL Salz und Pfeffer verrühren.',
  ],
  ['tr', '2 adet yumurtayı 1 su bardağı sütle çırpın.', '4 adet yumurtayı 2 su bardağı sütle çırpın.'],
  ['en', 'Whisk two eggs with half a cup of milk.', 'Whisk 4 eggs with 240 ml of milk.'],
  ['en', 'Add a teaspoon of salt and two cans beans.', 'Add 2 tsp of salt and 4 cans beans.'],
  ['en', 'Add one and a half tablespoons oil.', 'Add 3 tbsp oil.'],
  ['en', 'Add two or three tablespoons oil.', 'Add 4–6 tbsp oil.'],
  ['en', 'Squeeze half a lemon.', 'Squeeze 1 lemon.'],
  ['en', 'Put 1 tsp salt in the center of the flour.', 'Put 2 tsp salt in the center of the flour.'],
  ['en', 'Add 2 slices of lemon.', 'Add 4 slices of lemon.'],
  ['de', 'Zwei Eier mit einem halben Liter Milch verrühren.', '4 Eier mit 1 l Milch verrühren.'],
  ['de', 'Die 2 übrigen Eier und 5 dag Mehl zugeben.', 'Die 4 übrigen Eier und 100 g Mehl zugeben.'],
  ['tr', 'İki yumurtayı yarım su bardağı sütle çırpın.', '4 yumurtayı 1 su bardağı sütle çırpın.'],
  ['tr', '1 buçuk su bardağı un ekleyin.', '3 su bardağı un ekleyin.'],
  ['en', 'Add the eggs one at a time with 100 g flour.', 'Add the eggs one at a time with 200 g flour.'],
  ['en', 'Rub 2 tbsp oil over every part.', 'Rub 4 tbsp oil over every part.'],
  ['en', 'Add 2 pinches to the bowl.', 'Add 4 pinches to the bowl.'],
  ['en', 'Whisk the 2 yolks.', 'Whisk the 4 yolks.'],
  ['en', 'Set aside 3 tbsp of the batter.', 'Set aside 6 tbsp of the batter.'],
  ['tr', 'Yumurtaların 2 tanesini ayırın.', 'Yumurtaların 4 tanesini ayırın.'],
  ['tr', 'Unun 100 gramını ayırın.', "Unun 200 g'ını ayırın."],
  ['en', 'Brush with 2 tbsp butter and roll up.', 'Brush with 4 tbsp butter and roll up.'],
  ['en', 'Add 1 lb 12 oz potatoes.', 'Add 1.59 kg potatoes.'],
  ['en', 'Put 2 tbsp soy sauce in a bag and seal.', 'Put 4 tbsp soy sauce in a bag and seal.'],
  ['en', 'Whisk in each egg then add 100 g flour.', 'Whisk in each egg then add 200 g flour.'],
  ['en', 'Add the 2 remaining onions.', 'Add the 4 remaining onions.'],
  ['en', 'Shape 12 buns (80 g each).', 'Shape 24 buns (80 g each).'],
  ['en', 'Shape 12 buns each weighing 80 g.', 'Shape 24 buns each weighing 80 g.'],
  ['en', 'Add a ¼ tsp of salt.', 'Add a ½ tsp of salt.'],
  ['de', 'Die Creme in 4 Gläser schichten.', 'Die Creme in 8 Gläser schichten.'],
  ['tr', 'İki su bardağı su ekleyin.', '4 su bardağı su ekleyin.'],
])('%s × 2: %s', (language, text, expected) => {
  expect(scaleText(text, { ratio: 2, language })).toBe(expected)
})

test.each([
  ['en', 'Bake at 200 C for 20 minutes in a 24 cm pan.'],
  ['en', 'Shape into balls, 30 g each.'],
  ['en', 'Roll into 30 g balls.'],
  ['en', 'Spoon 2 tbsp. filling onto each wrapper.'],
  ['en', 'Top each with 20 g cheese and 1 tsp oil.'],
  ['en', 'Add water 1 tbsp at a time.'],
  ['en', 'Crack 1 egg into each well.'],
  ['en', 'Grease a 12-cup muffin tin.'],
  ['en', 'Use a 2 quart (1.9 l) baking dish.'],
  ['en', 'Cut each apple into 8 wedges.'],
  ['en', 'Cut the potatoes into 8 pieces.'],
  ['en', 'Split the cake into 3 layers.'],
  ['en', 'Divide into 4 strands and braid.'],
  ['en', 'Divide the batter into 2 parts.'],
  ['en', 'Set 6 dough balls on each tray.'],
  ['en', 'Fry 4 patties at a time.'],
  ['de', 'Jede Rolle in 8 Stücke schneiden.'],
  ['tr', 'Her elmayı 8 dilime bölün.'],
  ['en', 'Set out 2 large bowls.'],
  ['en', 'Grate 2 potatoes.'],
  ['en', 'Cook 3 minutes until eggs set.'],
  ['en', 'Flatten the dough and put 1 tbsp in the center.'],
  ['en', 'Pour into four cups.'],
  ['en', 'Divide among 4 cups and chill.'],
  ['en', 'I use a 7 quart.'],
  ['en', 'Use a teaspoon to hollow them out.'],
  ['en', 'Brush with an egg wash.'],
  ['en', 'Add half the eggs, then quarter the onions.'],
  ['en', 'Top with half an egg.'],
  ['en', 'Drain, keeping a cup of the water.'],
  ['en', 'Choose a bird of about 5 kg.'],
  ['en', 'Add 0.0000001 tsp salt and 9999999999999999999999999 g pepper.'],
  ['de', 'Teigstücke von 55 g flach drücken.'],
  ['de', '1 TL Füllung in die Mitte setzen.'],
  ['de', 'Mit einem Esslöffel Nocken abstechen.'],
  ['de', 'Mit zwei Teelöffeln Häufchen auf das Blech setzen.'],
  ['en', 'Shape quenelles with two tablespoons.'],
  ['tr', 'Ortasına 1 tatlı kaşığı harç koyun.'],
  ['tr', 'İkişer yemek kaşığı süt dökün.'],
  ['tr', 'Pürüzsüz bir yumurta karışımı elde edin.'],
  ['de', 'Kugeln à ca. 125 g formen.'],
  ['de', 'Je 1 EL Teig in die Pfanne geben.'],
  ['de', 'Eine Auflaufform (ca. 2 l) fetten.'],
  ['de', 'In einen Topf mit 3 l Inhalt geben.'],
  ['de', 'Den Teig in Stücke von 80 g teilen.'],
  ['tr', "Hamuru 80 g'lık bezelere ayırın."],
  ['de', 'Die Eier in 4 Scheiben schneiden.'],
  ['tr', 'Her birine 1 yemek kaşığı harç koyun.'],
  ['tr', "400 g'lık konserveyi 2 litrelik tencereye boşaltın."],
  ['en', 'Place 1 tbsp rice on a leaf and roll up.'],
  ['de', '1 TL Marmelade daraufgeben und zusammenklappen.'],
  ['tr', 'Geniş kısmına 1 yemek kaşığı peynir koyup sarın.'],
  ['tr', "Yumurtaları 4'e bölün."],
  ['tr', "Her bezeyi 4'e kesin."],
  ['tr', "Her bezeyi açın ve 4'e kesin."],
  ['en', 'Roll out each ball and cut into 8 wedges.'],
  ['tr', 'Hamuru ikiye bölün.'],
  ['tr', "Fırını 200'e ayarlayın."],
  ['en', 'Grease the 2 quart baking dish.'],
  ['en', 'Step 4 shape the balls.'],
  ['en', 'Cut them into 12 long triangles each.'],
  ['de', 'Die 70 % Schokolade in Stücke brechen.'],
])('%s × 2 stays: %s', (language, text) => {
  expect(scaleText(text, { ratio: 2, language })).toBe(text)
})

test.each([
  ['imperial', 'Melt 200 g butter.', 'Melt 7.1 oz butter.'],
  ['imperial', 'Shape balls of 30 g each.', 'Shape balls of 1.1 oz each.'],
  ['imperial', 'Add 1 quart stock and 1/2 Tablespoon oil.', 'Add 1 quart stock and 1/2 Tablespoon oil.'],
  ['imperial', 'Add 1 cup (240 ml) milk.', 'Add 1 cup (240 ml) milk.'],
  ['metric', 'Add 1 cup (240 ml) milk and 1oz/30g butter.', 'Add 1 cup (240 ml) milk and 1oz/30g butter.'],
  ['metric', 'Add 1 quart stock.', 'Add 960 ml stock.'],
])('%s at ratio 1: %s', (unitSystem, text, expected) => {
  expect(scaleText(text, { unitSystem })).toBe(expected)
})

test.each([
  ['en', 'Beat 1 large egg.', 3, 'Beat 3 large eggs.'],
  ['de', '1 Ei trennen.', 3, '3 Eier trennen.'],
  ['de', '2 Eier trennen.', 0.5, '1 Ei trennen.'],
  ['de', 'Mit 2 Eiern verrühren.', 0.5, 'Mit 1 Ei verrühren.'],
  ['de', 'Mit 1 Ei verrühren.', 2, 'Mit 2 Eiern verrühren.'],
  ['tr', '1 yumurta kırın.', 3, '3 yumurta kırın.'],
  ['en', 'Whip 2 egg whites.', 0.5, 'Whip 1 egg white.'],
  ['de', 'Mit 2 Äpfeln belegen.', 0.5, 'Mit 1 Apfel belegen.'],
  ['de', 'Die 2 Eier trennen.', 0.5, '1 Ei trennen.'],
])('a counted food follows its number in %s: %s', (language, text, ratio, expected) => {
  expect(scaleText(text, { ratio, language })).toBe(expected)
})

test.each([
  ['en', 'Roll into 8 balls.', 2, 'Roll into 16 balls.'],
  ['en', 'Roll into eight balls.', 2, 'Roll into 16 balls.'],
  ['en', 'Roll into eight balls.', 1, 'Roll into eight balls.'],
  ['en', 'Divide into 6 pieces and flatten each.', 0.75, 'Divide into 5 pieces and flatten each.'],
  ['en', 'Pipe twelve fingers.', 0.5, 'Pipe 6 fingers.'],
  ['en', 'Roll into a log and cut 12 slices.', 2, 'Roll into a log and cut 24 slices.'],
  ['en', 'Flatten each of the 8 pieces.', 2, 'Flatten each of the 16 pieces.'],
  ['en', 'Shape 2 loaves.', 0.25, 'Shape 1 loaf.'],
  ['en', 'Ladle into 6 warm bowls.', 0.5, 'Ladle into 3 warm bowls.'],
  ['de', '10–12 Kugeln formen.', 2, '20–24 Kugeln formen.'],
  ['de', 'Den Teig in 6 gleich große Stücke teilen.', 2, 'Den Teig in 12 gleich große Stücke teilen.'],
  ['tr', 'Hamuru on bezeye ayırın.', 2, 'Hamuru 20 bezeye ayırın.'],
  ['tr', 'Hamuru 6 eşit parçaya bölüp her birini açın.', 2, 'Hamuru 12 eşit parçaya bölüp her birini açın.'],
  ['en', 'Shape into a dozen balls.', 2, 'Shape into 24 balls.'],
  ['en', 'Makes 24 truffles.', 0.5, 'Makes 12 truffles.'],
  ['tr', "Hamuru 8'e bölün.", 2, "Hamuru 16'ya bölün."],
  ['tr', 'Hamuru 6’ya ayırın.', 5, "Hamuru 30'a ayırın."],
  ['tr', 'Hamuru sekize bölün.', 1.5, "Hamuru 12'ye bölün."],
  ['tr', '20 adet poğaça çıkıyor.', 2, '40 adet poğaça çıkıyor.'],
])('a count of pieces scales in whole numbers in %s: %s × %d', (language, text, ratio, expected) => {
  expect(scaleText(text, { ratio, language })).toBe(expected)
})

test.each([
  ['2 tbsp oil', 'Brush each fillet with 2 tbsp oil.', 'Brush each fillet with 4 tbsp oil.'],
  ['8 tbsp oil', 'Brush each fillet with 2 tbsp oil.', 'Brush each fillet with 2 tbsp oil.'],
  ['3 kg turkey', 'Dry a bird of about 3 kg.', 'Dry a bird of about 6 kg.'],
  ['1 bay leaf', 'Add 1 bay leaf.', 'Add 2 bay leaves.'],
])('with %s in the list, %j × 2 is %j', (line, text, expected) => {
  expect(scaleText(text, { ratio: 2, ingredientLines: [line] })).toBe(expected)
})

test.each([
  ['en', 'Fold in 1/3 of the eggs.'],
  ['en', 'Add ½ the onions.'],
  ['en', 'Spread 1/2 to 2/3 of the beans on top.'],
  ['de', '1/3 der Äpfel auf dem Teig verteilen.'],
])('a share of a listed food stays in %s: %s', (language, text) => {
  expect(scaleText(text, { ratio: 2, language })).toBe(text)
})

test.each([
  ['de', 'Mit 2 Esslöffeln Nocken abstechen.'],
  ['de', 'Mit 2 Teelöffeln kleine Häufchen aufs Blech setzen.'],
  ['tr', '2 kaşık yardımıyla şekil verin.'],
])('a pair of spoons that shapes something stays in %s: %s', (language, text) => {
  expect(scaleText(text, { ratio: 2, language })).toBe(text)
})

test.each([
  ['en', 'Each serving has 350 calories and 12 g fat.'],
  ['de', 'Nährwerte: 12 g Eiweiß, 40 g Kohlenhydrate.'],
  ['tr', '1 porsiyonu 250 kalori, 12 g yağ.'],
])('nutrition values stay in %s: %s', (language, text) => {
  expect(scaleText(text, { ratio: 2, language })).toBe(text)
})

test('the batter for one crepe does not scale', () => {
  const text = 'For crepes, use 1/4 cup batter.'

  expect(scaleText(text, { ratio: 2, unitSystem: 'imperial' })).toBe(text)
})

test.each([
  ['en', 'Ladle ½ cup into the pan.'],
  ['en', 'Stir the batter and pour ¼ cup onto the hot griddle.'],
  ['de', '1 Kelle in die heiße Pfanne geben.'],
  ['de', 'Den Teig durchrühren und 3 EL ins Waffeleisen geben.'],
  ['tr', 'Tavaya 1 kepçe dökün.'],
])('a portion of a batter that is not named stays in %s: %s', (language, text) => {
  expect(scaleText(text, { ratio: 2, unitSystem: 'imperial', language })).toBe(text)
})

test.each([
  'Ladle ½ cup stock into the pan.',
  'Ladle ½ cup into the yolks.',
  'Save the pasta water and ladle ½ cup into the pan.',
])('a ladled amount that is no batter scales: %s', text => {
  expect(scaleText(text, { ratio: 2, unitSystem: 'imperial' })).toBe(text.replace('½', '1'))
})

test('an abbreviated measure at the end of a sentence has one period', () => {
  expect(scaleText('Backpulver zugeben, 1 Pck.', { ratio: 0.5, language: 'de' })).toBe('Backpulver zugeben, ½ Pck.')
})

test('a Turkish portion weight converts with its ending', () => {
  const options = { ratio: 2, unitSystem: 'imperial', language: 'tr' }

  expect(scaleText("80 g'lık toplar yapın.", options)).toBe("2,8 oz'luk toplar yapın.")
})

test('the number of a temperature is never also a count', () => {
  const ingredientLines = ['1 egg at 70 degrees']

  expect(scaleText('Heat to 350 degrees F.', { ratio: 2, ingredientLines })).toBe('Heat to 180 °C.')
})

test('metric text at ratio 1 is untouched', () => {
  const token = fc.constantFrom(
    '1',
    '250',
    '0.5',
    '1/3',
    '½',
    '-',
    '(',
    ')',
    'g',
    'ml',
    'tbsp',
    'eggs',
    'each',
    '°C',
    '\r\n',
  )
  const texts = fc.array(token, { maxLength: 20 }).map(tokens => tokens.join(' '))

  fc.assert(
    fc.property(texts, text => scaleText(text) === text),
    { seed: 1, numRuns: 500 },
  )
})
