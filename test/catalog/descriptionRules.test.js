import { buildLocalizedText, buildRecipe, getProblemLines, getRecipeMessages, SOUP_FILE } from './catalogBuilders'

function getDescriptionProblems(...descriptions) {
  const recipes = ['soup', 'stew'].map((id, index) =>
    buildRecipe({ id, description: buildLocalizedText(descriptions[index]) }),
  )
  return getProblemLines({ [SOUP_FILE]: recipes })
}

test.each([
  [{ description: { ...buildLocalizedText('Short.'), en: `${'a'.repeat(140)}.` } }, 'en: length is 141'],
  [{ description: { ...buildLocalizedText('Short.'), de: 'Kurz' } }, 'de: final period is missing'],
  [{ aliases: { en: ['Soup'] } }, 'an alias repeats the title'],
  [{ goesWithIds: ['bread'] }, '"bread" matches no other valid recipe'],
  [{ goesWithIds: ['soup'] }, '"soup" matches no other valid recipe'],
  [{ kinds: ['soup'] }, 'the first kind must be one of'],
  [{ everydayIn: ['fr'] }, 'everydayIn #1'],
  [{ holdMinutes: undefined }, 'holdMinutes'],
  [{ pan: { shape: 'round' } }, 'pan diameterCm'],
  [{ step: { id: 2 } }, 'steps: contains a duplicate id'],
])('%j is rejected: %s', (fields, expected) => {
  expect(getRecipeMessages(buildRecipe(fields))).toEqual([expect.stringContaining(expected)])
})

test('two recipes cannot share a description', () => {
  expect(getDescriptionProblems('Thick and red.', 'Thick and red.')).toContainEqual(
    expect.stringContaining('en description "thick and red" is also used by soup'),
  )
})

test('two thirds of the descriptions must have their own first three words', () => {
  expect(getDescriptionProblems('A bowl of lentils.', 'A bowl of beef.')).toContainEqual(
    expect.stringContaining('0 en descriptions have a unique opening; expected at least 2'),
  )
})
