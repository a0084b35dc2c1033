import { splitPhrases, splitUnicodeWords } from '../text/splitText'
import { ACTIVITY_STEMS } from './activityVocabulary'

const SENTENCE_END = /[.!?;]\s+(?=\p{Lu})|;/u

// English stems take an inflection, Turkish ones any suffix, and German ones also a prefix such as "an" or "auf".
const WORD_TEMPLATES = {
  en: stems => `^(?:${stems})(?:s|.?ing)?$`,
  tr: stems => `^(?:${stems})(?!.*m[iu]s$)`,
  de: stems => `^(?:ab|an|auf|aus|durch|ein|uber|ver|vor|weiter|mit)?(?:${stems})(?:e?n|e|t)?$`,
}

const patternsByLanguage = new Map()

function getPatterns(language) {
  if (!patternsByLanguage.has(language)) {
    const patterns = Object.entries(ACTIVITY_STEMS).map(([activity, stems]) => ({
      activity,
      pattern: new RegExp(WORD_TEMPLATES[language](splitPhrases(stems[language]).join('|'))),
    }))
    patternsByLanguage.set(language, patterns)
  }
  return patternsByLanguage.get(language)
}

/** Returns what happens during the `duration` span of a step's `text`, such as 'bake', or null. */
export function findActivity(text, duration, language) {
  const wordsBefore = splitUnicodeWords(text.slice(0, duration.start).split(SENTENCE_END).at(-1)).reverse()
  const wordsAfter = splitUnicodeWords(text.slice(duration.end).split(SENTENCE_END)[0])
  // The verb precedes its duration in English, and follows it in Turkish and German.
  const words = language === 'en' ? [...wordsBefore, ...wordsAfter] : [...wordsAfter, ...wordsBefore]
  for (const word of words) {
    const match = getPatterns(language).find(({ pattern }) => pattern.test(word))
    if (match) return match.activity
  }
  return null
}
