import { FURTHER_AMOUNT_SOURCES } from '../import/ingredientLine/quantityPatterns'
import {
  APPROXIMATION,
  compilePatterns,
  FIXED,
  getClause,
  getSizeRole,
  isDistributed,
  isResult,
  isShare,
  statesTotal,
} from './amountContext'

const MAX_COUNT = 100
const LAST_WORD_OF_CLAUSE = /^(?: [a-z]+){0,2} ([a-z]+)(?:$|[,;)])/

const PATTERNS = compilePatterns(({ language, phrases, words, nouns, nextWord }) => ({
  furtherAmountPrefix: `${FURTHER_AMOUNT_SOURCES[language]}$`,
  furtherAmountClause: `(?:^|[,;] )${FURTHER_AMOUNT_SOURCES[language]}$`,
  countPrefix: `(?:^|[,;] |\\(|${FURTHER_AMOUNT_SOURCES[language]}|${words.sourcePrefixes} )${APPROXIMATION}$`,
  countSuffix: `^(?:$|[,;)]| (?!%|${words.nonPieces}))`,
  resultSuffix: `^${nextWord}{0,3} ${nouns.parts} ${phrases.cuttingVerbs}`,
}))

// "3 medium", "or 4 fresh", "from 2 lemons", but not "Type 405", "3,5%" or "cut into 8 pieces".
function classifyCount(amount, language) {
  const { quantity, measure, textBefore, textAfterNumber } = amount
  const { countPrefix, countSuffix, resultSuffix } = PATTERNS[language]
  if (quantity.amount > MAX_COUNT || isResult(amount, language) || resultSuffix.test(textAfterNumber)) return FIXED
  if (measure) return { role: 'total' }

  const isCount = countPrefix.test(textBefore) && countSuffix.test(textAfterNumber)
  return isCount ? { role: 'total', noun: LAST_WORD_OF_CLAUSE.exec(textAfterNumber)?.[1] } : FIXED
}

/** Returns { role, noun?, keepsUnitSystem? } for a result of `findAmounts` in the note of an ingredient. */
export function classifyNoteAmount(amount, { language, isPackage }) {
  const { furtherAmountPrefix, furtherAmountClause } = PATTERNS[language]
  // "plus one yolk" is an amount, but "I use one red and one green" is a remark.
  const isRemark = amount.isInWords && amount.isSingleUnit && !furtherAmountClause.test(amount.textBefore)
  if (amount.isHyphenated || isRemark || isShare(amount, language)) return FIXED
  if (isDistributed(amount, language)) return amount.isCount || isPackage ? FIXED : { role: 'perPiece' }
  if (amount.isCount) return classifyCount(amount, language)

  const isFurtherAmount = furtherAmountPrefix.test(amount.textBefore)
  if (isPackage && !isFurtherAmount && !statesTotal(getClause(amount, language), language)) return FIXED

  // An equivalent is there to give the other unit system, but the amount of another food converts.
  const namesFood = isFurtherAmount && amount.textAfter.startsWith(' ')
  return { role: getSizeRole(amount, language) ?? 'total', keepsUnitSystem: !namesFood }
}
