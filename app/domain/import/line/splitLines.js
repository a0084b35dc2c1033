import { findUnit } from '../../quantity/unitLookup'
import { foldText } from '../../text/foldText'
import { buildVocabularySource } from '../vocabulary/pageVocabulary'
import { classifyLine } from './classifyLine'
import { normalizeText, removeBullets } from './normalizeText'

const MARKDOWN_IMAGE = /!\[[^[\]\n]*\]\([^()\n]*\)/g
const MARKDOWN_LINK = /\[([^[\]\n]*)\]\([^()\s]*\)/g
const MARKDOWN_TABLE_ROW = /^\|.*\|$/gm
const CELL_SEPARATORS = / ?\|[| ]*/g
const MARKDOWN_BOLD = /\*\*|__/g
const EMPHASIZED_LINE = /^[*_](\S[^\n*_]*)[*_]$/gm
// A browser copies adjacent inline elements with no space between them: "500 gMehl".
const ATTACHED_UNIT = /^[\d¼-¾][\d.,/]{0,5} ?([A-Za-z]{1,5}?)(?=[A-ZÄÖÜ][a-zäöü])/gm
const EDGE_SPACE = /^ | $/gm
const LINE_CONTENT = /\S(?:.*\S)?/g
// "[12/03/26, 18:04] Ayşe: " and "12.03.26, 18:04 - Jonas: "
const CHAT_PREFIX = /^\[?\d[\d.:/]{3,9},? [\d.:/]{4,10}(?: [ap]m)?(?:\]| -) [^:\n]{1,40}: /gim
const MARKDOWN_HEADING = /^#{1,6} /
const STEP_WORD = buildVocabularySource(({ stepWords }) => stepWords)
const STEP_TOTAL = String.raw`(?: ?(?:/|[a-z]{2,3}) ?\d{1,2}$)?`
// "Step 2", "Schritt 2 von 5", "2. Adım"
const NAMED_NUMBER = String.raw`(?:${STEP_WORD} ?\d{1,2}${STEP_TOTAL}|\d{1,2}\.? ${STEP_WORD}\b)[ .:|)–—-]*`
// "2.", "2)", "2 - " and the keycap emoji, but not the start of "2.5" or "2 - 3".
const LIST_NUMBER = String.raw`\(?\d{1,2}(?:\.?\)|\u20e3|\.(?!\d)| ?[:-] (?![\d¼-¾])) ?`
const STEP_NUMBER = new RegExp(`^(?:${NAMED_NUMBER}|${LIST_NUMBER})`)
const MAX_STEP_NUMBER_LENGTH = 20
const CONTENT = /[\p{L}\p{N}]/u

function removeLineMarkers(rawLine) {
  const unmarkedLine = rawLine.replace(MARKDOWN_HEADING, '')
  const item = removeBullets(unmarkedLine)
  const stepNumber = STEP_NUMBER.exec(foldText(item.slice(0, MAX_STEP_NUMBER_LENGTH)))?.[0] ?? ''
  return {
    text: item.slice(stepNumber.length),
    isMarkedHeading: unmarkedLine !== rawLine,
    hasBullet: item !== unmarkedLine,
    isNumbered: stepNumber !== '',
  }
}

/** Returns the normalized, non-blank lines of `text`, without inline markup. */
export function splitLines(text) {
  const plainText = normalizeText(text)
    .replace(EDGE_SPACE, '')
    .replace(CHAT_PREFIX, '')
    .replace(MARKDOWN_IMAGE, '')
    .replace(MARKDOWN_LINK, '$1')
    .replace(MARKDOWN_TABLE_ROW, row => row.replace(CELL_SEPARATORS, ' '))
    .replace(MARKDOWN_BOLD, '')
    .replace(EMPHASIZED_LINE, '$1')
    .replace(ATTACHED_UNIT, (amount, unit) => (findUnit(unit, 'de') ? `${amount} ` : amount))
  return plainText.match(LINE_CONTENT) ?? []
}

/** Classifies the result of splitLines. A bullet or step number on a line of its own belongs to the next line. */
export function classifyLines(rawLines) {
  const lines = []
  let marker = null
  for (const rawLine of rawLines) {
    const line = removeLineMarkers(rawLine)
    if (marker) {
      line.hasBullet ||= marker.hasBullet
      line.isNumbered ||= marker.isNumbered
    }
    marker = CONTENT.test(line.text) ? null : line
    if (!marker) lines.push(classifyLine(line))
  }
  return lines
}
