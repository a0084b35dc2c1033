// searchQueries.tsv holds model-labelled queries: language, type, query, and what a right result has. That is its id,
// or its kinds, cuisine and chapter, where a space means "and" and a bar means "or".
import { readFileSync } from 'node:fs'

import { LANGUAGES } from '../../app/domain/recipe/enums'
import { summarizeRecipe } from '../../app/domain/recipe/derivedFields'
import { mapLanguages } from '../../app/domain/recipe/mapLanguages'
import { searchRecipes } from '../../app/domain/search/searchRecipes'
import { buildSearchIndex } from '../support/buildSearchIndex'
import { CATALOG_RECIPES } from '../support/testCatalog'

const SUMMARIES = CATALOG_RECIPES.map(summarizeRecipe)
const SEARCH_INDEXES = mapLanguages(language => buildSearchIndex(SUMMARIES, { language, includesUnusedFoods: true }))
const QUERY_ROWS = readFileSync('test/catalog/searchQueries.tsv', 'utf8')
  .trim()
  .split('\n')
  .map(line => line.split('\t'))
const TARGETS_BY_TYPE = {
  name: { resultCount: 3, minHitCount: 1, maxMissRate: 0.05 },
  typo: { resultCount: 3, minHitCount: 1, maxMissRate: 0.1 },
  category: { resultCount: 10, minHitCount: 8, maxMissRate: 0.2 },
}

const findSections = (language, query) => searchRecipes(SEARCH_INDEXES[language], query).sections
const findSummaries = (language, query) => findSections(language, query).flatMap(section => section.summaries)
const findIds = (language, query) => findSummaries(language, query).map(summary => summary.id)

function matchesLabel({ id, kinds, cuisine, chapter }, label) {
  const values = [id, ...kinds, cuisine, chapter]
  return label.split(' ').every(alternatives => alternatives.split('|').some(value => values.includes(value)))
}

describe.each(LANGUAGES)('in %s', language => {
  test.each(Object.entries(TARGETS_BY_TYPE))(
    '%s queries meet %j',
    (type, { resultCount, minHitCount, maxMissRate }) => {
      const rows = QUERY_ROWS.filter(row => row[0] === language && row[1] === type)

      const misses = rows.filter(([, , query, label]) => {
        const summaries = findSummaries(language, query).slice(0, resultCount)
        return summaries.filter(summary => matchesLabel(summary, label)).length < minHitCount
      })

      expect(misses.length / rows.length).toBeLessThanOrEqual(maxMissRate)
    },
  )
})

test.each([
  ['en', 'spaghetti bolognese', 'tagliatelle-alla-bolognese'],
  ['en', 'omelette', 'french-omelette'],
  ['tr', 'nohut yemeği', 'etli-nohut'],
  ['tr', 'köfte', 'anne-koftesi'],
  ['tr', 'adana kebap', 'adana-kebab'],
  ['tr', 'aşue', 'asure'],
  ['tr', 'baklva', 'pistachio-baklava'],
  ['en', 'no bake cake', 'mozaik-pasta'],
  ['de', 'Kartoffelgratin', 'gratin-dauphinois'],
  ['de', 'Brötchen', 'weizenbroetchen'],
])('in %s, %j finds %s first', (language, query, expectedId) => {
  expect(findIds(language, query)[0]).toBe(expectedId)
})

test.each([
  ['en', 'chicken with rice', 'chicken rice'],
  ['tr', 'tavuk ve pirinç', 'tavuk pirinç'],
  ['de', 'Hähnchen und Reis', 'Hähnchen Reis'],
])('in %s, %j finds the same as %j', (language, query, plainQuery) => {
  expect(findIds(language, query)).toEqual(findIds(language, plainQuery))
  expect(findIds(language, query).length).toBeGreaterThan(20)
})

test.each([
  ['dessert', 'desserts'],
  ['indian', 'in'],
])('%j finds every recipe of %s', (query, label) => {
  const expectedIds = SUMMARIES.filter(summary => matchesLabel(summary, label)).map(summary => summary.id)

  expect(findIds('en', query)).toEqual(expect.arrayContaining(expectedIds))
})

test('in de, a pancake does not rank as "Kuchen"', () => {
  expect(findIds('de', 'Kuchen ohne Ei').slice(0, 6)).not.toContain('crumpets')
})
