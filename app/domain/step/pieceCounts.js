import { foldText } from '../text/foldText'
import { APPROXIMATION, compilePatterns, DIVISION_ENDING, getClause } from './amountContext'
import { mentionsIngredient } from './ingredientMentions'

// "Divide into 2 parts" and "3 pieces" are layers or strands, unless the recipe yields that many.
export const MIN_PART_COUNT = 4

const PATTERNS = compilePatterns(({ stems, words, nouns, nextWord }) => ({
  // "roll into balls (about 24)", "(makes 24)"
  parenthesizedCount: [
    String.raw`(?:(?:${nouns.shapes}|${nouns.parts}|${stems.shapingVerbs})[^(]*\(|\(${words.shapingVerbs} )`,
    String.raw`${APPROXIMATION}#(?: total| in total| in all| insgesamt)?\)`,
  ].join(''),
  pieceNoun: `^(?:${nextWord}{0,3}?| [a-z]+, [a-z]+) (?:(?<shape>${nouns.shapes})|(?<part>${nouns.parts}))`,
  adjacentPieceNoun: `^(?:${DIVISION_ENDING}|(?: ${words.fillers})? (?:${nouns.shapes}|${nouns.parts}))`,
  division: `^${DIVISION_ENDING}`,
  distributiveBefore: `${words.distributives}(?! ${words.distributiveExceptions}| of (?:the )?#).*#`,
  // A verb without an object has that of the clause before it: "roll out each ball and cut into 8 wedges".
  distributiveObject: `${words.distributives}(?! ${words.distributiveExceptions})[^.;]*${words.conjunctions} (?:${words.cuttingVerbs} )?(?:${words.resultPrefixes} )?$`,
  nonPieceAfter: [
    String.raw`^(?!${DIVISION_ENDING})[^ .,;]|^ ?[%x×]\W`,
    `^${nextWord}{0,3} ${words.nonPieces}`,
    `^${nextWord}{0,3} ${words.distributives}(?:$|[.,;]| ${words.conjunctions})`,
    `^${nextWord}{0,4} ${words.repetitions}(?! ${words.distributiveExceptions})`,
  ].join('|'),
  cuttingVerb: stems.cuttingVerbs,
  impliedIngredient: `${stems.preparationVerbs}[^.;]*$|${words.remainders} ${words.resultPrefixes} $`,
  shapingVerb: `${stems.shapingVerbs}|#${DIVISION_ENDING}`,
  mixture: nouns.mixtures,
}))

export function isPieceNoun(word, language) {
  return PATTERNS[language].pieceNoun.test(` ${foldText(word)}`)
}

// "Cut the tomatoes into 8 pieces" and "peel and cut into 8 pieces" mean each tomato.
function cutsIngredient({ textBefore }, clause, context) {
  const { cuttingVerb, mixture, impliedIngredient } = PATTERNS[context.language]
  if (!cuttingVerb.test(clause) || mixture.test(clause)) return false
  return impliedIngredient.test(textBefore) || mentionsIngredient(clause.split('#')[0], context)
}

// "Altı kızaran köfteler" are browned underneath, and "dörde bölün" quarters any one thing except the dough.
function isIdiom({ quantity, textBefore, textAfterNumber, isInWords, isHomonym }, language) {
  const { adjacentPieceNoun, division, mixture } = PATTERNS[language]
  if (isHomonym) return !adjacentPieceNoun.test(textAfterNumber)
  return isInWords && quantity.amount <= MIN_PART_COUNT && division.test(textAfterNumber) && !mixture.test(textBefore)
}

/** Returns whether `amount` counts the pieces of the dish: "roll into 8 balls", not "cut each apple into 8 wedges". */
export function isPieceCount(amount, context) {
  const { language, baseYield } = context
  const { distributiveBefore, distributiveObject, parenthesizedCount, nonPieceAfter, pieceNoun, shapingVerb } =
    PATTERNS[language]
  const count = amount.quantity.amount
  if (count < 2 || !Number.isInteger(count) || distributiveObject.test(amount.textBefore)) return false

  const clause = getClause(amount, language)
  if (distributiveBefore.test(clause) || cutsIngredient(amount, clause, context)) return false
  if (parenthesizedCount.test(clause)) return true
  if (nonPieceAfter.test(amount.textAfterNumber) || isIdiom(amount, language)) return false

  const { shape, part } = pieceNoun.exec(amount.textAfterNumber)?.groups ?? {}
  if (shape) return true
  return Boolean(part || shapingVerb.test(clause)) && (count >= MIN_PART_COUNT || count === baseYield)
}
