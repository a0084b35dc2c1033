import { readLines } from './line/readLines'
import { detectLanguage } from './metadata/detectLanguage'
import { buildContent } from './structure/buildContent'
import { findLabels } from './structure/findLabels'

const isGroupName = ({ kind, marker, text }, index, lines) =>
  kind !== 'ingredient' && (marker === 'heading' || text.endsWith(':')) && index < lines.length - 1

/** Returns { language, ingredients, steps } for lists that are already apart, as in an export. It removes no line. */
export function parseRecipeLists({ ingredientText, stepText }) {
  const [ingredientLines, stepLines] = [ingredientText, stepText].map(text => readLines(text).lines)
  const language = detectLanguage([...ingredientLines, ...stepLines])
  const subheadings = findLabels(stepLines)
  const rolesByLine = new Map([
    ...ingredientLines.map((line, index, lines) => [line, isGroupName(line, index, lines) ? 'label' : 'ingredient']),
    ...stepLines.map(line => [line, subheadings.has(line) && line !== stepLines.at(-1) ? 'label' : 'step']),
  ])
  const { ingredients, steps } = buildContent(rolesByLine, language)
  return { language, ingredients, steps }
}
