import { detectLanguage } from './detectLanguage'
import { findIngredientBlock } from './findIngredientBlock'
import { findStepBlock } from './findStepBlock'
import { findTitleLine } from './findTitleLine'
import { joinSplitIngredients } from './joinSplitIngredients'
import { readFacts } from './readFacts'
import { readIngredients } from './readIngredients'
import { readSteps } from './readSteps'
import { removeBareStepNumbers } from './removeBareStepNumbers'
import { repairScannedLines } from './repairScannedLines'
import { splitInlineLists } from './splitInlineLists'
import { classifyLines, splitLines } from './splitLines'
import { trimPunctuation } from './splitNameAndNotes'

// Several times the line count of a long web page. Further lines go to `removedLines`, which bounds the parse time.
const MAX_LINE_COUNT = 4000
const LAYOUT_STAGES = [splitInlineLists, repairScannedLines, joinSplitIngredients, removeBareStepNumbers]

// Gives each heading, ingredient and step exactly one classified line.
function readLines(rawLines) {
  return LAYOUT_STAGES.reduce((lines, applyStage) => applyStage(lines), classifyLines(rawLines))
}

/**
 * Extracts the recipe from a pasted page, a note or recognized text, in any of the three languages. Returns
 * { title, baseYield, yieldUnit, totalMinutes, language, ingredients, steps, removedLines } for any string.
 */
export function parseRecipeText(text) {
  const rawLines = splitLines(text)
  const lines = readLines(rawLines.slice(0, MAX_LINE_COUNT))
  const ingredientBlock = findIngredientBlock(lines)
  const stepBlock = findStepBlock(lines, ingredientBlock)
  const ingredientLines = lines.slice(ingredientBlock.start, ingredientBlock.end)
  const stepLines = lines.slice(stepBlock.start, stepBlock.end)
  const recipeLines = [...ingredientLines, ...stepLines]
  const recipeStart = Math.min(...[ingredientBlock, stepBlock].filter(({ end }) => end > 0).map(({ start }) => start))

  const language = detectLanguage(recipeLines)
  const { ingredients, usedLines: usedIngredientLines } = readIngredients(ingredientLines, language)
  const { steps, usedLines: usedStepLines } = readSteps(stepLines)
  const { usedLines: factLines, ...facts } = readFacts(lines, ingredientBlock, language)
  const titleLine = findTitleLine(lines.slice(0, recipeStart), recipeLines)

  const usedLines = new Set([titleLine, ...factLines, ...usedIngredientLines, ...usedStepLines])
  const removedLines = lines
    .filter(line => !usedLines.has(line) && line.kind !== 'stepHeading')
    .map(line => line.text)
    .concat(rawLines.slice(MAX_LINE_COUNT))
  const title = titleLine && trimPunctuation(titleLine.text)
  return { title, ...facts, language, ingredients, steps, removedLines }
}
