import { splitPhrases, splitSentenceAround, splitUnicodeWords } from '../text/splitText'
import { ACTIVITY_STEMS, IGNORED_PHRASES, LOCATION_PATTERNS } from './activityVocabulary'

// A fixed length keeps the time for all durations of a step linear in the length of its text.
const CONTEXT_LENGTH = 300

// Turkish stems take any suffix except a participle's ("karıştırarak"), and German ones also a prefix such as "an".
const VERB_TEMPLATES = {
  en: stems => `^(?:${stems})(?:.?ing)?$`,
  tr: stems => `^(?:${stems})(?!.*(?:m[iu]s|[ae]r[ae]k|m[ae]d[ae]n|[iu]c[iu]|[dt][iu]g)|m[ae]$)`,
  de: stems => `^(?:ab|an|auf|durch|uber|ver|vor|weiter|mit)?(?:${stems})(?:e?n|e|t)?$`,
}

const verbPatternsByLanguage = new Map()

function getVerbPatterns(language) {
  if (!verbPatternsByLanguage.has(language)) {
    const compilePattern = stems => new RegExp(VERB_TEMPLATES[language](splitPhrases(stems).join('|')))
    const entries = Object.entries(ACTIVITY_STEMS)
      .filter(([, stems]) => stems[language])
      .map(([activity, stems]) => [activity, compilePattern(stems[language])])
    verbPatternsByLanguage.set(language, Object.fromEntries(entries))
  }
  return verbPatternsByLanguage.get(language)
}

function matchActivity(texts, patternsByActivity) {
  const activities = Object.keys(patternsByActivity)
  for (const text of texts) {
    const activity = activities.find(candidate => patternsByActivity[candidate].test(text))
    if (activity) return activity
  }
  return null
}

/** Returns what happens during the `duration` span of a step's `text`, such as 'bake', or null. */
export function findActivity(text, duration, language) {
  const readWords = part => splitUnicodeWords(part).join(' ').replace(IGNORED_PHRASES[language], '').split(' ')
  const [wordsBefore, wordsAfter] = splitSentenceAround(text, duration, CONTEXT_LENGTH).map(readWords)
  // The verb precedes its duration in English, and usually follows it in Turkish and German.
  const nearestWords = [...(language === 'en' ? [] : wordsAfter), ...[...wordsBefore].reverse()]
  const activity = matchActivity(nearestWords, getVerbPatterns(language))
  if (activity !== null && activity !== 'mix') return activity

  // "Stir over low heat" cooks, and "toss and put in the fridge" cools.
  return matchActivity([wordsBefore.join(' '), wordsAfter.join(' ')], LOCATION_PATTERNS) ?? activity
}
