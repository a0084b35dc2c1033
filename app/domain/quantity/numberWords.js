import { NUMBER_VOCABULARIES } from './numberVocabulary'
import { parseNumber } from './parseNumber'
import { buildPhraseSource, getPhraseKey } from './textScanning'

function compileVocabulary({ numberWords, additions, nonAmounts }) {
  const wordSource = buildPhraseSource(Object.keys(numberWords))
  const entries = Object.entries({ ...numberWords, ...additions })
  return {
    wordSource,
    amountWordSource: `(?!${buildPhraseSource(nonAmounts)}(?![a-z]))${wordSource}`,
    additionSource: buildPhraseSource(Object.keys(additions)),
    valuesByKey: new Map(entries.map(([phrase, value]) => [getPhraseKey(phrase), value])),
  }
}

/** Per language, the regular expression sources for number words in folded text. They check no word boundary. */
export const NUMBER_WORDS = Object.fromEntries(
  Object.entries(NUMBER_VOCABULARIES).map(([language, vocabulary]) => [language, compileVocabulary(vocabulary)]),
)

/** Returns the value of `number`, in digits or words, plus that of the optional `addition`. Other text counts as 0. */
export function parseNumberPhrase({ number, addition }, language) {
  const getWordValue = phrase => NUMBER_WORDS[language].valuesByKey.get(getPhraseKey(phrase)) ?? 0
  return (parseNumber(number, language) ?? getWordValue(number)) + (addition ? getWordValue(addition) : 0)
}
