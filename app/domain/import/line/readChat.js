import { findMatches } from '../../text/findMatches'
import { PHRASES } from '../vocabulary/pageVocabulary'
import { classifyLine } from './classifyLine'

const TIMESTAMP = String.raw`\d[\d.:/]{3,9},? [\d.:/]{4,10}(?: [ap]m)?`
// "Jonas, [12.03.2026 18:04]" on a line of its own
const SENDER_LINE = new RegExp(String.raw`^([^,\n]{1,40}), (\[${TIMESTAMP}\]) ?\n`, 'gim')
// "[12/03/26, 18:04] Ayşe: " and "12.03.26, 18:04 - Jonas: "
const TIMED_PREFIX = new RegExp(String.raw`^ ?\[?${TIMESTAMP}(?:\]| -) ([^:\n]{1,40}):\s`, 'gim')
// "Aunt Bev: ", but not the table row "Leeks: 400 g"
const NAME_PREFIX = /^(\p{L}{2,20}(?: \p{L}{2,20})?): (?![\d.,/ ]+\S*$)/gmu
const LABEL_LISTS = [PHRASES.partNames, PHRASES.groupLabels, PHRASES.mailHeaders]

// Without timestamps, a chat starts with the name of a person, and one of its names recurs.
function isUntimedChat(text) {
  const matches = findMatches(text, NAME_PREFIX)
  const { kind, words } = classifyLine({ text: matches[0]?.index === 0 ? matches[0][1] : '' })
  const isPerson = kind === 'phrase' && words.length > 0 && !LABEL_LISTS.some(list => list.matchesPart(words))
  return isPerson && new Set(matches.map(([, name]) => name)).size <= matches.length / 2
}

/**
 * Removes the senders and timestamps from a normalized `chatText`. Returns { text, replies }. The sender of the message
 * with the most numbers gives the recipe, and `replies` is the set of everyone else's messages.
 */
export function readChat(chatText) {
  const text = chatText.trimStart().replace(SENDER_LINE, '$2 $1: ')
  const [introduction, ...parts] = text.split(isUntimedChat(text) ? NAME_PREFIX : TIMED_PREFIX)
  const [senders, messages] = [0, 1].map(parity => parts.filter((part, index) => index % 2 === parity))
  const numberCounts = messages.map(message => message.split(/\d+/).length)
  const author = senders[numberCounts.indexOf(Math.max(...numberCounts))]
  const replies = messages.filter((message, index) => senders[index] !== author).map(message => message.trim())
  return { text: introduction + messages.join(''), replies: new Set(replies) }
}
