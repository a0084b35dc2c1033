export const SOFT_HYPHEN = '\u00ad'

const LONG_WORD = /[^\s-]{12,}/g
export const MAX_PART_LENGTH = 13
const MIN_PART_LENGTH = 3

// Common members of German compounds in the names of dishes.
const FIRST_PARTS = `auberginen blumenkohl blätterteig champignon frischkäse frühlings frühstücks garnelen hähnchen hühner
  karotten kichererbsen knoblauch kräuter meeres räucher sauerkraut schinken schokoladen schweine sellerie thunfisch
  weizen zitronen zucchini`
const LAST_PARTS = `auflauf bohnen braten brot brötchen butter bällchen creme dressing eintopf fisch fladen fleisch
  frikadellen frühstück füllung garnelen gemüse gericht gulasch hähnchen joghurt kartoffel klöß knödel konfekt kroketten
  kuchen kugeln küchl makronen mousse muffins muscheln nudel pastete pfannkuchen pfanne pilaw plätzchen pudding puffer
  ragout risotto rouladen röllchen salat sauce schnecke schnitte schnitzel soße spieße streifen strudel suppe taschen
  topf torte törtchen vollkorn lebkuchen zwiebel`

const joinAlternatives = words => words.split(/\s+/).join('|')
const COMPOUND_PART = new RegExp(`(${joinAlternatives(FIRST_PARTS)})|${joinAlternatives(LAST_PARTS)}`, 'gi')

// In German and Turkish, a syllable starts at the last consonant before its vowel.
const VOWELS = 'aeiouäöüıâéy'
const SYLLABLE_END = new RegExp(`[${VOWELS}][^${VOWELS}]*?(?=(?:sch|ch|ck|[^${VOWELS}])[${VOWELS}])`, 'gi')

const isInsideWord = (index, word) => index >= MIN_PART_LENGTH && word.length - index >= MIN_PART_LENGTH

function splitCompound(word) {
  const markBreak = index => (isInsideWord(index, word) ? SOFT_HYPHEN : '')
  return word
    .replace(COMPOUND_PART, (part, firstPart, index) =>
      firstPart ? markBreak(index) + part + markBreak(index + part.length) : markBreak(index) + part,
    )
    .split(SOFT_HYPHEN)
    .filter(Boolean)
}

function markSyllables(part) {
  if (part.length <= MAX_PART_LENGTH) return part
  return part.replace(SYLLABLE_END, (end, index) => (isInsideWord(index + end.length, part) ? end + SOFT_HYPHEN : end))
}

/** Inserts soft hyphens into the long words of `text`. Without one, a word wider than its line breaks at any letter. */
export function hyphenateText(text) {
  return text.replace(LONG_WORD, word => splitCompound(word).map(markSyllables).join(SOFT_HYPHEN))
}
