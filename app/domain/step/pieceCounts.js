import { foldText } from '../text/foldText'
import { compilePatterns, DIVISION_ENDING, getClause } from './amountContext'
import { mentionsIngredient } from './ingredientMentions'

// "Divide into 2 parts" and "3 pieces" are layers or strands, unless the recipe yields that many.
const MIN_PART_COUNT = 4

const PATTERNS = compilePatterns(({ phrases, words, nouns, nextWord }) => ({
  pieceNoun: `^${nextWord}{0,3}? (?:(?<shape>${nouns.shapes})|(?<part>${nouns.parts})|(?<serving>${nouns.servings}))`,
  distributiveBefore: `${words.distributives}(?! ${words.distributiveExceptions}| of (?:the )?#).*#`,
  // A verb without an object has that of the clause before it: "roll out each ball and cut into 8 wedges".
  distributiveObject: `${words.distributives}(?! ${words.distributiveExceptions})[^.;]*${words.conjunctions} (?:${words.cuttingVerbs} )?(?:${words.resultPrefixes} )?$`,
  nonPieceAfter: [
    String.raw`^(?!${DIVISION_ENDING})[^ .,;]|^ ?[%x×]\W`,
    `^${nextWord}{0,3} ${words.nonPieces}`,
    `^${nextWord}? ${words.distributives}`,
    `^${nextWord}{0,4} ${words.repetitions}(?! ${words.distributiveExceptions})`,
  ].join('|'),
  cuttingVerb: `\\b${phrases.cuttingVerbs}`,
  shapingVerb: `\\b${phrases.shapingVerbs}|#${DIVISION_ENDING}`,
  mixture: nouns.mixtures,
}))

function matchPieceNoun({ textAfterNumber }, language) {
  return PATTERNS[language].pieceNoun.exec(textAfterNumber)?.groups ?? {}
}

export function isPieceNoun(word, language) {
  return PATTERNS[language].pieceNoun.test(` ${foldText(word)}`)
}

/** Returns the folded word for the pieces that `amount` counts, or undefined. */
export function findPieceNoun(amount, language) {
  const { shape, part, serving } = matchPieceNoun(amount, language)
  return shape ?? part ?? serving
}

/** Returns whether `amount` counts the pieces of the dish: "roll into 8 balls", not "cut each apple into 8 wedges". */
export function isPieceCount(amount, context) {
  const { language, baseYield } = context
  const { distributiveBefore, distributiveObject, nonPieceAfter, cuttingVerb, shapingVerb, mixture } =
    PATTERNS[language]
  const count = amount.quantity.amount
  if (count < 2 || !Number.isInteger(count) || distributiveObject.test(amount.textBefore)) return false

  const clause = getClause(amount, language)
  if (distributiveBefore.test(clause) || nonPieceAfter.test(amount.textAfterNumber)) return false
  // "Cut the tomatoes into 8 pieces" means each tomato.
  if (cuttingVerb.test(clause) && !mixture.test(clause) && mentionsIngredient(clause.split('#')[0], context))
    return false

  const { shape, part, serving } = matchPieceNoun(amount, language)
  if (shape) return true
  if (part || shapingVerb.test(clause)) return count >= MIN_PART_COUNT || count === baseYield
  return Boolean(serving) && count === baseYield
}
