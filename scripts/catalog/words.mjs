import { foldText } from '../../app/domain/text/foldText'

const WORD = /[\p{L}\p{N}]+/gu

export function splitWords(text) {
  return foldText(text).match(WORD) ?? []
}

/** Returns the Set of folded words in the English names of the foods of `recipe`. */
export function getFoodWords(recipe) {
  return new Set(recipe.ingredients.flatMap(row => row.food?.en ?? []).flatMap(splitWords))
}

/** Returns whether `prefix` occurs at the start of `text` or after a space, ignoring case and diacritics. */
export function hasWordPrefix(text, prefix) {
  return ` ${foldText(text)}`.includes(` ${foldText(prefix)}`)
}
