const SPACE_AFTER_NUMBER = /(\p{N}) /gu

/** Makes each space after a number in `text` a no-break space, so that the number stays with its unit. */
export function preventBreakAfterNumbers(text) {
  return text.replace(SPACE_AFTER_NUMBER, '$1\u00a0')
}
