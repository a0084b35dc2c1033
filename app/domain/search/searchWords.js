import { mapLanguages } from '../recipe/mapLanguages'
import { foldText } from '../text/foldText'
import { SEARCH_VOCABULARY } from './searchVocabulary'

const APOSTROPHES = /['’‘`´]/g
const FOLDED_WORD = /[\p{L}\p{N}%]+/gu
const TOKEN = /[\p{L}\p{N}%][\p{L}\p{N}\p{M}\p{Cf}%'’‘`´]*|[,;&+]/gu
const VOWELS = [...'aeiou']
const UMLAUT_DIGRAPHS = /([aou])e/g

const IGNORED_WORDS = mapLanguages(language => {
  const { conjunctions, stopWords } = SEARCH_VOCABULARY[language]
  return new Set([...conjunctions, ...stopWords])
})

export const splitFoldedWords = text => foldText(text).replace(APOSTROPHES, '').match(FOLDED_WORD) ?? []

/** Makes "kaese" equal to "kase", the folded form of "Käse", in a `language` that spells umlauts that way. */
export function collapseDigraphs(word, language) {
  return SEARCH_VOCABULARY[language].hasUmlautDigraphs ? word.replace(UMLAUT_DIGRAPHS, '$1') : word
}

export const isIgnoredWord = (word, language) => IGNORED_WORDS[language].has(word)

/** Returns each word of `text` as typed (`text`) and as compared (`word`). A list separator has an empty `word`. */
export function splitTokens(text, language) {
  return (text.match(TOKEN) ?? []).map(token => ({
    text: token,
    word: collapseDigraphs(splitFoldedWords(token).join(''), language),
  }))
}

/** Returns `word` and each base that it can be an inflection of. */
export function listBases(word, language) {
  const { endings, endingsAfterVowel = [], minBaseLength } = SEARCH_VOCABULARY[language]
  const canFollowBase = ending => !endingsAfterVowel.includes(ending) || VOWELS.includes(word.at(-ending.length - 1))
  const bases = endings
    .filter(ending => word.endsWith(ending) && canFollowBase(ending))
    .map(ending => word.slice(0, -ending.length))
  return [word, ...bases.filter(base => base.length >= minBaseLength)]
}

/** Returns the strings that count as the same word as `word`. Most are not real words, and match nothing. */
export function listWordForms(word, language) {
  const { endings, alternations, minBaseLength } = SEARCH_VOCABULARY[language]
  if (word.length < minBaseLength) return [word]

  return listBases(word, language).flatMap(base => {
    const finalLetter = base.length > minBaseLength && alternations[base.at(-1)]
    const variants = finalLetter ? [base, base.slice(0, -1) + finalLetter] : [base]
    return variants.flatMap(variant => [variant, ...endings.map(ending => variant + ending)])
  })
}
