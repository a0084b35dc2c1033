import { joinSplitIngredients } from './layout/joinSplitIngredients'
import { removeBareStepNumbers } from './layout/removeBareStepNumbers'
import { repairScannedLines } from './layout/repairScannedLines'
import { splitInlineLists } from './layout/splitInlineLists'
import { classifyLines, splitLines } from './line/splitLines'
import { detectLanguage } from './section/detectLanguage'
import { findIngredientBlock } from './section/findIngredientBlock'
import { findStepBlock } from './section/findStepBlock'
import { findTitleLine } from './section/findTitleLine'
import { readFacts } from './section/readFacts'
import { readIngredients } from './section/readIngredients'
import { readSteps } from './section/readSteps'
import { readTitle } from './section/readTitle'

// More than the line count of a long web page. Further lines go to `removedLines`, which bounds the parse time.
const MAX_LINE_COUNT = 2500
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
  const title = titleLine && readTitle(titleLine, factLines)
  return { title, ...facts, language, ingredients, steps, removedLines }
}
