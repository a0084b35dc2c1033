import { isUnitOnly } from './lineShapes'

const ORG_SYNTAX = /^(?:#\+\w+:|\*{2,4} \w)/m
// "|---|:-:|", with the column names above it
const TABLE_HEADER = /^(?:(?=.*\|)[^\d\n]*\n+)?(?=.*\|)[ |:+]*-[ |:+-]*$/gm

// Each entry is a pattern and its replacement. Every kind of heading becomes a Markdown "#" heading.
const REPLACEMENTS = [
  [/ $/gm, ''],
  // "#+title: Soup" in org, and 'title: "Soup"' in front matter
  [/^ ?(?:#\+)?tit(?:le|el) ?[:=] ?(["']?)(.{1,200})\1$/gim, '# $2'],
  // Other org settings, the ":tags:" of an org heading, and the mark of a quotation
  [/^#\+.*| :\S+:$|^ ?> ?/gm, ''],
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

// "| flour | 200 | g | sifted |" gives "- flour 200 g, sifted".
function formatTableRow(row) {
  const cells = row.split(/ ?\| ?/).filter(cell => /[^\s:-]/.test(cell))
  const mainCells = cells.splice(0, cells.some(isUnitOnly) ? 3 : 2)
  return `- ${[mainCells.join(' '), ...cells].join(', ')}`
}

/** Reduces the Markdown and org markup of a normalized `text` to "#" headings and list markers. */
export function removeMarkup(text) {
  const markdown = ORG_SYNTAX.test(text) ? text.replace(/^\*+(?= )/gm, stars => '#'.repeat(stars.length + 1)) : text
  const plainText = REPLACEMENTS.reduce((result, [pattern, value]) => result.replace(pattern, value), markdown)
  // The rows of a table become list items. Only a table with a rule can omit the outer bars.
  const rowsText = plainText.replace(TABLE_HEADER, '')
  return rowsText.replace(rowsText === plainText ? /^ ?\|.*/gm : /^.*\|.*/gm, formatTableRow)
}
