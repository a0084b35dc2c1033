import { findUnit } from '../../quantity/unitLookup'
import { foldText } from '../../text/foldText'
import { startsWithMetadata } from '../metadata/metadataPatterns'
import { buildVocabularySource } from '../vocabulary/pageVocabulary'
import { classifyLine } from './classifyLine'
import { hasDigit } from './lineShapes'
import { normalizeText, removeBullets } from './normalizeText'
import { CHAT_PREFIX, removeMarkup } from './removeMarkup'

// A browser copies adjacent inline elements with no space between them: "500 gMehl".
const ATTACHED_UNIT = /^[\d¼-¾][\d.,/]{0,5} ?([A-Za-z]{1,5}?)(?=[A-ZÄÖÜ][a-zäöü])/gm
// "#soup" is a hashtag, but "##Soup" is a heading.
const HEADING_MARK = /^(?:#{2,6} ?|# )/
const STEP_WORD = buildVocabularySource('stepWords')
// "Step 2", "Schritt 2 von 5", "2. Adım"
const NAMED_NUMBER = String.raw`(?:${STEP_WORD} ?\d{1,2}(?: ?(?:/|[a-z]{2,3}) ?\d{1,2}$)?|\d{1,2}\.? ${STEP_WORD}\b)[ .:|)–—-]*`
// "2.", "2)", "2- " and the keycap emoji, but not the start of "2.5" or "2- 3"
const LIST_NUMBER = String.raw`\(?\d{1,2}(?:\.?\)|\u20e3|(?:\.\d)?\.(?!\d)|[:-] (?![\d¼-¾])) ?`
const NUMBER_MARK = new RegExp(`^(?:${NAMED_NUMBER}|${LIST_NUMBER})`)
const MAX_NUMBER_MARK_LENGTH = 20
const CONTENT = /[\p{L}\p{N}]/u
const FRONT_MATTER = /^\s*(---|\+\+\+) ?\n(\s*[\w-]+ ?[:=][^]*?)\n ?\1/
const FIELD_START = /\n(?=\w)/

function splitMarker(rawLine) {
  const [headingMark = ''] = HEADING_MARK.exec(rawLine) ?? []
  const item = removeBullets(rawLine.slice(headingMark.length))
  const [numberMark = ''] = NUMBER_MARK.exec(foldText(item.slice(0, MAX_NUMBER_MARK_LENGTH))) ?? []
  const text = item.slice(numberMark.length)
  if (headingMark && text)
    return { text: text.replace(/ #+$/, ''), marker: 'heading', level: headingMark.trim().length }
  if (numberMark) return { text, marker: 'number', number: Number(/\d+/.exec(numberMark)[0]) }
  return { text, marker: item === rawLine ? null : 'bullet' }
}

/** Classifies one line of `text` that can start with a heading mark, a bullet or a step number. */
export function readLine(text) {
  return classifyLine(splitMarker(text))
}

// "Vorbereitung" above "10 Min.", or above "10" and "Minuten"
function isTimeLabel({ kind, foldedText }, index, lines) {
  const valueLine = lines[index + (lines[index + 1]?.kind === 'amount' ? 2 : 1)]
  return (
    kind === 'stepHeading' &&
    valueLine?.kind === 'metadata' &&
    /^\d/.test(lines[index + 1].text) &&
    startsWithMetadata(foldedText)
  )
}

function classifyLines(rawLines) {
  const lines = []
  let followsBlankLine = false
  let pendingMarker = null
  for (const rawLine of rawLines) {
    const item = rawLine.trim() && splitMarker(rawLine.trim())
    if (!item) followsBlankLine = true
    // A bullet or step number on a line of its own belongs to the next line.
    else if (!CONTENT.test(item.text)) pendingMarker = /^ ?--/.test(rawLine) ? null : item
    else {
      const { marker, level, number } = item.marker ? item : (pendingMarker ?? item)
      const isIndented = rawLine.startsWith(' ')
      lines.push(classifyLine({ text: item.text, marker, level, number, isIndented, followsBlankLine }))
      followsBlankLine = false
      pendingMarker = null
    }
  }
  for (const line of lines.filter(isTimeLabel)) line.kind = 'metadata'
  // Spacing that every line has tells nothing about the structure.
  for (const property of ['followsBlankLine', 'isIndented']) {
    if (lines.slice(1).every(line => line[property])) lines.forEach(line => (line[property] = false))
  }
  return lines
}

// Fields such as "layout: post" configure a site. The title, the metadata and the lists belong to the recipe.
function readFrontMatterField(field) {
  const lines = classifyLines(removeMarkup(field.replace(/^([a-z]+)_/i, '$1 ')).split('\n'))
  const isRecipeField = lines[0]?.level || ['metadata', 'ingredientHeading', 'stepHeading'].includes(lines[0]?.kind)
  return isRecipeField ? lines : lines.map(line => ({ ...line, kind: 'frontMatter' }))
}

// In a chat, the first sender of a number gives the recipe. The small talk of the others is no part of it.
function markChatReplies(lines, text) {
  const parts = text.split(CHAT_PREFIX)
  const messages = parts.flatMap((sender, index) => (index % 2 ? { sender, body: parts[index + 1].trim() } : []))
  const author = messages.find(({ body }) => hasDigit(body))?.sender
  const replies = new Set(messages.filter(({ sender }) => author && sender !== author).map(({ body }) => body))
  const isSmallTalk = line => replies.has(line.text) && line.kind !== 'instruction' && !hasDigit(line.text)
  return lines.map(line => (isSmallTalk(line) ? { ...line, kind: 'boilerplate' } : line))
}

/** Returns { lines, excessTexts }: the classified lines of `text`, and the text of those beyond `maxLineCount`. */
export function readLines(text, maxLineCount = Infinity) {
  const normalizedText = normalizeText(text)
  const [frontMatter = '', , fields = ''] = FRONT_MATTER.exec(normalizedText) ?? []
  const rawLines = removeMarkup(normalizedText.slice(frontMatter.length))
    .replace(ATTACHED_UNIT, (amount, unit) => (findUnit(unit, 'de') ? `${amount} ` : amount))
    .split('\n')
  let lineCount = 0
  const excessIndex = rawLines.findIndex(rawLine => rawLine !== '' && ++lineCount > maxLineCount)
  const excessTexts = excessIndex === -1 ? [] : rawLines.splice(excessIndex).filter(Boolean)
  const lines = [...fields.split(FIELD_START).flatMap(readFrontMatterField), ...classifyLines(rawLines)]
  return { lines: markChatReplies(lines, normalizedText), excessTexts }
}
