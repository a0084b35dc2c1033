const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g
// Control characters, soft hyphens, zero-width marks and icon font glyphs.
const INVISIBLE = /[\0-\x08\x0e-\x1f\u00ad\u200b\u200c\u200e\u200f\u2060-\u2064\u2800\ufe0e\ufeff\ufffc\ue000-\uf8ff]/g
// After a pictograph, a joiner or variation selector is part of the emoji: "👩‍🍳".
const STRAY_JOINERS = /(?<![\u2190-\u2bff\udc00-\udfff\ufe0f])(?:\u200d|\ufe0f)+/g
const IRREGULAR_SPACE = /[^\S\n]{2,}|[^\S\n ]/g
const GLYPH = String.raw`[•‣⁃·∙»«\u2190-\u21ff\u25a0-\u27bf\u2b00-\u2bff]|[\ud83c-\ud83e][\udc00-\udfff]|\u200d|\ufe0f`
const BULLETS = new RegExp(String.raw`^(?:(?:${GLYPH}|[-=]>|[-–—]|[*+](?= |[^*]+$)|o(?= [\dA-Z])|\[[ xX]?\]) ?){1,16}`)

/** Gives every way to type the same text one form: composed accents, "\n" line breaks and single plain spaces. */
export function normalizeText(text) {
  return text
    .replace(LINE_BREAK, '\n')
    .replace(INVISIBLE, '')
    .replace(STRAY_JOINERS, '')
    .replace(IRREGULAR_SPACE, ' ')
    .normalize('NFC')
}

/** Normalizes `text` into one trimmed line. */
export const normalizeLine = text => normalizeText(text).replace(/\s+/g, ' ').trim()

/** Removes the list bullets, checkboxes and emoji at the start of a normalized `line`. */
export const removeBullets = line => line.replace(BULLETS, '')
