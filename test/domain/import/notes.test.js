import * as fc from 'fast-check'

import { parseRecipeText } from '../../../app/domain/import/parseRecipeText'
import { splitUnicodeWords } from '../../../app/domain/text/splitText'
import { DE_NOTES } from './notes/de'
import { EN_NOTES } from './notes/en'
import { TR_NOTES } from './notes/tr'
import { PROPERTY_OPTIONS } from './parserProperties'

// A chat prefix, a title key or a step number.
const LINE_PREFIX = /^(?:\[.*?\] \w+:|(?:#\+)?title:|\s*\d[.)-](?!\d))/i

const getWords = text => splitUnicodeWords(text).sort().join(' ')

// In a fixture, "=== " starts a note. The first column labels each line: T(itle), I(ngredient), S(tep) or "-".
function readNotes(fixture) {
  const sections = fixture.split(/^=== /m)
  return sections.slice(1).map(section => {
    const [name, ...lines] = section.split('\n')
    const selectLines = label =>
      lines.filter(line => line[0] === label).map(line => getWords(line.slice(2).replace(LINE_PREFIX, '')))
    const expected = { title: selectLines('T').join(), ingredients: selectLines('I'), steps: selectLines('S') }
    return [name, lines.map(line => line.slice(2)).join('\n'), expected]
  })
}

describe.each(Object.entries({ en: EN_NOTES, de: DE_NOTES, tr: TR_NOTES }))('in %s', (language, fixture) => {
  test.each(readNotes(fixture))('%s needs no edit', (name, text, expected) => {
    const { title, ingredients, steps } = parseRecipeText(text)

    expect({
      title: getWords(title ?? ''),
      ingredients: ingredients.map(ingredient => getWords(ingredient.sourceLine)),
      steps: steps.map(step => getWords(step.text).split(' ')),
      // A step can also hold the words of its subheading.
    }).toEqual({ ...expected, steps: expected.steps.map(words => expect.arrayContaining(words.split(' '))) })
  })
})

test('an ingredient or step is somewhere in the result, whatever lines surround it', () => {
  const fixtureLines = [EN_NOTES, DE_NOTES, TR_NOTES].join('').split('\n')
  const plainLines = fixtureLines.filter(line => !/^===|\||#\+|---/.test(line))
  const property = fc.property(fc.array(fc.constantFrom(...plainLines), { maxLength: 40, size: 'max' }), lines => {
    const resultWords = splitUnicodeWords(
      JSON.stringify(parseRecipeText(lines.map(line => line.slice(2)).join('\n'))).replaceAll('\\n', ' '),
    )
    const recipeWords = lines
      .filter(line => /^[IS]/.test(line))
      .flatMap(line => splitUnicodeWords(line.slice(2).replace(LINE_PREFIX, '')))

    expect(recipeWords.filter(word => !resultWords.includes(word))).toEqual([])
  })

  fc.assert(property, PROPERTY_OPTIONS)
})
