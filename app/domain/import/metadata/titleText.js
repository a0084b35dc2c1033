import { foldText } from '../../text/foldText'
import { trimPunctuation } from '../ingredientLine/splitNameAndNotes'
import { isConversation } from '../structure/findSurroundingRemarks'
import { buildVocabularySource, collectPhrases, PHRASES } from '../vocabulary/pageVocabulary'
import { findYield } from './parseYield'

// This limit also bounds the time of a template match, which grows with the square of the length.
const MAX_TITLE_LENGTH = 120
// In a template, "_" is the dish, "…" any words and "/" a choice. The groups are what precedes the dish, and the dish.
const PLACEHOLDER_SOURCES = { _: `(?:(?<=.)${buildVocabularySource('connectives')} )?)(.+? )`, '…': '(?:.* )?' }
const compileWord = word => PLACEHOLDER_SOURCES[word] ?? `(?:${foldText(word).replaceAll('/', '|')})[^a-z]*? `
const compileTemplate = text => new RegExp(`^(${text.split(' ').map(compileWord).join('')}$`)
const TEMPLATES = collectPhrases('titleTemplates').map(compileTemplate)
const DISH_WORD = new RegExp(`${buildVocabularySource('dishWords')}$`)
// Eight words or more, with a second sentence, an exclamation mark or an emoji
const PROSE = /^(?=(?:\S+ ){7}).*(?:\. |[!\u2600-\u27bf\udc00-\udfff])/
const EMOJI_RUN = / ?[\u2600-\u27bf\ufe0f\u200d\u{1f1e6}-\u{1faff}]+ ?/u
const CAPITALIZED_WORDS = /\p{Lu}\p{L}+(?:[ -]\p{Lu}\p{L}+)*/gu
// "Home » Soups » ", the full stop of "French toast." and closing emoji
const TITLE_MARGINS = /^.*[»›>] |(?<=\p{L}{4})\.$| ?[\u2600-\u27bf\ufe0f\u200d\u{1f300}-\u{1faff}]+$/gu
// " (10 Stück)", " für 4 Personen"
const TRAILING_YIELD = / \([^()\d]{0,12}\d[^()]{0,20}\)$|(?: \p{Ll}{3,6})? \d[\d–-]* \S+$/u

/** Returns the capitalized name of a dish in `text`, such as "Soda Bread" or "Linsensuppe", or undefined. */
export const findDishName = text => text.match(CAPITALIZED_WORDS)?.find(name => DISH_WORD.test(foldText(name)))

// In a sentence, the dish is a capitalized name, a dish word with the word before it, or a few words beside an emoji.
function findMentionedDish(text) {
  const words = text.split(/[ ,.!:]+/)
  const index = words.findIndex((word, position) => position > 0 && DISH_WORD.test(foldText(word)))
  const [properName] = /(?<=\p{Ll}:? )(?:\p{Lu}\p{L}+(?: \p{Lu}\p{L}+)+|\p{Lu}{4,})/u.exec(text) ?? []
  const shortPart = text.split(EMOJI_RUN).find(part => part !== text && /^\S+(?: \S+){0,2}[^.!?]$/.test(part))
  return findDishName(text) ?? properName ?? (index === -1 ? shortPart : `${words[index - 1]} ${words[index]}`)
}

/** Returns "dal" for "Hi, here is the recipe for dal", and undefined when `line` introduces no dish. */
export function findDish(line) {
  const { text, foldedText, words } = line
  if (text.length > MAX_TITLE_LENGTH || PHRASES.ingredientHeadings.matchesWhole(words)) return undefined
  const [, prefix, dish] = TEMPLATES.map(template => template.exec(`${foldedText} `)).find(Boolean) ?? []
  const isProse = isConversation(line) ? / \p{Ll}.* \p{Ll}/u.test(text) : PROSE.test(text)
  if (!dish || /^\d|\? $/.test(dish)) return isProse ? findMentionedDish(text) : undefined
  const [start, end] = [prefix, prefix + dish].map(spacedText => spacedText.split(' ').length - 1)
  return text.split(' ').slice(start, end).join(' ')
}

/** Returns false for a long line, a statement, a question, metadata, a group label and a plain heading. */
export function canBeTitle({ kind, text, words }) {
  if (text.length > MAX_TITLE_LENGTH || /[^.]\.$|\?$|\p{L}{4}[.?] | \/ |: \d|^(?:by|von) /iu.test(text)) return false
  if (kind === 'ingredientHeading' || kind === 'metadata' || PHRASES.groupLabels.matchesLine(words)) return false
  return !kind.endsWith('Heading') || !PHRASES[`${kind}s`].matchesWhole(words)
}

/** Returns the dish in `titleLine`, without breadcrumbs, the words that introduce it or the recipe's `baseYield`. */
export function formatTitle(titleLine, baseYield) {
  const text = (findDish(titleLine) ?? titleLine.text).replace(TITLE_MARGINS, '')
  const statesYield = findYield(titleLine.foldedText)?.baseYield === baseYield
  return trimPunctuation(statesYield ? text.replace(TRAILING_YIELD, '') : text) || null
}
