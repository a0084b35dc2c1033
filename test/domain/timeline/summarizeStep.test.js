import { summarizeStep } from '../../../app/domain/timeline/summarizeStep'

test.each([
  ['en', 'Brown the beef, then add the stock. Simmer.', 'Brown the beef'],
  ['en', 'Bake for about 25–30 minutes.', 'Bake'],
  ['en', 'Bake for 40-45 minutes.', 'Bake'],
  ['en', 'Wait 5 minutes.', 'Wait 5 minutes'],
  ['en', 'Heat the oven to 200 °C. Peel the potatoes.', 'Peel the potatoes'],
  ['en', 'Heat the oven to 200 °C and butter a dish.', 'Butter a dish'],
  ['en', 'Preheat the oven to 200 °C.', 'Preheat the oven to 200 °C'],
  ['en', 'Meanwhile, whisk the eggs until pale.', 'Whisk the eggs'],
  ['en', 'Preheat the oven to 200C/gas 6 and grease a tin.', 'Grease a tin'],
  ['en', 'After 8 min off the heat, fluff the rice.', 'After 8 min off the heat, fluff the rice'],
  ['en', 'While a big pot of salted water heats, cut the beans.', 'Cut the beans'],
  ['en', 'When the pestle stands up in the sauce, season it.', 'When the pestle stands up in the sauce, season it'],
  [
    'en',
    'Whisk the flour, sugar, baking powder, soda and salt.',
    'Whisk the flour, sugar, baking powder, soda and salt',
  ],
  ['de', 'Öl in einem hohen, weiten Topf erhitzen, dann frittieren.', 'Öl in einem hohen, weiten Topf erhitzen'],
  ['tr', 'Tarçın ve şekeri karıştırın, serpin.', 'Tarçın ve şekeri karıştırın'],
  ['de', 'Mehl, Zwiebeln und Salz mischen und 10 Minuten kneten.', 'Mehl, Zwiebeln und Salz mischen'],
  ['de', 'Den Ofen auf 180 °C vorheizen und die Form fetten.', 'Die Form fetten'],
  ['tr', 'Bu arada iç harcı hazırlayın ve soğutun.', 'İç harcı hazırlayın'],
  ['tr', 'Şeker, tarçın ve unu karıştırın, kenara alın.', 'Şeker, tarçın ve unu karıştırın'],
])('summarizeStep shortens %s "%s"', (language, text, expectedSummary) => {
  expect(summarizeStep(text, language)).toBe(expectedSummary)
})

test('summarizeStep cuts a long text without punctuation at a word', () => {
  expect(summarizeStep('stir '.repeat(500), 'en')).toMatch(/^Stir( stir){10,30}…$/)
})
