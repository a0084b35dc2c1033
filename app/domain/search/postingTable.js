// A posting `{ key, indexes }` holds the search key of one word or food and the indexes of the summaries that have it.
// The table joins all keys into one text, because one native search is much faster than an interpreted call per key.

const KEY_TERMINATOR = '\n'

export function createPostingTable(postings) {
  const postingsByEndOffset = new Map()
  let keyText = ''
  for (const posting of postings) {
    postingsByEndOffset.set(keyText.length + posting.key.length, posting)
    keyText += posting.key + KEY_TERMINATOR
  }
  return { keyText, postingsByEndOffset }
}

/** Returns the postings whose key contains `substring`, which is a non-empty part of a word. */
export function findPostings({ keyText, postingsByEndOffset }, substring) {
  const postings = []
  let offset = keyText.indexOf(substring)
  while (offset !== -1) {
    const endOffset = keyText.indexOf(KEY_TERMINATOR, offset)
    postings.push(postingsByEndOffset.get(endOffset))
    offset = keyText.indexOf(substring, endOffset)
  }
  return postings
}
