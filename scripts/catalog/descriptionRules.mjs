import { LANGUAGES } from '../../app/domain/recipe/enums'
import { splitUnicodeWords } from '../../app/domain/text/splitText'
import { createProblem, findDuplicateKeyProblems } from './problems.mjs'

const MAX_DESCRIPTION_LENGTH = { en: 140, tr: 175, de: 175 }
const OPENING_WORD_COUNT = 3
const MIN_UNIQUE_OPENING_SHARE = 2 / 3

const normalizeText = text => splitUnicodeWords(text).join(' ')

export function* checkDescription({ description }) {
  for (const [language, text] of Object.entries(description)) {
    const maximum = MAX_DESCRIPTION_LENGTH[language]
    if (text.length > maximum) yield `description ${language}: length is ${text.length}; expected at most ${maximum}`
    if (!text.endsWith('.')) yield `description ${language}: final period is missing`
  }
}

export function* checkAliases({ title, aliases }) {
  for (const [language, names] of Object.entries(aliases)) {
    const keys = [title[language], ...names].map(normalizeText)
    if (new Set(keys).size < keys.length) yield `aliases ${language}: an alias repeats the title or another alias`
  }
}

export function* checkGoesWithIds({ id, goesWithIds }, { recipesById }) {
  for (const otherId of goesWithIds) {
    if (otherId === id || !recipesById.has(otherId)) yield `goesWithIds: "${otherId}" matches no other valid recipe`
  }
}

function findOpeningProblems(recipes, language) {
  const countsByOpening = new Map()
  for (const { description } of recipes) {
    const opening = splitUnicodeWords(description[language]).slice(0, OPENING_WORD_COUNT).join(' ')
    countsByOpening.set(opening, (countsByOpening.get(opening) ?? 0) + 1)
  }
  const uniqueCount = [...countsByOpening.values()].filter(count => count === 1).length
  const minimumCount = Math.ceil(recipes.length * MIN_UNIQUE_OPENING_SHARE)
  if (uniqueCount >= minimumCount) return []
  const message = `${uniqueCount} ${language} descriptions have a unique opening; expected at least ${minimumCount}`
  return [createProblem({ file: 'catalog/recipes' }, message)]
}

export function findDescriptionProblems({ recipes }) {
  return LANGUAGES.flatMap(language => [
    ...findDuplicateKeyProblems(recipes, `${language} description`, recipe => [
      normalizeText(recipe.description[language]),
    ]),
    ...findOpeningProblems(recipes, language),
  ])
}
