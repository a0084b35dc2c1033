import { foldText } from '../../app/domain/text/foldText'
import { splitUnicodeWords } from '../../app/domain/text/splitText'

/** Returns the Set of folded words in the English names of the foods of `recipe`. */
export function getFoodWords(recipe) {
  return new Set(recipe.ingredients.flatMap(row => row.food?.en ?? []).flatMap(splitUnicodeWords))
}

/** Returns whether `prefix` occurs at the start of `text` or after a space, ignoring case and diacritics. */
export function hasWordPrefix(text, prefix) {
  return ` ${foldText(text)}`.includes(` ${foldText(prefix)}`)
}
