import { foldText } from '../../text/foldText'
import { startsWithMetadata } from '../metadata/metadataPatterns'
import { buildVocabularySource, PHRASES, splitLetterWords } from '../vocabulary/pageVocabulary'
import { hasCommand, hasCookingVerb, hasFinalVerb } from './hasCommand'
import * as shapes from './lineShapes'

const MAX_WORD_COUNTS = { heading: 9, trailingAmount: 5, metadata: 6, phrase: 14 }
// In order of precedence: "Tools you'll need" is no ingredient heading.
const HEADING_KINDS = ['equipmentHeading', 'noteHeading', 'asideHeading', 'ingredientHeading', 'stepHeading']
// "1x 2x 3x", "USMetric", "$12", "https://…", "#soup", "example.com", "(344 KB)"
const WIDGET =
  /(?:^|\d[x×] ?)[\d½./]{1,3} ?[x×]$|metric$|\d ?[km]b\)$|^[$£€] ?\d|^[\d.,]+ ?[€₺]|^(?:https?:\S+|[@#]\w.*|\w{3,}\.[a-z]{2,}\S*)$/
// "Plum cake – Photo: …"
const PHOTO_CREDIT = new RegExp(`[-–—|(] ?${buildVocabularySource('creditLabels')}: `)
// "1 kg Braten" and "1 Dose Ananasscheiben (400 g)" only end like a verb.
const FINAL_NOUN = /^[^,(]* \p{Lu}\p{Ll}+(?: \(.*|, [^ ]+)?$/u
const SALUTATION = /^\w+[,!]/
const LABEL = /^([^:]{1,30}): ?\S/

function isButton({ foldedText, words }) {
  return words.length <= MAX_WORD_COUNTS.heading && (WIDGET.test(foldedText) || PHRASES.buttons.matchesLine(words))
}

function findKindAfterAmount(line) {
  const { foldedText, words } = line
  if (startsWithMetadata(foldedText)) return 'metadata'
  if (shapes.isAmountOnly(foldedText)) return 'amount'
  if (WIDGET.test(foldedText) || PHRASES.buttons.matchesWhole(words) || PHRASES.endHeadings.matchesWhole(words))
    return 'boilerplate'
  return words.length > 1 && hasFinalVerb(line) && !FINAL_NOUN.test(line.text) ? 'instruction' : 'ingredient'
}

// "Zutaten verrühren" and the list item "dry ingredients" only resemble a heading.
function findHeadingKind(line, isCommand) {
  const { text, words, marker } = line
  if (words.length > MAX_WORD_COUNTS.heading) return undefined
  const kind = HEADING_KINDS.find(headingKind => PHRASES[`${headingKind}s`].matchesLine(words))
  const isOtherText = kind && (isCommand || text.endsWith('.') || marker === 'bullet' || isButton(line))
  return isOtherText && !PHRASES[`${kind}s`].matchesWhole(words) ? undefined : kind
}

// The kinds that a label decides, whatever follows it: "Tip: serve it cold."
function findLabeledKind({ foldedText, words, marker }) {
  if (marker === 'number') return undefined
  if (PHRASES.teasers.matchesLine(words) || PHRASES.adLabels.matchesLine(words)) return 'boilerplate'
  const labelWords = splitLetterWords(LABEL.exec(foldedText)?.[1] ?? '')
  if (PHRASES.mailHeaders.matchesLine(labelWords)) return 'frontMatter'
  if (PHRASES.noteHeadings.matchesLine(labelWords)) return 'tip'
  return PHRASES.asideHeadings.matchesLine(labelWords) ? 'asideHeading' : undefined
}

// "Love, Aunt Bev" and "Hi! Wie versprochen", but not "ok now boil the pasta"
function isGreeting(line) {
  const { foldedText, words } = line
  if (words.length > MAX_WORD_COUNTS.phrase || shapes.hasDigit(foldedText)) return false
  if (words.length <= 4 && SALUTATION.test(foldedText) && PHRASES.greetings.matchesLine(words.slice(0, 1))) return true
  return PHRASES.greetings.matchesLine(words) && (words.length <= 2 || !hasCookingVerb(line))
}

function findBoilerplateKind(line) {
  const { foldedText, words } = line
  // Users type bullets, which a copied page lacks, and no button starts with a food.
  const isItem = line.marker === 'bullet' ? words.length > 2 : PHRASES.staples.matchesStart(words)
  if (isItem && !line.endsSentence) return undefined

  const isPromotion = PHRASES.promotions.matchesPart(words) || PHOTO_CREDIT.test(foldedText)
  if (PHRASES.endHeadings.matchesLine(words) || foldedText.includes('©')) return 'endHeading'
  if (PHRASES.sources.matchesLine(words)) return 'source'
  if (isGreeting(line)) return 'greeting'
  return isPromotion || isButton(line) ? 'boilerplate' : undefined
}

// "milk 250 ml", "two eggs", "a pinch of salt"
function hasOtherAmount({ foldedText, words, endsSentence }) {
  const [name] = foldedText.split(', ', 1)
  if (words.length <= MAX_WORD_COUNTS.trailingAmount && shapes.hasTrailingAmount(name)) return true
  if (endsSentence || words.length < 2) return false
  if (PHRASES.vagueAmounts.matchesStart(words)) return true
  return shapes.isNumberWord(words[0]) && shapes.startsWithUnit(foldedText.replace(/^[a-z]+[\d -]+/, ''))
}

function findKind(line) {
  const { foldedText, words, marker, endsSentence } = line
  if (shapes.hasDigit(foldedText) && shapes.hasLeadingAmount(foldedText)) return findKindAfterAmount(line)

  const labeledKind = findLabeledKind(line)
  if (labeledKind) return labeledKind

  const isCommand = hasCommand(line)
  const hasSetting = shapes.hasTimeOrTemperature(foldedText)
  const headingKind = !hasSetting && findHeadingKind(line, isCommand)
  if (headingKind) return headingKind

  const canBeMetadata =
    marker !== 'number' && (!endsSentence || (words.length <= MAX_WORD_COUNTS.metadata && !isCommand))
  if (canBeMetadata && startsWithMetadata(foldedText)) return 'metadata'

  const isEvidentStep = marker === 'number' || hasSetting || (isCommand && foldedText.endsWith('.'))
  const boilerplateKind = !isEvidentStep && findBoilerplateKind(line)
  if (boilerplateKind) return boilerplateKind
  if (isCommand) return 'instruction'
  if (PHRASES.vagueAmounts.matchesWhole(words)) return 'amount'
  if (hasOtherAmount(line) && (!hasSetting || /[,(]/.test(foldedText))) return 'ingredient'
  if (hasSetting) return 'instruction'
  return endsSentence || words.length > MAX_WORD_COUNTS.phrase ? 'sentence' : 'phrase'
}

/**
 * Adds `foldedText`, `words`, `endsSentence` and `kind` to a line. The kind is what the line looks like on its own;
 * docs/importer.md lists them. `marker` is 'heading' (with a `level`), 'number' (with a `number`), 'bullet' or null.
 */
export function classifyLine({ text, marker = null, level, number, isIndented = false, followsBlankLine = false }) {
  const foldedText = foldText(text)
  const words = splitLetterWords(foldedText)
  const line = { text, marker, level, number, isIndented, followsBlankLine, foldedText, words }
  line.endsSentence = shapes.hasSentenceEnd(foldedText)
  line.kind = findKind(line)
  return line
}
