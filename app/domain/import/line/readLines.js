import { findUnit } from '../../quantity/unitLookup'
import { foldText } from '../../text/foldText'
import { buildVocabularySource, PHRASES } from '../vocabulary/pageVocabulary'
import { classifyLine } from './classifyLine'
import { normalizeText, removeBullets } from './normalizeText'
import { readChat } from './readChat'
import { removeMarkup } from './removeMarkup'

// A browser copies adjacent inline elements with no space between them: "500 gMehl".
const ATTACHED_UNIT = /^[\d¼-¾][\d.,/]{0,5} ?([A-Za-z]{1,5}?)(?=[A-ZÄÖÜ][a-zäöü])/gm
// A list in two columns: "3 tbsp butter⇥6 cups cereal"
const COLUMN_GAP = /^([\d¼-¾]\S{0,5} \S{1,12} [^\t\n]{2,30})\t+(?=[\d¼-¾]\S{0,5} \S{1,12} \p{L})/gmu
// "#soup" is a hashtag, but "##Soup" is a heading.
const HEADING_MARK = /^(?:#{2,6} ?|# )/
const STEP_WORD = buildVocabularySource('stepWords')
// "Step 2", "Schritt 2 von 5", "2. Adım"
const NAMED_NUMBER = String.raw`(?:${STEP_WORD} ?\d{1,2}(?: ?(?:/|[a-z]{2,3}) ?\d{1,2}$)?|\d{1,2}\.? ${STEP_WORD}\b)[ .:|)–—-]*`
// "2.", "2)", "2- " and the keycap emoji, but not the start of "2.5" or "2- 3"
const LIST_NUMBER = String.raw`\(?\d{1,2}(?:\.?\)|\u20e3|(?:\.\d)?\.(?!\d)|[:-] (?![\d¼-¾])) ?`
const NUMBER_MARK = new RegExp(`^(?:${NAMED_NUMBER}|${LIST_NUMBER})`)
const MAX_NUMBER_MARK_LENGTH = 20
// An empty line, "---" or "▬▬▬"
const SEPARATOR = /^(?:([^\p{L}\d])\1+)?$/u
const FRONT_MATTER = /^\s*(---|\+\+\+) ?\n(\s*[\w-]+ ?[:=][^]*?)\n ?\1/

function splitMarker(rawLine) {
  const [headingMark = ''] = HEADING_MARK.exec(rawLine) ?? []
  const item = removeBullets(rawLine.slice(headingMark.length))
  const [numberMark = ''] = NUMBER_MARK.exec(foldText(item.slice(0, MAX_NUMBER_MARK_LENGTH))) ?? []
  const text = item.slice(numberMark.length)
  if (headingMark) return { text: text.replace(/ #+$/, ''), marker: 'heading', level: headingMark.trim().length }
  if (numberMark) return { text, marker: 'number', number: Number(/\d+/.exec(numberMark)[0]) }
  return { text, marker: item === rawLine ? null : 'bullet' }
}

/** Classifies one line of `text` that can start with a heading mark, a bullet or a step number. */
export const readLine = text => classifyLine(splitMarker(text))

function classifyLines(rawLines) {
  const lines = []
  let pending = {}
  for (const rawLine of rawLines) {
    const item = splitMarker(rawLine.trim())
    // A bullet or step number on a line of its own belongs to the next line.
    if (SEPARATOR.test(rawLine.trim())) pending.followsBlankLine = true
    else if (item.marker) pending = { followsBlankLine: pending.followsBlankLine, ...item }
    if (!/[\p{L}\p{N}]/u.test(item.text)) continue
    lines.push(classifyLine({ ...pending, text: item.text, isIndented: rawLine.startsWith(' ') }))
    pending = {}
  }
  // Spacing that every line has tells nothing about the structure.
  if (lines.slice(1).every(line => line.followsBlankLine)) lines.forEach(line => (line.followsBlankLine = false))
  return lines
}

// Fields such as "layout: post" configure a site. The title, the metadata and the lists belong to the recipe.
function readFrontMatterField(field) {
  const lines = classifyLines(removeMarkup(field.replace(/^([a-z]+)_/i, '$1 ')).split('\n'))
  const isRecipeField = lines[0]?.level || ['metadata', 'ingredientHeading', 'stepHeading'].includes(lines[0]?.kind)
  return isRecipeField ? lines : lines.map(line => ({ ...line, kind: 'header' }))
}

/** Returns { lines, excessTexts }: the classified lines of `rawText`, and the text of those beyond `maxLineCount`. */
export function readLines(rawText, maxLineCount = Infinity) {
  const { text, replies } = readChat(normalizeText(rawText.replace(COLUMN_GAP, '$1\n')))
  const [frontMatter = '', , fields = ''] = FRONT_MATTER.exec(text) ?? []
  const rawLines = removeMarkup(text.slice(frontMatter.length))
    .replace(ATTACHED_UNIT, (amount, unit) => (findUnit(unit, 'de') ? `${amount} ` : amount))
    .split('\n')
  let lineCount = 0
  const excessIndex = rawLines.findIndex(rawLine => rawLine !== '' && ++lineCount > maxLineCount)
  const excessTexts = excessIndex === -1 ? [] : rawLines.splice(excessIndex).filter(Boolean)
  const lines = [...fields.split(/\n(?=\w)/).flatMap(readFrontMatterField), ...classifyLines(rawLines)]
  lines.forEach((line, index) => {
    const isAd = line.text.endsWith('!') && PHRASES.adLabels.matchesLine(lines[index - 1]?.words ?? [])
    if (['phrase', 'sentence'].includes(line.kind) && (isAd || replies.has(line.text))) line.kind = 'boilerplate'
  })
  return { lines, excessTexts }
}
