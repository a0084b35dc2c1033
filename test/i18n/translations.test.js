import { readdirSync, readFileSync } from 'node:fs'

import { DISH_KINDS } from '../../app/domain/recipe/enums'
import de from '../../app/i18n/de.json'
import en from '../../app/i18n/en.json'
import tr from '../../app/i18n/tr.json'
import { CATALOG_RECIPES } from '../support/testCatalog'

const PLACEHOLDER = /{{\w+}}/g
const PLURAL_SUFFIX = /_(one|other)$/
const KEY_LITERAL = new RegExp(`(?<=')(${Object.keys(en).join('|')})\\.[\\w.-]+(?=')`, 'g')

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  )
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, text.match(PLACEHOLDER)?.sort() ?? []]),
  )
}

test.each(Object.entries({ tr, de }))('%s has the same keys and placeholders as English', (_, messages) => {
  expect(getPlaceholdersByKey(messages)).toEqual(getPlaceholdersByKey(en))
})

test('every translation key in the source has a message', () => {
  const definedKeys = flattenMessages(en).map(([key]) => `${key.replace(PLURAL_SUFFIX, '')}.`)
  const usedKeys = readdirSync('app', { recursive: true })
    .filter(path => path.endsWith('.js'))
    .flatMap(path => readFileSync(`app/${path}`, 'utf8').match(KEY_LITERAL) ?? [])

  expect(usedKeys.filter(usedKey => !definedKeys.some(key => key.startsWith(`${usedKey}.`)))).toEqual([])
})

test('every cuisine of the catalog has a name', () => {
  expect(CATALOG_RECIPES.map(({ cuisine }) => cuisine).filter(cuisine => !en.cuisines[cuisine])).toEqual([])
})

test('every kind of dish has a name', () => {
  expect(Object.keys(en.dishKinds)).toEqual(DISH_KINDS)
})
