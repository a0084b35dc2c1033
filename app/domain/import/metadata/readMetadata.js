import { SERVING_UNIT, TIME_UNIT } from './metadataPatterns'
import { findTimes, getTotalMinutes, parseMinutes } from './parseTimes'
import { findYield } from './parseYield'

const MAX_PASSAGE_COUNT = 15
const MAX_PASSAGE_LENGTH = 500
const METADATA_KINDS = ['metadata', 'amount', 'ingredientHeading', 'stepHeading']
// "Easy | Serves 4", "Waffeln (10 Stück)", "12 Stücke"
const METADATA_HINT = new RegExp(String.raw`[:|(·] ?(?:[a-z.]+ ){0,2}\d|\d ?(?:${SERVING_UNIT}|${TIME_UNIT}\b|\w+$)`)

function canHoldMetadata({ kind, foldedText, endsSentence }, previousLine) {
  const followsLabel = previousLine?.kind === 'metadata' && !/\d/.test(previousLine.text)
  if (followsLabel || METADATA_KINDS.includes(kind)) return true
  return !endsSentence && METADATA_HINT.test(foldedText.slice(0, MAX_PASSAGE_LENGTH))
}

// A label and its value can stand on separate lines, so adjacent lines form one passage. Sidebars show the metadata of
// other recipes, so the passages just above the ingredients come first.
function listPassages(lines, rolesByLine) {
  const [passagesAbove, passagesBelow] = [[''], ['']]
  let passages = passagesAbove
  lines.forEach((line, index) => {
    const isRow = ['ingredient', 'step'].includes(rolesByLine.get(line))
    if (isRow) passages = passagesBelow
    passages.push(!isRow && canHoldMetadata(line, lines[index - 1]) ? `${passages.pop()}${line.foldedText}\n` : '')
  })
  const orderedPassages = [...passagesAbove.reverse(), ...passagesBelow].filter(passage => passage !== '')
  return orderedPassages.slice(0, MAX_PASSAGE_COUNT).map(passage => passage.slice(0, MAX_PASSAGE_LENGTH))
}

/** Returns { baseYield, yieldUnit, totalMinutes }, and as `fieldLines` the lines that state no more than these. */
export function readMetadata(lines, rolesByLine, language) {
  const passages = listPassages(lines, rolesByLine)
  const minutesByKind = Object.assign({}, ...passages.map(findTimes).reverse())
  const unlabeledTexts = Object.keys(minutesByKind).length > 0 ? [] : passages.slice(0, 3).join('').split(/[\n|]/)
  const totalMinutes = getTotalMinutes(minutesByKind) ?? unlabeledTexts.map(parseMinutes).find(Boolean) ?? null
  const { baseYield = null, yieldUnit = null } = findYield(passages.join('\n'), language) ?? {}
  const isField = ({ foldedText }) =>
    findYield(foldedText, language)?.baseYield === baseYield || findTimes(foldedText).total === totalMinutes
  const metadataLines = lines.filter(line => rolesByLine.get(line) === 'metadata').slice(0, MAX_PASSAGE_COUNT)
  return { baseYield, yieldUnit, totalMinutes, fieldLines: metadataLines.filter(isField) }
}
