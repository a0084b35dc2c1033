const ENGLISH_ARTICLE = /(?:^|[\s(])a(n?) $/i
const NUMBER_WITH_VOWEL_SOUND = /^(?:8|1[18](?!\d))/

/** Returns the replacement that makes an English article before `offset` fit `numberText`, or null: "an 8 in pan". */
export function inflectEnglishArticle(text, offset, numberText) {
  const match = ENGLISH_ARTICLE.exec(text.slice(Math.max(0, offset - ' an '.length), offset))
  if (!match) return null
  const end = offset - 1
  return { start: end - match[1].length, end, text: NUMBER_WITH_VOWEL_SOUND.test(numberText) ? 'n' : '' }
}

// Indexed by digit. The last spoken word of a number decides its ending: "on altıya", "otuza", "yüze".
const TURKISH_DATIVES = { ones: ' e ye e e e ya ye e a'.split(' '), tens: 'e a ye a a ye a e e a'.split(' ') }
const TURKISH_DATIVE = /^['’]?y?[ae](?= )/i

/** Returns { length, text }: the length of the Turkish dative at `offset`, and its form after `count`. Null if none. */
export function inflectTurkishDative(text, offset, count) {
  const [writtenEnding] = TURKISH_DATIVE.exec(text.slice(offset)) ?? []
  const ending = TURKISH_DATIVES.ones[count % 10] || TURKISH_DATIVES.tens[(count % 100) / 10]
  return writtenEnding ? { length: writtenEnding.length, text: `'${ending}` } : null
}

// A Turkish ending follows the sound of the spoken unit: "gramlık", "onsluk", "inçlik".
// The columns are size, dative, locative, ablative, accusative, possessive accusative and instrumental.
const TURKISH_ENDING_ROWS = [
  ['g kg qt', "'lık 'a 'da 'dan 'ı 'ını 'la"],
  ['ml l lb cm mm degree', "'lik 'ye 'de 'den 'yi 'sini 'yle"],
  ['oz fl_oz', "'luk 'a 'ta 'tan 'u 'unu 'la"],
  ['in', 'lik e te ten i ini le'],
  ['tsp tbsp cup', 'lık na nda ndan nı nı yla'],
].map(([units, endings]) => ({ units: units.split(' '), endings: endings.split(' ') }))
const TURKISH_ENDING = /^['’]?(\p{L}+)/u
const MAX_ENDING_LENGTH = 12

/** Returns { length, text }: the length of the Turkish ending at `offset`, and its form after `unit`. Null if none. */
export function inflectTurkishEnding(text, offset, unit) {
  const [writtenEnding, letters] = TURKISH_ENDING.exec(text.slice(offset, offset + MAX_ENDING_LENGTH)) ?? []
  const targetRow = TURKISH_ENDING_ROWS.find(({ units }) => units.includes(unit))
  if (!writtenEnding || !targetRow) return null

  const columnIndexes = TURKISH_ENDING_ROWS.map(({ endings }) =>
    endings.findIndex(ending => ending.replace("'", '') === letters),
  )
  return { length: writtenEnding.length, text: targetRow.endings[Math.max(...columnIndexes)] ?? `'${letters}` }
}
