import { isSingular } from '../food/getIngredientName'
import { mapLanguages } from '../recipe/mapLanguages'
import { findMatches } from '../text/findMatches'
import { foldText } from '../text/foldText'
import { AMOUNT_VOCABULARIES } from './amountVocabulary'

const WORDS = /[\p{L}\p{M}]+/gu
const MAX_NOUN_DISTANCE = 60
// The noun of "1 of the onions" stays plural.
const PARTITIVE = /^ (?:of|der) /
// The noun of a count of pieces is the first plural in English, and the first capitalized word in German.
const PIECE_NOUNS = {
  en: /^(?: (?!(?:and|or|in|into|to|with|for) )[\p{L}\d-]+,?){0,4}? (\p{L}{2,}[a-rtv-z]s)\b/u,
  de: /^(?:(?: [\p{Ll}\d][^ .;]*){1,5}(?= \p{Lu}))? (\p{L}+)/u,
}
const NOUN_FORMS_BY_WORD = mapLanguages(language => {
  const { shapes, parts, eggs } = AMOUNT_VOCABULARIES[language]
  return new Map([...shapes, ...parts, ...eggs].flatMap(forms => forms.map(form => [foldText(form), forms])))
})
const ENGLISH_PLURAL_ENDING = /(?<=ch|sh|ss|x)es$|(?<![su])s$/
const GERMAN_DATIVE_PREFIX = /\b(?:mit|aus|von|zu)(?: den)?(?: [a-z]+en| ca\.| etwa)? $/
const GERMAN_PLURAL_ARTICLE = /(?<!\p{L})(?:die|den) $/iu
const GERMAN_INVARIABLE_NOUN = /(?:chen|lein|chle|er|el)$/
// A plural with another ending takes "n" in the dative: "mit 2 Eiern".
const GERMAN_INVARIABLE_DATIVE = /(?:[nsaiou]|eigelb)$/
const GERMAN_NEUTER_NOUN =
  /(?:(?<!ku)chen|lein|chle|stuck|teil|quadrat|eck|oval|glas|tt|filet|steak|patty|ei|gelb|weiss)$/
// An adverb such as "locker" has none of these endings.
const GERMAN_ADJECTIVE_ENDINGS = /( [a-zäöüß]{3,})e[mns]?(?=,? )/g

/** Returns { start, end, isDative } of the noun in `text` that a classified amount counts, or null. */
export function locateNoun(text, { end, noun, role, textBefore }, language) {
  const followingText = text.slice(end, end + MAX_NOUN_DISTANCE)
  // A Turkish noun has no plural after a number.
  if (language === 'tr' || PARTITIVE.test(followingText)) return null

  const countedWord = noun ?? (role === 'pieces' && PIECE_NOUNS[language].exec(followingText)?.[1])
  const match =
    countedWord && findMatches(followingText, WORDS).find(([word]) => foldText(word) === foldText(countedWord))
  if (!match) return null

  const start = end + match.index
  return { start, end: start + match[0].length, isDative: language === 'de' && GERMAN_DATIVE_PREFIX.test(textBefore) }
}

function findListedForms(phrase, { language, foodIndex }) {
  const key = foldText(phrase)
  const forms = NOUN_FORMS_BY_WORD[language].get(key) ?? foodIndex.findFoodByExactName(key, language)?.names[language]
  return forms?.some(form => foldText(form) === key) ? forms : null
}

// "ropes", "pouches", "pastries", "loaves"
function singularizeEnglish(word) {
  return word
    .replace(/(?<=[rt])ies$/, 'y')
    .replace(/(?<=[eo]a|l)ves$/, 'f')
    .replace(ENGLISH_PLURAL_ENDING, '')
}

function inflectEnglishNoun(text, { end: numberEnd, noun: { start, end } }, isSingularCount, options) {
  // The dictionary has the forms of "bay leaf", but not those of "leaf".
  const phraseStart = findListedForms(text.slice(numberEnd + 1, end), options) ? numberEnd + 1 : start
  const phrase = text.slice(phraseStart, end)
  const [singular, plural = singular] = findListedForms(phrase, options) ?? [phrase]
  return [{ start: phraseStart, end, text: isSingularCount ? singularizeEnglish(singular) : plural }]
}

// "Teigstücke" inflects like "Stücke".
function findCompoundForms(word) {
  for (let index = 1; index < word.length; index++) {
    const forms = NOUN_FORMS_BY_WORD.de.get(foldText(word.slice(index)))
    if (forms) return forms.map(form => word.slice(0, index) + form.toLowerCase())
  }
  return null
}

function findGermanForms(word, options) {
  const findForms = candidate => findListedForms(candidate, options) ?? findCompoundForms(candidate)
  return findForms(word) ?? findForms(word.replace(/n$/, '')) ?? (GERMAN_INVARIABLE_NOUN.test(word) ? [word] : [])
}

// The noun is an object, so it is in the dative or the accusative.
function getAdjectiveEnding(singular, plural, isSingularCount, isDative) {
  if (isDative) return 'en'
  const isFeminine = [`${singular}n`, `${singular}en`].includes(plural)
  if (!isSingularCount || isFeminine) return 'e'
  return GERMAN_NEUTER_NOUN.test(foldText(singular)) ? 'es' : 'en'
}

function inflectGermanNoun(text, span, isSingularCount, options) {
  const { start, end, isDative } = span.noun
  const [singular, plural = singular] = findGermanForms(text.slice(start, end), options)
  if (!singular) return []

  const [article = ''] =
    GERMAN_PLURAL_ARTICLE.exec(text.slice(Math.max(0, span.start - ' die '.length), span.start)) ?? []
  const ending = getAdjectiveEnding(singular, plural, isSingularCount, isDative)
  const adjectives = text.slice(span.end, start).replace(GERMAN_ADJECTIVE_ENDINGS, `$1${ending}`)
  const pluralInCase = isDative && !GERMAN_INVARIABLE_DATIVE.test(foldText(plural)) ? `${plural}n` : plural
  return [
    { start: span.start - article.length, end: span.start, text: '' },
    { start: span.end, end, text: adjectives + (isSingularCount ? singular : pluralInCase) },
  ].filter(replacement => replacement.start < replacement.end)
}

/** Returns the replacements, [{ start, end, text }], that make the noun of `span` agree with `displayedQuantity`. */
export function inflectNounPhrase(text, span, displayedQuantity, options) {
  if (!span.noun || isSingular(displayedQuantity) === isSingular(span.quantity)) return []

  const inflectNoun = options.language === 'de' ? inflectGermanNoun : inflectEnglishNoun
  return inflectNoun(text, span, isSingular(displayedQuantity), options)
}
