import { hasDate } from '../line/lineShapes'
import { hasAmount } from '../structure/countIngredients'
import { namesPart, resemblesItem } from '../structure/findLabels'
import { isConversation } from '../structure/findSurroundingRemarks'
import { PHRASES } from '../vocabulary/pageVocabulary'
import { canBeTitle, findDish, findDishName } from './titleText'

const MAX_HEADER_LINES = 30
const MAX_WORD_COUNTS = { phrase: 8, instruction: 5, ingredient: 5, sentence: 4 }
const PREAMBLE_KINDS = ['header', 'smallTalk', 'boilerplate', 'source']
// "cook_42", "u/cook"
const USER_NAME = /^\S*(?:\p{L}[_\d]|^\w\/)/u
// "Posts: 12", a question, and the comma of "Dear Jo,"
const NON_NAME = new RegExp(`${USER_NAME.source}|: |[,?]$`, 'u')

// "Lemon Drizzle" and "French toast.", but not "my recipe as promised" or "Soups and Stews"
function isName(line, index, lines) {
  const [{ kind, text, words }, previous] = [line, lines[index - 1]]
  if (!(words.length <= MAX_WORD_COUNTS[kind]) || NON_NAME.test(text) || isConversation(line)) return false
  if (PHRASES.chapterNames.matchesLine(words) || PHRASES.groupLabels.matchesLine(words)) return false
  // A name above a timestamp is the author of a post.
  if (index === 0) return words.length > 2 || !hasDate(lines[1]?.foldedText ?? '')
  if (kind !== 'phrase' || (line.marker === 'bullet' && lines[index + 1]?.marker !== null)) return false

  // Below other text, a name can also be the first group or the first ingredient.
  const isListLine = /^(?:\p{Ll}|\p{L}+$)/u.test(text) && (namesPart(line) || resemblesItem(line))
  const isIntroduced = previous.text.endsWith(':') || (!/header|boilerplate/.test(previous.kind) && findDish(previous))
  return !isListLine && !text.endsWith(':') && (line.followsBlankLine || !isIntroduced)
}

// Directly above an item, "Sponge Cake" can be a group or an ingredient below the title.
function isDishName(line, index, header) {
  const next = header[index + 1]
  const precedesItem = !next || (next.kind === 'phrase' && next.words.length <= 2 && !namesPart(next))
  const isBare = line.words.length <= MAX_WORD_COUNTS.instruction && /^[^:.]{8,}$/.test(line.text)
  return isBare && findDishName(line.text) && !isConversation(line) && (!index || (!precedesItem && canBeTitle(line)))
}

/**
 * Returns the title line of a note, or null. Above the list it is the top heading, else a name that is evidently a
 * dish, else the first bare name, else a line that introduces the dish ("Subject: dal"), else the first line.
 */
export function findNoteTitleLine(lines) {
  const firstLine = lines.find(({ kind, text }) => !PREAMBLE_KINDS.includes(kind) && !USER_NAME.test(text))
  // "3 Bean Salad" and "Happy Hour Dip" look like an ingredient and a greeting, but stand where only a title does.
  const opensCard = /metadata|Heading/.test(lines[1]?.kind) || (!lines[0]?.marker && lines[1]?.marker === 'bullet')
  const isItem = (line, index) => (hasAmount(line) || line.number) && !line.level && !(index === 0 && opensCard)
  const end = lines.findIndex((line, index) => isItem(line, index) || lines[index - 1]?.kind === 'ingredientHeading')
  const header = lines.slice(0, end).slice(0, MAX_HEADER_LINES)
  // "Menemen için:" introduces the dish, and "Hamur için:" a part of it.
  const introduction = header.findLast(line => findDish(line) && !PHRASES.partNames.hasWord(line.words[0]))
  const heading = header.find(line => line.level === 1 && canBeTitle(line))
  const fallback = header.find(line => line === (opensCard ? lines[0] : firstLine) && canBeTitle(line)) ?? null
  return heading ?? header.find(isDishName) ?? header.find(isName) ?? introduction ?? fallback
}
