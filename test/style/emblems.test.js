import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json'

import { CHAPTER_EMBLEMS, COLLECTION_EMBLEMS } from '../../app/style/emblems'
import { TEST_SEED } from '../support/testCatalog'

test('the 24 emblems have distinct glyphs that the icon font contains', () => {
  const icons = Object.values({ ...CHAPTER_EMBLEMS, ...COLLECTION_EMBLEMS }).map(emblem => emblem.icon)

  expect(new Set(icons.filter(icon => icon in glyphs)).size).toBe(24)
})

test('each collection emblem belongs to one collection', () => {
  expect(TEST_SEED.collections.map(collection => collection.emblem).sort()).toEqual(
    Object.keys(COLLECTION_EMBLEMS).sort(),
  )
})
