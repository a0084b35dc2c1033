import { NUMBER_WORDS } from '../../quantity/numberWords'
import { foldText } from '../../text/foldText'
import { startsWithMetadata } from '../metadata/metadataPatterns'
import { PHRASES, splitLetterWords } from '../vocabulary/pageVocabulary'
import { hasCommand, hasCookingVerb, hasFinalVerb } from './hasCommand'
import * as shapes from './lineShapes'

const MAX_WORD_COUNTS = { trailingAmount: 5, metadata: 6, heading: 9, phrase: 14 }
// In order of precedence: "Tools you'll need" is no ingredient heading.
const HEADING_KINDS = ['equipmentHeading', 'noteHeading', 'asideHeading', 'ingredientHeading', 'stepHeading']
// "1 kg Braten" and "1 Dose Ananasscheiben (400 g)" only end like a verb.
const FINAL_NOUN = /^[^,(]* \p{Lu}\p{Ll}+(?: \(.*|, [^ ]+)?$/u
// "Tip: serve it cold", "TIP Serve it cold"
const LABEL = /^(?:[^:.(]{1,30}(?=: ?\S)|[A-Z]{3,}(?= [A-Z|][a-z ]))/
// A copyright notice, or the first chapter mark of a video
const FOOTER = /©|^0?0:00 /

function findKindAfterAmount(line) {
  const { foldedText, words } = line
  if (startsWithMetadata(foldedText)) return 'metadata'
  if (!shapes.isPrice(foldedText) && (words.length === 0 || shapes.isAmountOnly(foldedText))) return 'amount'
  if (shapes.isWidget(foldedText) || PHRASES.buttons.matchesWhole(words)) return 'boilerplate'
  return words.length > 1 && hasFinalVerb(line) && !FINAL_NOUN.test(line.text) ? 'instruction' : 'ingredient'
}

// "Zutaten verrühren" and the list item "dry ingredients" only resemble a heading.
function findHeadingKind(line, isCommand) {
  const { text, words, marker } = line
  const kind = HEADING_KINDS.find(name => PHRASES[`${name}s`].matchesLine(words))
  const isOtherText = kind && (isCommand || text.endsWith('.') || (marker === 'bullet' && !/[:(]/.test(text)))
  return isOtherText && !PHRASES[`${kind}s`].matchesWhole(words) ? undefined : kind
}

// The kinds that a label decides, whatever follows it.
function findLabeledKind(text) {
  const labelWords = LABEL.test(text) ? splitLetterWords(LABEL.exec(text)[0]) : []
  if (PHRASES.mailHeaders.matchesLine(labelWords)) return 'header'
  if (PHRASES.noteHeadings.matchesLine(labelWords)) return 'tip'
  return PHRASES.asideHeadings.matchesLine(labelWords) ? 'asideHeading' : undefined
}

function findBoilerplateKind(line) {
  const { foldedText, words } = line
  // Users type bullets, which a copied page lacks, and no button starts with a food.
  const isItem = line.marker === 'bullet' ? words.length > 2 : PHRASES.staples.matchesStart(words)
  if (isItem && !line.endsSentence) return undefined
  if (PHRASES.endHeadings.matchesLine(words) || FOOTER.test(foldedText)) return 'endHeading'
  if (PHRASES.sources.matchesLine(words)) return 'source'
  // "Thanks a lot", but not "ok now boil the pasta"
  const isGreeting = PHRASES.greetings.matchesLine(words) && !shapes.hasDigit(foldedText)
  if (isGreeting && (words.length <= 2 || !hasCookingVerb(line))) return 'smallTalk'
  if (PHRASES.promotions.matchesPart(words)) return 'boilerplate'
  if (words.length > MAX_WORD_COUNTS.heading) return undefined
  if (shapes.isWidget(foldedText) || PHRASES.buttons.matchesLine(words)) return 'boilerplate'
  return /https?:|www\.|@[a-z]/.test(foldedText) ? 'source' : undefined
}

// "milk 250 ml", "two cups milk", "a pinch of salt"
function hasOtherAmount({ foldedText, words, endsSentence }) {
  if (words.length <= MAX_WORD_COUNTS.trailingAmount && shapes.hasTrailingAmount(foldedText.split(', ')[0])) return true
  if (endsSentence || words.length < 2) return false
  const isNumberWord = Object.values(NUMBER_WORDS).some(({ valuesByKey }) => valuesByKey.has(words[0]))
  if (isNumberWord && [words[1], words.slice(1, 3).join(' ')].some(shapes.isUnitOnly)) return true
  return PHRASES.vagueAmounts.matchesStart(words)
}

function findKind(line) {
  const { foldedText, words, marker, endsSentence } = line
  if (marker !== 'number' && PHRASES.adLabels.matchesLine(words)) return 'boilerplate'
  const isDated = words.length <= MAX_WORD_COUNTS.phrase && shapes.hasDate(foldedText)
  if (!isDated && shapes.hasLeadingAmount(foldedText)) return findKindAfterAmount(line)

  const labeledKind = marker !== 'number' && (findLabeledKind(line.text) ?? (isDated && 'source'))
  if (labeledKind) return labeledKind

  const isCommand = hasCommand(line)
  const hasSetting = shapes.hasTimeOrTemperature(foldedText)
  const headingKind = !hasSetting && words.length <= MAX_WORD_COUNTS.heading && findHeadingKind(line, isCommand)
  if (headingKind) return headingKind

  const canBeMetadata = !endsSentence || (words.length <= MAX_WORD_COUNTS.metadata && !isCommand)
  if (marker !== 'number' && canBeMetadata && startsWithMetadata(foldedText)) return 'metadata'

  const isEvidentStep = marker === 'number' || hasSetting || (isCommand && foldedText.endsWith('.'))
  const boilerplateKind = !isEvidentStep && findBoilerplateKind(line)
  if (boilerplateKind) return boilerplateKind
  if (isCommand || hasSetting) return 'instruction'
  if (PHRASES.vagueAmounts.matchesWhole(words)) return 'amount'
  if (hasOtherAmount(line)) return 'ingredient'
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
