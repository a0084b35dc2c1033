// Without a variation selector, a pictograph such as "▪" is a text symbol.
const EMOJI_SOURCE = String.raw`\p{Emoji_Presentation}|\p{Extended_Pictographic}\ufe0f`
const EMOJI = new RegExp(EMOJI_SOURCE, 'u')
const LEADING_EMOJI = new RegExp(String.raw`^(?:${EMOJI_SOURCE}|\u200d)+ ?`, 'u')

export const hasEmoji = text => EMOJI.test(text)

/** Returns `[prefix, rest]`, where `prefix` is the emoji at the start of `text` with its space, or ''. */
export function splitLeadingEmoji(text) {
  const [prefix = ''] = LEADING_EMOJI.exec(text) ?? []
  return [prefix, text.slice(prefix.length)]
}
