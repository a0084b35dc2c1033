import { formatQuantity } from '../quantity/formatQuantity'
import { getDisplayQuantity } from '../quantity/getDisplayQuantity'
import { getPanSize } from '../quantity/pans'
import { roundToStep } from '../quantity/roundAmount'
import { convertSize, formatSize, SYSTEMS_BY_SIZE_UNIT } from '../quantity/sizes'
import { getOwnUnitSystem } from '../quantity/units'
import { inflectNounPhrase } from './countedNouns'
import { inflectEnglishArticle, inflectTurkishDative, inflectTurkishEnding } from './inflection'

// Each formatter returns { text, unit, isScaled, quantity? }, or null when the span stays as written.

function formatChangedQuantity(writtenQuantity, sourceQuantity, options) {
  const quantity = getDisplayQuantity(sourceQuantity, options)
  const { amount, maxAmount = null, unit } = writtenQuantity
  if (quantity.amount === amount && quantity.maxAmount === maxAmount && quantity.unit === unit) return null

  const text = formatQuantity(sourceQuantity, { ...options, hasVolumeSuffix: unit !== 'piece' })
  return { text, unit: quantity.unit, quantity }
}

function formatAmountSpan({ quantity, sourceQuantity = quantity, isScaled, keepsUnitSystem }, options) {
  const ratio = isScaled ? options.ratio : 1
  const unitSystem = keepsUnitSystem ? getOwnUnitSystem(sourceQuantity.unit) : options.unitSystem
  const result = formatChangedQuantity(quantity, sourceQuantity, { ratio, unitSystem, language: options.language })
  return result && { ...result, isScaled: ratio !== 1 }
}

function formatPiecesSpan({ quantity, excludedCount = 0 }, { ratio, unitSystem, language }) {
  const [amount, maxAmount] = [quantity.amount, quantity.maxAmount ?? quantity.amount].map(count =>
    Math.max(1, roundToStep((count + excludedCount) * ratio, 1) - excludedCount),
  )
  const scaledQuantity = { amount, maxAmount: maxAmount > amount ? maxAmount : null, unit: 'piece' }
  const result = formatChangedQuantity(quantity, scaledQuantity, { ratio: 1, unitSystem, language })
  return result && { ...result, isScaled: true }
}

function formatSizeSpan(span, options) {
  const unitSystem = span.keepsUnitSystem ? SYSTEMS_BY_SIZE_UNIT[span.unit] : options.unitSystem
  const isScaled = Boolean(span.isPan && options.pan)
  const size = isScaled ? getPanSize(options.pan, unitSystem) : convertSize(span, unitSystem)
  if (size === span) return null
  return { text: formatSize(size, options.language, span.isHyphenated ? '-' : ' '), unit: size.unit, isScaled }
}

function formatPanShapeSpan({ shape, neutralText }, { pan }) {
  return !pan || (shape === 'round' && pan.shape === 'round') ? null : { text: neutralText }
}

function formatTemperatureSpan({ unitSystem, convertedText }, options) {
  return unitSystem === options.unitSystem ? null : { text: convertedText, unit: 'degree' }
}

const FORMATTERS_BY_TYPE = {
  amount: formatAmountSpan,
  pieces: formatPiecesSpan,
  size: formatSizeSpan,
  panShape: formatPanShapeSpan,
  temperature: formatTemperatureSpan,
}
const VOLUME_SUFFIX = /( \([^)]*\))?$/

/** Returns { end, text } for a `result` that must fit what follows its `span` in `sourceText`. */
function joinFollowingText(sourceText, { type, end }, { text, unit, quantity }, language) {
  const ending =
    language === 'tr' &&
    (type === 'pieces'
      ? inflectTurkishDative(sourceText, end, quantity.amount)
      : inflectTurkishEnding(sourceText, end, unit))
  if (ending) return { end: end + ending.length, text: text.replace(VOLUME_SUFFIX, `${ending.text}$1`) }
  // "26er Springform" becomes "20-cm-Springform".
  if (type === 'size' && ' -'.includes(sourceText[end - 1])) return { end, text: `${text}-` }
  return { end, text: sourceText[end] === '.' && text.endsWith('.') ? text.slice(0, -1) : text }
}

/** Returns the replacements, [{ start, end, text, isScaled }], that show one `span` of `sourceText` with `options`. */
export function formatSpan(sourceText, span, options) {
  const result = FORMATTERS_BY_TYPE[span.type](span, options)
  if (!result) return []

  const { language } = options
  return [
    language === 'en' && result.unit && inflectEnglishArticle(sourceText, span.start, result.text),
    { start: span.start, ...joinFollowingText(sourceText, span, result, language), isScaled: result.isScaled },
    ...inflectNounPhrase(sourceText, span, result.quantity, options),
  ].filter(Boolean)
}
