import { formatQuantity } from '../quantity/formatQuantity'
import { getDisplayQuantity } from '../quantity/getDisplayQuantity'
import { UNIT_DEFINITIONS } from '../quantity/units'

const LETTER = /\p{L}/u
// The vowel of the Turkish size ending follows the spoken unit: "gramlık", "onsluk", "librelik".
const SIZE_ENDINGS = { g: "'lık", kg: "'lık", oz: "'luk", lb: "'lik" }

/** Returns the unit system in which `quantity` is not converted. Spoons stay spoons in Metric. */
export function getOwnUnitSystem(quantity) {
  return UNIT_DEFINITIONS[quantity.unit].system ?? 'metric'
}

/** Returns the replacement, [{ start, end, text }], for one result of `findAmounts`, or [] when its value stays. */
export function replaceAmount({ start, end, numberEnd, quantity, hasSizeEnding }, options) {
  const { amount, maxAmount, unit } = getDisplayQuantity(quantity, options)
  if (amount === quantity.amount && maxAmount === quantity.maxAmount && unit === quantity.unit) return []

  const isPlainCount = unit === 'piece' && quantity.unitLabel === null
  const text = formatQuantity(quantity, { ...options, hasVolumeSuffix: unit !== 'piece' })
  const ending = hasSizeEnding ? SIZE_ENDINGS[unit] : ''
  return [{ start, end: isPlainCount ? numberEnd : end, text: text + ending }]
}

/** Returns `text` from `start` to `end` with the ordered, disjoint `replacements` of that span applied. */
export function applyReplacements(text, replacements, start = 0, end = text.length) {
  let result = ''
  let offset = start
  for (const replacement of replacements) {
    // Turkish joins an ending to a symbol with an apostrophe: "180 derecede" becomes "350 °F'de".
    const apostrophe = LETTER.test(text.charAt(replacement.end)) && LETTER.test(replacement.text.at(-1)) ? "'" : ''
    result += text.slice(offset, replacement.start) + replacement.text + apostrophe
    offset = replacement.end
  }
  return result + text.slice(offset, end)
}
