import { findPostings } from './postingTable'

const MIN_STEM_LENGTH = 3
const SINGULAR_ENDINGS_BY_PLURAL = {
  en: { s: '', es: '', ies: 'y' },
  tr: { lar: '', ler: '' },
  de: { n: '', e: '', s: '' },
}

// A higher level is a better match. Level 0 is no match.
const MATCH_LEVELS = { part: 1, prefix: 2, word: 3 }

function createTerm(text, language) {
  const inflections = Object.entries(SINGULAR_ENDINGS_BY_PLURAL[language])
    .filter(([plural]) => text.endsWith(plural) && text.length - plural.length >= MIN_STEM_LENGTH)
    .map(([plural, ending]) => ({ stem: text.slice(0, -plural.length), ending }))
  const stem = text.slice(0, Math.min(text.length, ...inflections.map(inflection => inflection.stem.length)))
  const forms = [text, ...inflections.map(inflection => inflection.stem + inflection.ending)]
  return { stem, stemPrefix: ` ${stem}`, part: text, prefix: ` ${text}`, words: forms.map(form => ` ${form} `) }
}

function getMatchLevel(key, term) {
  if (key.includes(term.stemPrefix)) {
    if (term.words.some(word => key.includes(word))) return MATCH_LEVELS.word
    if (key.includes(term.prefix)) return MATCH_LEVELS.prefix
  }
  return key.includes(term.part) ? MATCH_LEVELS.part : 0
}

function matchField({ postingTable, characterLists }, term) {
  // One character is part of most keys. Testing each summary for it leaves only the postings of words that start with it.
  const isSingleCharacter = term.part.length === 1
  const levels = isSingleCharacter
    ? characterLists.map(characters => (characters.includes(term.part) ? MATCH_LEVELS.part : 0))
    : new Array(characterLists.length).fill(0)
  findPostings(postingTable, isSingleCharacter ? term.prefix : term.stem).forEach(({ key, indexes }) => {
    const level = getMatchLevel(key, term)
    // A short word visits thousands of indexes, and an interpreter pays for each callback or iterator step.
    for (let offset = indexes.length - 1; offset >= 0; offset--) {
      const index = indexes[offset]
      if (levels[index] < level) levels[index] = level
    }
  })
  return levels
}

/** Returns the best match level of `word` in the title and in the ingredients of each summary, by its index. */
export function matchQueryWord({ titleFields, ingredientFields }, word, language) {
  const term = createTerm(word, language)
  const matchFields = fields => [].concat(...fields.map(field => matchField(field, term)))
  return { titleLevels: matchFields(titleFields), ingredientLevels: matchFields(ingredientFields) }
}
