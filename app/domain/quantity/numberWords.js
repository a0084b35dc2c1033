import { mapLanguages } from '../recipe/mapLanguages'
import { NUMBER_VOCABULARIES } from './numberVocabulary'
import { parseNumber } from './parseNumber'
import { buildPhraseSource, getPhraseKey, indexByPhraseKey } from './textScanning'

function compileVocabulary({ numberWords, additions, nonAmounts }) {
  const wordSource = buildPhraseSource(Object.keys(numberWords))
  return {
    wordSource,
    amountWordSource: `(?!${buildPhraseSource(nonAmounts)}(?![a-z]))${wordSource}`,
    additionSource: buildPhraseSource(Object.keys(additions)),
    valuesByKey: indexByPhraseKey(Object.entries({ ...numberWords, ...additions })),
  }
}

/** Per language, the regular expression sources for number words in folded text. They check no word boundary. */
export const NUMBER_WORDS = mapLanguages(language => compileVocabulary(NUMBER_VOCABULARIES[language]))

/** Returns the value of `number`, in digits or words, plus that of the optional `addition`. Other text counts as 0. */
export function parseNumberPhrase({ number, addition }, language) {
  const getWordValue = phrase => NUMBER_WORDS[language].valuesByKey.get(getPhraseKey(phrase)) ?? 0
  return (parseNumber(number, language) ?? getWordValue(number)) + (addition ? getWordValue(addition) : 0)
}
