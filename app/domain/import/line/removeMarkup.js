import { foldText } from '../../text/foldText'
import { isAmountOnly, isUnitOnly } from './lineShapes'

// "[12/03/26, 18:04] Ayşe: " and "12.03.26, 18:04 - Jonas: ", with the sender captured
export const CHAT_PREFIX = /^ ?\[?\d[\d.:/]{3,9},? [\d.:/]{4,10}(?: [ap]m)?(?:\]| -) ([^:\n]{1,40}): /gim
const ORG_SYNTAX = /^(?:#\+\w+:|\*{2,4} \w)/m
const ORG_HEADING = /^\*{1,4}(?= )/gm
const TABLE_RULE = /^(?=.*\|)[ |:+]*-[ |:+-]*$/m

// Each entry is a pattern and its replacement. Every kind of heading becomes a Markdown "#" heading.
const REPLACEMENTS = [
  [/ $/gm, ''],
  [CHAT_PREFIX, ''],
  // "#+title: Soup" in org, and 'title: "Soup"' in front matter
  [/^ ?(?:#\+)?tit(?:le|el) ?[:=] ?(["']?)(.{1,200})\1$/gim, '# $2'],
  // Other org settings, and the mark of a quotation
  [/^#\+.*|^ ?> ?/gm, ''],
  // An underlined heading
  [/^(\p{L}.{0,80}[^.\n])\n(?:={3,}|-{4,})$/gmu, '## $1'],
  // "![Soup](soup.jpg)", "[[file:soup.jpg]]", "[photo:1]" and the footnote mark "[^1]"
  [/!\[[^[\]\n]*\]\([^()\n]*\)|(?:!\[\[|\[\[file:)[^[\]\n]*\]\]|\[(?:photo:|\^)[^[\]\n]*\]:?/gi, ''],
  // "[[target][text]]" and "[[target|text]]"
  [/\[\[(?:[^[\]|\n]*(?:\]\[|\|))?([^[\]|\n]*)\]\]/g, '$1'],
  // "[text](target)" and "[recipe:text]"
  [/\[([^[\]\n]*)\]\([^()\n]*\)|\[recipe:([^[\]\n]*)\]/gi, '$1$2'],
  [/<\/?[a-z][a-z\d]{0,9}(?: [^<>\n]*|\/)?>|<!--[^<>]*-->|`|\\(?=[*_.#()[\]-]|$)/gim, ''],
  // A line or table row in bold
  [/^[ |]{0,4}(?:\*\*|__)([^*_\d\n]{1,60})(?:\*\*|__)(:?)[ |]*$/gm, '###### $1$2'],
  [/\*\*|__/g, ''],
  // "*gently*" and "_gently_", but not the footnote marks of "salt* and pepper*"
  [/(^|[ (])([*_])(?! )([^*_\n]{1,200})(?<! )\2(?![\p{L}\d])/gmu, '$1$3'],
]

// The amount comes first, whatever the order of the columns: "| flour | 200 | g |" gives "200 g flour".
function formatTableRow(row) {
  const cells = row.split(/ ?\| ?/).filter(cell => /[^\s:-]/.test(cell))
  const isQuantityCell = cell => isAmountOnly(foldText(cell)) || isUnitOnly(foldText(cell))
  const start = cells.findIndex(isQuantityCell)
  if (start === -1) return cells.join(' ')

  const quantityCells = cells.splice(start, isUnitOnly(foldText(cells[start + 1] ?? '')) ? 2 : 1)
  return `${quantityCells.join(' ')} ${cells.join(', ')}`
}

// The rows of a table become list items.
function flattenTables(text) {
  const hasRule = TABLE_RULE.test(text)
  const flattenRow = (line, index, lines) => {
    if (!line.trimStart().startsWith('|') && !(hasRule && line.includes('|'))) return line
    const isHeader = TABLE_RULE.test(lines[index + 1] || (lines[index + 2] ?? '')) && !/\d/.test(line)
    return isHeader || TABLE_RULE.test(line) ? '' : line.replace(/\S.*/, row => `- ${formatTableRow(row)}`)
  }
  return text.split('\n').map(flattenRow).join('\n')
}

/** Reduces the Markdown, org and chat markup of a normalized `text` to "#" headings and list markers. */
export function removeMarkup(text) {
  const markdown = ORG_SYNTAX.test(text) ? text.replace(ORG_HEADING, stars => '#'.repeat(stars.length + 1)) : text
  const plainText = REPLACEMENTS.reduce((result, [pattern, value]) => result.replace(pattern, value), markdown)
  return plainText.includes('|') ? flattenTables(plainText) : plainText
}
