import { joinTips } from './layout/joinLines'
import { joinTableCells } from './layout/joinTableCells'
import { markBareStepNumbers } from './layout/markBareStepNumbers'
import { repairScannedLines } from './layout/repairScannedLines'
import { splitInlineLists } from './layout/splitInlineLists'
import { readLines } from './line/readLines'
import { detectLanguage } from './metadata/detectLanguage'
import { findNoteTitleLine, findPageTitleLine, formatTitle } from './metadata/findTitle'
import { readMetadata } from './metadata/readMetadata'
import { assignRoles } from './structure/assignRoles'
import { buildContent } from './structure/buildContent'
import { findRecipeCard, findStoryLines, isWebPage } from './structure/findRecipeCard'

// The limits bound the parse time. A long web page has about 1,300 lines.
const MAX_LINE_COUNT = 1500
const MAX_INGREDIENT_COUNT = 200

/**
 * Extracts the recipe from any `text` in any of the three languages. Returns
 * { title, baseYield, yieldUnit, totalMinutes, language, ingredients, steps, note, removedLines }.
 * A removed line is { text, position }. `position` is null outside the recipe. Inside it is { list, index }: the line
 * stood before the element `index` of the list 'ingredients' or 'steps'.
 */
export function parseRecipeText(text) {
  const { lines: inputLines, excessTexts } = readLines(text, MAX_LINE_COUNT)
  // On a web page the recipe is one card among menus, stories and comments. All of a note or a scan is the recipe.
  const isPage = isWebPage(inputLines)
  const unwrappedLines = isPage ? joinTips(inputLines) : repairScannedLines(splitInlineLists(inputLines))
  const lines = markBareStepNumbers(joinTableCells(unwrappedLines))
  const cardLines = isPage ? findRecipeCard(lines) : lines
  const titleLine = isPage ? findPageTitleLine(lines, cardLines) : findNoteTitleLine(lines)
  const recipeLines = cardLines.filter(line => line !== titleLine)
  const language = detectLanguage(recipeLines)
  const storyLines = findStoryLines(recipeLines)
  const rolesByLine = assignRoles(recipeLines)
  const { yieldLine, timeLine, ...metadata } = readMetadata(lines, rolesByLine, language)

  function getFinalRole(line, nextLine) {
    const role = rolesByLine.get(line) ?? 'outside'
    if (role !== 'heading' && [titleLine, yieldLine, timeLine].includes(line)) return 'used'
    // A page can repeat its title above each section.
    if (line.text === titleLine?.text && line.kind === 'phrase' && nextLine?.kind === 'stepHeading') return 'removed'
    if (role === 'metadata') return isPage ? 'removed' : 'note'
    return role === 'note' && line.kind !== 'source' && storyLines.has(line) ? 'removed' : role
  }

  const finalRoles = new Map(lines.map((line, index) => [line, getFinalRole(line, lines[index + 1])]))
  const content = buildContent(finalRoles, language, MAX_INGREDIENT_COUNT)
  for (const excessText of excessTexts) content.removedLines.push({ text: excessText, position: null })
  return { title: titleLine && formatTitle(titleLine, yieldLine), ...metadata, language, ...content }
}
