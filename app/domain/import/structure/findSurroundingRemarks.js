import { hasCommand, hasCookingVerb } from '../line/hasCommand'
import { hasTemperature, hasTimeOrTemperature } from '../line/lineShapes'
import { PHRASES } from '../vocabulary/pageVocabulary'

const MAX_CLOSING_LINES = 12

/** Returns whether `line` speaks of its writer, its readers or the recipe itself, or is an aside in parentheses. */
export const isConversation = ({ kind, text, words }) =>
  kind === 'smallTalk' || PHRASES.conversationWords.matchesPart(words) || /^\(.*\)$/.test(text)

// Above the list, only an oven setting or a plain command is a step.
const isOpeningStep = line =>
  !isConversation(line) && (hasTemperature(line.foldedText) || (hasCommand(line) && !line.text.endsWith('!')))

function isAboutCooking(line, { countMentions }) {
  if (line.number || hasTimeOrTemperature(line.foldedText)) return true
  if (isConversation(line)) return countMentions(line) > 0 && line.kind === 'instruction'
  return countMentions(line) > 0 || hasCookingVerb(line) || PHRASES.methodWords.matchesPart(line.words)
}

/**
 * Returns those `steps` among `lines` that are remarks above the recipe or below it. The method ends with the last
 * step that is about cooking, and the lines that continue its paragraph in its style.
 */
export function findSurroundingRemarks(lines, { openingSteps, steps, listMatcher }) {
  const closingSteps = steps.slice(-MAX_CLOSING_LINES)
  const lastIndex = closingSteps.findLastIndex((line, index) => index === 0 || isAboutCooking(line, listMatcher))
  const start = closingSteps.findIndex((line, index) => {
    if (index <= lastIndex) return false
    const previousStep = closingSteps[index - 1]
    const isDetached = line.followsBlankLine || lines[lines.indexOf(line) - 1] !== previousStep
    const isAside = isConversation(line) && line.kind !== 'instruction'
    return isDetached || isAside || (previousStep.text.endsWith('.') && !line.endsSentence)
  })
  return [...openingSteps.filter(line => !isOpeningStep(line)), ...(start === -1 ? [] : closingSteps.slice(start))]
}
