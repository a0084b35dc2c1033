import { createI18n } from '../../app/i18n/createI18n'
import {
  formatDate,
  formatDuration,
  formatRecipeCaption,
  formatRecipeCount,
  formatTimerLabel,
  formatYield,
} from '../../app/i18n/formatters'

const { t } = createI18n('en')

test.each([
  [0, '0 sec'],
  [90, '1 min 30 sec'],
  [4500, '1 hr 15 min'],
  [172_740, '47 hr 59 min'],
  [172_800, '2 days'],
  [195_600, '2 days 6 hr'],
  [2_592_000, '30 days'],
])('%i seconds read %j', (seconds, expected) => {
  expect(formatDuration(seconds, t)).toBe(expected)
})

test.each([
  ['en', 1, '1 serving'],
  ['en', 3.3, '3.3 servings'],
  ['de', 1.5, '1,5 Portionen'],
])('in %s, a yield of %d reads %j', (language, amount, expected) => {
  expect(formatYield(amount, 'serving', createI18n(language))).toBe(expected)
})

test.each([
  ['en', '1,800 recipes'],
  ['tr', '1.800 tarif'],
  ['de', '1.800 Rezepte'],
])('in %s, the recipe count reads %j', (language, expected) => {
  expect(formatRecipeCount(1800, createI18n(language))).toBe(expected)
})

test.each([
  [{ chapter: 'soups-stews', totalMinutes: 75 }, 'Soups & Stews · 1 hr 15 min'],
  [{ cuisine: 'tn', chapter: 'mains', totalMinutes: 25 }, 'Tunisia · 25 min'],
  [{ cuisine: 'zz', chapter: 'mains', totalMinutes: 25 }, 'International · 25 min'],
  [{ chapter: null, totalMinutes: null }, 'My Recipes'],
])('the caption of %j is %j', (summary, expected) => {
  expect(formatRecipeCaption(summary, t)).toBe(expected)
})

test.each([
  [4, 'Risotto · step 4'],
  [null, 'Risotto'],
])('a timer with step number %s is labeled %j', (stepNumber, expected) => {
  expect(formatTimerLabel({ label: 'Risotto', stepNumber }, { t, language: 'en' })).toBe(expected)
})

test.each([
  ['en', '2020-03-01', '1 March 2020'],
  ['tr', '2020-12-31', '31 Aralık 2020'],
  ['de', `${new Date().getFullYear()}-03-09`, '9. März'],
])('in %s, the date %s reads %j', (language, date, expected) => {
  expect(formatDate(date, createI18n(language).t)).toBe(expected)
})
