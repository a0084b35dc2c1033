import { CHAPTERS } from '../../../app/domain/recipe/enums'
import { IDEA_COUNT, MAX_EVENING_MINUTES, pickIdeas } from '../../../app/domain/recipe/pickIdeas'

const CUISINES = ['tr', 'tr', 'tr', 'de', 'it', 'fr', 'in']
const OPTIONS = { date: '2027-03-05', language: 'de' }

const DISHES = Array.from({ length: 300 }, (_, index) => ({
  id: `dish-${index}`,
  source: 'builtin',
  chapter: CHAPTERS[index % 6],
  cuisine: CUISINES[index % CUISINES.length],
  kinds: ['main_dish'],
  everydayIn: index % 5 === 0 ? ['de'] : [],
  totalMinutes: MAX_EVENING_MINUTES,
}))

const pickIds = (summaries, options) => pickIdeas(summaries, { ...OPTIONS, ...options }).map(({ id }) => id)

test('the ideas are distinct', () => {
  expect(new Set(pickIds(DISHES)).size).toBe(IDEA_COUNT)
})

test('a new user recipe does not change the ideas of the day', () => {
  expect(pickIds([{ ...DISHES[0], id: 'own', source: 'manual' }, ...DISHES])).toEqual(pickIds(DISHES))
})

test('most ideas of the next day are new', () => {
  const previousIds = pickIds(DISHES)

  const repeatedIds = pickIds(DISHES, { date: '2027-03-06' }).filter(id => previousIds.includes(id))

  expect(repeatedIds.length).toBeLessThan(3)
})

test.each(['chapter', 'cuisine'])('at most two ideas share a %s', field => {
  const values = pickIdeas(DISHES, OPTIONS).map(dish => dish[field])

  expect(values.filter(value => values.filter(other => other === value).length > 2)).toEqual([])
})

test('everyday dishes of the language alternate with others', () => {
  const languageCounts = pickIdeas(DISHES, OPTIONS).map(dish => dish.everydayIn.length)

  expect(languageCounts).toEqual([1, 0, 1, 0, 1, 0, 1, 0])
})

test.each([{ kinds: ['dessert'] }, { totalMinutes: MAX_EVENING_MINUTES + 1 }])('a dish with %j is no idea', fields => {
  expect(pickIds([{ ...DISHES[0], ...fields }])).toEqual([])
})

test('similar dishes are offered when there are no others', () => {
  expect(pickIds(['a', 'b', 'c'].map(id => ({ ...DISHES[0], id }))).sort()).toEqual(['a', 'b', 'c'])
})
