import { NUMBER_WORDS, parseNumberPhrase } from '../quantity/numberWords'
import { NUMBER_SOURCE } from '../quantity/parseNumber'
import {
  buildPhraseSource,
  findFoldedMatches,
  getPhraseKey,
  indexByPhraseKey,
  RANGE_SEPARATOR_SOURCE,
} from '../quantity/textScanning'
import { DURATION_VOCABULARIES, NON_DURATIONS } from './durationVocabulary'

const GAP = String.raw`[\s'’+‐-–-]{0,3}`
const SIXTIETHS = String.raw`[0-5]\d(?!\d)`
// The minutes of "bake 1 hr 15." have no unit, so they must end the phrase.
const BARE_MINUTES = String.raw`(?<=hrs?|hours?|std\.?|stunden?)\s(?<bareMinutes>[1-5][05])(?=$|[.,;)](?!\d)|\s(?:at|until|bei)\b)`
const NON_DURATION_KEYS = new Set(NON_DURATIONS.map(getPhraseKey))
const MID_SENTENCE_DOT = /\.(?!\s*$|\s+\p{Lu}|\.)/uy

function buildKeySource(valuesByPhrase) {
  return buildPhraseSource(Object.keys(valuesByPhrase))
}

function buildTermPattern({ unitStems, unitSuffixSource, unitAbbreviations, fillers }, language) {
  const { wordSource, additionSource: addition } = NUMBER_WORDS[language]
  const number = `(?:(?<![a-z\\d])${wordSource}|${NUMBER_SOURCE})`
  const abbreviation = `(?<![a-z])(?<abbreviation>${buildKeySource(unitAbbreviations)})`
  const unitName = `(?<stem>${buildKeySource(unitStems)})${unitSuffixSource}`
  const parts = [
    `(?:${number}${RANGE_SEPARATOR_SOURCE})??`,
    `(?<number>${number})(?::(?<sixtieths>${SIXTIETHS}))?`,
    `(?:${GAP}(?<addition>${addition}))?`,
    `(?:${GAP}${buildPhraseSource(fillers)})?`,
    `${GAP}(?:${abbreviation}|${unitName})`,
    `(?:(?<=h)(?<trailingSixtieths>${SIXTIETHS})(?:\\s?m(?:in[a-z]{0,4})?)?)?`,
    `(?:\\.?${BARE_MINUTES})?`,
    `(?:\\s(?<trailingAddition>${addition})(?!\\s(?:the|of)\\b))?(?![a-z])`,
  ]
  return new RegExp(parts.join(''), 'g')
}

function buildScanner([language, vocabulary]) {
  const secondsByUnit = indexByPhraseKey(Object.entries({ ...vocabulary.unitStems, ...vocabulary.unitAbbreviations }))
  return { language, secondsByUnit, pattern: buildTermPattern(vocabulary, language) }
}

const SCANNERS = Object.entries(DURATION_VOCABULARIES).map(buildScanner)

function hasMidSentenceDot(text, offset) {
  MID_SENTENCE_DOT.lastIndex = offset
  return MID_SENTENCE_DOT.test(text)
}

function parseTerm(text, { start, end, groups }, { language, secondsByUnit }) {
  const addition = groups.addition ?? groups.trailingAddition
  const number = parseNumberPhrase({ number: groups.number, addition }, language)
  const sixtieths = Number(groups.sixtieths ?? groups.trailingSixtieths ?? groups.bareMinutes ?? 0)
  const unitSeconds = secondsByUnit.get(getPhraseKey(groups.abbreviation ?? groups.stem))
  return {
    start,
    end: groups.abbreviation && !groups.bareMinutes && hasMidSentenceDot(text, end) ? end + 1 : end,
    seconds: (number + sixtieths / 60) * unitSeconds,
    unitSeconds,
  }
}

/** Returns each number or range with one time unit as { start, end, seconds, unitSeconds }, ordered and disjoint. */
export function findDurationTerms(text) {
  const candidates = SCANNERS.flatMap(scanner =>
    findFoldedMatches(text, scanner.pattern).map(match => parseTerm(text, match, scanner)),
  )
    .filter(({ start, end }) => !NON_DURATION_KEYS.has(getPhraseKey(text.slice(start, end))))
    .sort((first, second) => first.start - second.start || second.end - first.end)

  // Languages share abbreviations, so "20 bis 25 min" also matches as the English "25 min".
  const terms = []
  for (const candidate of candidates) {
    if (terms.length === 0 || candidate.start >= terms.at(-1).end) terms.push(candidate)
  }
  return terms
}
