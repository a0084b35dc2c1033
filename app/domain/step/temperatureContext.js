import { buildPhraseSource, getMatchContext } from '../quantity/textScanning'
import { splitPhrases } from '../text/splitText'

export const MIN_OVEN_CELSIUS = 79
export const BOILING_CELSIUS = 100
const MAX_SYRUP_CELSIUS = 155
const SENTENCE_CONTEXT_LENGTH = 120
const SENTENCE_END = /(?<!\b(?:ca|min))[.;!?] /
const CLAUSE_END = /[,()]/

/** `wordStarts` is a comma-separated list in English, German and Turkish. */
function compileWordStarts(wordStarts) {
  return new RegExp(`\\b${buildPhraseSource(splitPhrases(wordStarts))}`)
}

const OVEN = compileWordStarts('oven, preheat, bake, baking, roast, ofen, backen, backofen, vorheiz, umluft, fırın')
const OVEN_DIRECTLY_BEFORE = new RegExp(`${OVEN.source} (?:at|to) $`)
const FRYING = compileWordStarts('oil, fry, öl, fett, frittier, yağ, kızart')
const SUGAR = compileWordStarts('sugar, syrup, caramel, candy, zucker, sirup, karamel, şeker, şurup, şurub, şerbet')
const READING = compileWordStarts(`
  thermometer, internal, inside, core, center, centre, read, register, reach, at least, boil, kern, inner, erreich,
  mindestens, koch, einkoch, termometre, ulaş, en az, kaynat`)
const CORE = compileWordStarts('internal, core temp, thickest, meat thermometer, instant read')
const CORE_AFTER = new RegExp(`^ (?:(?:in|at|on|with) (?:the|its|an?) )?(?:${CORE.source}|inside)`)
// German "bei 200 °C" and the Turkish locative, "200 °C'de", name a setting, not a target.
const SETTING_BEFORE = /\bbei (?:ca\. |etwa )?$/
const SETTING_AFTER = /^['’]?[dt][ae]\b/

function getSentence(text, temperature) {
  const { textBefore, textAfter } = getMatchContext(text, temperature, SENTENCE_CONTEXT_LENGTH)
  return { before: textBefore.split(SENTENCE_END).at(-1), after: textAfter.split(SENTENCE_END)[0] }
}

/** Returns whether `temperature`, whose value is `celsius`, is set on an oven or fryer, not read from a thermometer. */
export function isDialSetting(text, temperature, celsius) {
  if (temperature.isDifference || celsius < MIN_OVEN_CELSIUS || temperature.degrees % 5 !== 0) return false

  const { before, after } = getSentence(text, temperature)
  const isMarkedAsSetting = SETTING_BEFORE.test(before) || SETTING_AFTER.test(after)
  if (celsius <= BOILING_CELSIUS) {
    // A sentence about a roast names both the oven and the core temperature, so only the clause counts.
    const clauseBefore = before.split(CLAUSE_END).at(-1)
    const clause = `${clauseBefore} ${after.split(CLAUSE_END)[0]}`
    return (isMarkedAsSetting || OVEN.test(clause)) && !READING.test(clauseBefore) && !CORE_AFTER.test(after)
  }

  const sentence = `${before} ${after}`
  if (isMarkedAsSetting || OVEN.test(sentence)) return true
  if (celsius <= MAX_SYRUP_CELSIUS) return !SUGAR.test(sentence) && !READING.test(sentence)
  return FRYING.test(sentence) || !SUGAR.test(sentence)
}

/** Returns whether the words around `temperature` say that it is measured inside the food. */
export function isCoreTemperature(text, temperature) {
  const { before, after } = getSentence(text, temperature)
  return CORE_AFTER.test(after) || (CORE.test(before) && !OVEN_DIRECTLY_BEFORE.test(before))
}
