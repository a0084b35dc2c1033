export const STEP_LINE_HEIGHT_RATIO = 1.25

const MIN_STEP_FONT_SIZE = 26
const MAX_STEP_FONT_SIZE = 52
const MIN_CHARACTERS_PER_LINE = 20
// EB Garamond's mean advance in em, plus an allowance for ragged lines and duration chips.
const CHARACTER_WIDTH_RATIO = 0.47

/** Returns the largest font size at which `characterCount` characters are expected to fit without scrolling. */
export function getStepFontSize(characterCount, { width, height }) {
  for (let fontSize = MAX_STEP_FONT_SIZE; fontSize > MIN_STEP_FONT_SIZE; fontSize -= 2) {
    const charactersPerLine = width / (fontSize * CHARACTER_WIDTH_RATIO)
    const textHeight = Math.ceil(characterCount / charactersPerLine) * fontSize * STEP_LINE_HEIGHT_RATIO
    if (charactersPerLine >= MIN_CHARACTERS_PER_LINE && textHeight <= height) return fontSize
  }
  return MIN_STEP_FONT_SIZE
}

/** Returns the font sizes to try, from the expected one down to the smallest that reads from a meter away. */
export function listStepFontSizes(characterCount, textArea) {
  const largestSize = getStepFontSize(characterCount, textArea)
  return Array.from({ length: (largestSize - MIN_STEP_FONT_SIZE) / 2 + 1 }, (_, index) => largestSize - 2 * index)
}
