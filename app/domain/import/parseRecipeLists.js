import { readLines } from './line/readLines'
import { detectLanguage } from './metadata/detectLanguage'
import { buildContent } from './structure/buildContent'
import { findLabels } from './structure/findLabels'

export const isGroupLine = ({ kind, marker, text }) =>
  kind !== 'ingredient' && (marker === 'heading' || text.endsWith(':'))

// The last line has nothing below it to label.
const listRoles = (lines, role, isLabel) =>
  lines.map(line => [line, isLabel(line) && line !== lines.at(-1) ? 'label' : role])

/** Returns { language, ingredients, steps } for lists that are already apart, as in an export. It removes no line. */
export function parseRecipeLists({ ingredientText, stepText }) {
  const [ingredientLines, stepLines] = [ingredientText, stepText].map(text => readLines(text).lines)
  const language = detectLanguage([...ingredientLines, ...stepLines])
  const subheadings = findLabels(stepLines)
  const rolesByLine = new Map([
    ...listRoles(ingredientLines, 'ingredient', isGroupLine),
    ...listRoles(stepLines, 'step', line => subheadings.has(line)),
  ])
  const { ingredients, steps } = buildContent(rolesByLine, language)
  return { language, ingredients, steps }
}
