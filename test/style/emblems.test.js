import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json'

import { CHAPTER_EMBLEMS, COLLECTION_EMBLEMS } from '../../app/style/emblems'
import { readSeed } from '../support/readSeed'

test('the 24 emblems have distinct glyphs that the icon font contains', () => {
  const icons = Object.values({ ...CHAPTER_EMBLEMS, ...COLLECTION_EMBLEMS }).map(emblem => emblem.icon)

  expect(new Set(icons.filter(icon => icon in glyphs)).size).toBe(24)
})

test('each collection emblem belongs to one collection', () => {
  const emblemNames = readSeed().collections.map(collection => collection.emblem)

  expect(emblemNames.sort()).toEqual(Object.keys(COLLECTION_EMBLEMS).sort())
})
