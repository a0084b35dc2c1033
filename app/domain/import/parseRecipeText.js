import { joinTips } from './layout/joinLines'
import { joinTableCells } from './layout/joinTableCells'
import { markBareStepNumbers } from './layout/markBareStepNumbers'
import { repairScannedLines } from './layout/repairScannedLines'
import { splitInlineLists } from './layout/splitInlineLists'
import { readLines } from './line/readLines'
import { detectLanguage } from './metadata/detectLanguage'
import { findNoteTitleLine } from './metadata/findNoteTitleLine'
import { findPageTitleLine } from './metadata/findPageTitleLine'
import { readMetadata } from './metadata/readMetadata'
import { splitSharedTitle } from './metadata/splitSharedTitle'
import { formatTitle } from './metadata/titleText'
import { assignRoles } from './structure/assignRoles'
import { buildContent } from './structure/buildContent'
import { findRecipeCard, isWebPage } from './structure/findRecipeCard'

// The limits bound the parse time. A long web page has about 1,300 lines.
const MAX_LINE_COUNT = 1500
const MAX_INGREDIENT_COUNT = 200
const PROSE_KINDS = ['instruction', 'sentence', 'tip']

// In a note or a scan the recipe is everything below the title, and any prose above it.
function findRecipeLines(lines, titleLine) {
  const titleIndex = lines.indexOf(titleLine)
  return lines.filter((line, index) => index > titleIndex || (index < titleIndex && PROSE_KINDS.includes(line.kind)))
}

/**
 * Extracts the recipe from any `text` in any of the three languages. Returns
 * { title, baseYield, yieldUnit, totalMinutes, language, ingredients, steps, note, removedLines }.
 * A removed line is { text, position }. `position` is null outside the recipe. Inside it is { list, index }: the line
 * stood before the element `index` of the list 'ingredients' or 'steps'.
 */
export function parseRecipeText(text) {
  const { sharedTitle, body } = splitSharedTitle(text)
  const { lines: inputLines, excessTexts } = readLines(body, MAX_LINE_COUNT)
  // On a web page the recipe is one card among menus, stories and comments.
  const isPage = isWebPage(inputLines)
  const joinedLines = markBareStepNumbers(joinTableCells(inputLines))
  const lines = isPage ? joinTips(joinedLines) : splitInlineLists(repairScannedLines(joinedLines))
  const cardLines = isPage && findRecipeCard(lines)
  const findTitleLine = isPage ? findPageTitleLine : findNoteTitleLine
  const titleLine = sharedTitle ? null : findTitleLine(lines, cardLines)
  const recipeLines = cardLines || findRecipeLines(lines, titleLine)
  const language = detectLanguage(recipeLines)
  const rolesByLine = assignRoles(recipeLines)
  const { fieldLines, ...metadata } = readMetadata(lines, rolesByLine, language)
  const title = sharedTitle || (titleLine && formatTitle(titleLine, metadata.baseYield))

  function getFinalRole(line, index) {
    const role = rolesByLine.get(line) ?? 'outside'
    if (line === titleLine) return line.text.startsWith(title) ? 'used' : 'outside'
    // A page can repeat its title above the method.
    if (role === 'ingredient' && line.text === title && lines[index + 1]?.kind === 'stepHeading') return 'removed'
    if (role !== 'metadata') return role
    return fieldLines.includes(line) ? 'used' : isPage ? 'removed' : 'note'
  }

  const finalRoles = new Map(lines.map((line, index) => [line, getFinalRole(line, index)]))
  const content = buildContent(finalRoles, language, MAX_INGREDIENT_COUNT)
  for (const excessText of excessTexts) content.removedLines.push({ text: excessText, position: null })
  return { title, ...metadata, language, ...content }
}
