import { createPan, getPanSides } from '../quantity/pans'
import { NUMBER_SOURCE, parseNumber } from '../quantity/parseNumber'
import { CENTIMETERS_PER_UNIT, SYSTEMS_BY_SIZE_UNIT } from '../quantity/sizes'
import {
  buildPhraseSource,
  findFoldedMatches,
  getMatchContext,
  getPhraseKey,
  indexByPhraseKey,
  RANGE_SEPARATOR_SOURCE,
} from '../quantity/textScanning'
import { mapLanguages } from '../recipe/mapLanguages'
import { SIZE_VOCABULARIES } from './sizeVocabulary'

const MIN_PAN_CENTIMETERS = 12
const MAX_PAN_DEPTH_CENTIMETERS = 7.7
const MAX_CENTIMETERS = 1000
// A pan given in both unit systems differs by up to this: "10-inch (26 cm)".
const PAN_TOLERANCE_CENTIMETERS = 0.7
const MAX_SHAPE_WORD_DISTANCE = 25
const SIDE_SEPARATOR = '(?:[ -]{0,2}[x×][ -]?|-? ?by[ -])'
const EQUIVALENT_SEPARATOR = /^ ?[(/] ?$|^ (?:or|oder|veya) $/

function compileSizePatterns(language) {
  const vocabulary = SIZE_VOCABULARIES[language]
  const buildSource = listName => buildPhraseSource(vocabulary[listName])
  const unit = `(?!${buildSource('nonUnits')}\\b)${buildPhraseSource(Object.keys(vocabulary.unitsBySpelling))}`
  const pan = vocabulary.buildNounSource(buildSource('pans'))
  const modifiedPan = `(?:${buildSource('panModifiers')}[a-z]{0,3},? ){0,3}${pan}\\b`
  const sizeSources = [
    `(?<![a-z"“„])(?<first>${NUMBER_SOURCE})`,
    `(?:(?:[ -]?${unit})?(?:${SIDE_SEPARATOR}|(?<range>${RANGE_SEPARATOR_SOURCE}))(?<second>${NUMBER_SOURCE}))?`,
    `(?:${SIDE_SEPARATOR}(?<third>${NUMBER_SOURCE}))?`,
    // A pan needs no unit: "9x13 pan", "26er Springform".
    `(?:(?<joiner>[\\s-]{0,2})(?<unit>${unit})(?=lik|[^a-z]|$)|(?<adjective>er[ -])(?=${pan})|(?= ${modifiedPan}))`,
  ]
  return {
    size: new RegExp(sizeSources.join(''), 'g'),
    panBefore: new RegExp(`\\b${pan},? (?:\\(|${buildSource('sizeIntroductions')} ?){0,3}$`),
    panAfter: new RegExp(`^(?:\\)| ?\\([^)]*\\)| ?/ ?\\S+|['’]?lik)?[ -]?${modifiedPan}`),
    square: new RegExp(`\\b${buildSource('squareWords')}`),
    oblong: new RegExp(`\\b${buildSource('oblongWords')}`),
    shapeWord: new RegExp(`\\b(?<word>${buildPhraseSource(Object.keys(vocabulary.neutralPanWords))})\\b`, 'g'),
    unitsByKey: indexByPhraseKey(Object.entries(vocabulary.unitsBySpelling)),
    neutralWordsByKey: indexByPhraseKey(Object.entries(vocabulary.neutralPanWords)),
  }
}

const SIZE_PATTERNS = mapLanguages(compileSizePatterns)

function parseSize({ start, end, groups }, language) {
  const values = [groups.first, groups.second, groups.third].filter(Boolean).map(text => parseNumber(text, language))
  const isRange = Boolean(groups.range)
  const isCount = !groups.unit && !groups.adjective && (values.length === 1 || isRange)
  if (isCount || !values.every(value => value > 0 && value <= MAX_CENTIMETERS)) return null

  const impliedUnit = Math.max(...values) <= SIZE_VOCABULARIES[language].maxImpliedInches ? 'in' : 'cm'
  const unit = groups.unit ? SIZE_PATTERNS[language].unitsByKey.get(getPhraseKey(groups.unit)) : impliedUnit
  return {
    type: 'size',
    start,
    end,
    values,
    unit,
    isRange,
    isHyphenated: groups.joiner === '-' || Boolean(groups.adjective),
  }
}

function findSizes(text, language) {
  return findFoldedMatches(text, SIZE_PATTERNS[language].size)
    .map(match => parseSize(match, language))
    .filter(Boolean)
}

/** Returns the sides in centimeters that `size` would give a pan. The 2 of a "9 x 2-inch pan" is its depth. */
function listPanSides({ values, unit, isRange }) {
  const lengths = isRange ? [] : values.map(value => value * CENTIMETERS_PER_UNIT[unit])
  return lengths.filter(length => length > MAX_PAN_DEPTH_CENTIMETERS).slice(0, 2)
}

function readPan(text, size, language) {
  const { panBefore, panAfter, square, oblong } = SIZE_PATTERNS[language]
  const sides = listPanSides(size)
  const { textBefore, textAfter } = getMatchContext(text, size)
  const [panPhrase] = panAfter.exec(textAfter) ?? panBefore.exec(textBefore) ?? []
  if (!panPhrase || Math.max(...sides) < MIN_PAN_CENTIMETERS) return null
  if (sides.length > 1) return createPan(sides, 'cm')

  const description = `${textBefore.slice(-2 * MAX_SHAPE_WORD_DISTANCE)} ${panPhrase}`.split('. ').at(-1)
  // One side does not give the area of a loaf pan.
  if (oblong.test(description)) return null
  return createPan(square.test(description) ? [...sides, ...sides] : sides, 'cm')
}

/** Returns the first baking pan whose size `text` names, or null. */
export function findPan(text, language) {
  return (
    findSizes(text, language)
      .map(size => readPan(text, size, language))
      .find(Boolean) ?? null
  )
}

function isSizeOfPan(size, pan) {
  const lengths = listPanSides(size)
  const sides = getPanSides(pan)
  const isClose = getSide => Math.abs(getSide(...lengths) - getSide(...sides)) < PAN_TOLERANCE_CENTIMETERS
  return lengths.length <= sides.length && isClose(Math.min) && isClose(Math.max)
}

function isEquivalentPair(text, first, second) {
  if (!first || !second || SYSTEMS_BY_SIZE_UNIT[first.unit] === SYSTEMS_BY_SIZE_UNIT[second.unit]) return false
  return EQUIVALENT_SEPARATOR.test(text.slice(first.end, second.start))
}

function findShapeSpans(text, panSizes, { language, pan }) {
  const { shapeWord, neutralWordsByKey, panAfter } = SIZE_PATTERNS[language]
  const isNearSize = word =>
    panSizes.some(size => Math.max(word.start - size.end, size.start - word.end) <= MAX_SHAPE_WORD_DISTANCE)
  return findFoldedMatches(text, shapeWord)
    .filter(isNearSize)
    .flatMap(word => {
      const neutralText = neutralWordsByKey.get(getPhraseKey(word.groups.word))
      // An adjective goes with its space, and only in front of the pan: not the "round" of "a 26 cm round of dough".
      if (!neutralText && !panAfter.test(getMatchContext(text, word).textAfter)) return []
      const end = neutralText ? word.end : word.end + 1
      return { type: 'panShape', start: word.start, end, shape: pan.shape, neutralText }
    })
}

/**
 * Returns the spans of the lengths in `text`, and of the words that give the shape of the recipe's `pan`.
 * - 'size' adds { values, unit, isRange, isHyphenated, keepsUnitSystem, isPan }.
 * - 'panShape' adds { shape, neutralText }, the wording for a pan of another shape.
 */
export function findSizeSpans(text, { language, pan }) {
  const spans = findSizes(text, language).map((size, index, sizes) => ({
    ...size,
    keepsUnitSystem: isEquivalentPair(text, sizes[index - 1], size) || isEquivalentPair(text, size, sizes[index + 1]),
    isPan: Boolean(pan) && isSizeOfPan(size, pan),
  }))
  const panSizes = spans.filter(span => span.isPan)
  return panSizes.length > 0 ? [...spans, ...findShapeSpans(text, panSizes, { language, pan })] : spans
}
