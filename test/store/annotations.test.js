import { advanceTime, relaunchStores } from '../support/launchStores'
import { getMessageText, launchSampleStores, restoreBackup, saveBackup } from '../support/sampleStores'

let stores

beforeEach(async () => (stores = await launchSampleStores()))

test.each([4, null])('the rating %s survives a restart', async starCount => {
  stores.annotations.setRating('soup', 2)

  stores.annotations.setRating('soup', starCount)

  expect((await relaunchStores(stores)).annotations.getRating('soup')).toBe(starCount)
})

test('a note on a built-in recipe survives a restart', async () => {
  await stores.annotations.saveNote('soup', ' Less salt\n')

  expect((await relaunchStores(stores)).annotations.getNote('soup')).toBe('Less salt')
})

describe('tags', () => {
  const getTagNames = () => ['soup', 'omelet'].map(stores.tags.getTagNames)

  beforeEach(async () => {
    stores.tags.addTag('soup', 'Winter')
    stores.tags.addTag('soup', 'İftar')
    await stores.tags.addTag('omelet', 'Winter')
  })

  test('survive a restart, in alphabetical order', async () => {
    stores = await relaunchStores(stores)

    expect(getTagNames()).toEqual([['İftar', 'Winter'], ['Winter']])
  })

  test.each(['iftar', ' IFTAR\u00a0', 'I\u0307ftar'])('the spelling %j adds the existing tag', async name => {
    await stores.tags.addTag('omelet', name)

    expect(stores.tags.sortedTags.map(tag => [tag.name, tag.recipeIds.size])).toEqual([
      ['İftar', 2],
      ['Winter', 2],
    ])
  })

  test('a blank name is refused', async () => {
    expect([await stores.tags.addTag('soup', ' '), await stores.tags.renameTag('Winter', '')]).toEqual([false, false])
  })

  test.each([
    ['Cold days', [['Cold days', 'İftar'], ['Cold days']]],
    ['WINTER', [['İftar', 'WINTER'], ['WINTER']]],
    ['İftar', [['İftar'], ['İftar']]],
  ])('renaming Winter to %s changes every recipe', async (newName, expected) => {
    await stores.tags.renameTag('Winter', newName)

    expect(getTagNames()).toEqual(expected)
  })

  test('removeTag leaves the other recipes their tag', async () => {
    await stores.tags.removeTag('soup', 'Winter')

    expect(getTagNames()).toEqual([['İftar'], ['Winter']])
  })

  test('deleteTag removes the tag everywhere and names it', async () => {
    await stores.tags.deleteTag('winter')

    expect([getTagNames(), getMessageText(stores)]).toEqual([[['İftar'], []], 'Tag “Winter” removed.'])
  })

  test('Undo brings a deleted tag back', async () => {
    await stores.tags.deleteTag('Winter')

    await stores.messages.message.onUndo()

    expect(getTagNames()).toEqual([['İftar', 'Winter'], ['Winter']])
  })

  test('an older backup does not revert a rename', async () => {
    const backupBytes = await saveBackup(stores)
    await stores.tags.renameTag('Winter', 'Cold')

    await restoreBackup(stores, backupBytes)

    expect(stores.tags.getTagNames('omelet')).toEqual(['Cold'])
  })

  test('a restore unites the tags of two devices', async () => {
    const target = await launchSampleStores()
    await target.tags.addTag('omelet', 'Quick')

    await restoreBackup(target, await saveBackup(stores))

    expect(target.tags.getTagNames('omelet')).toEqual(['Quick', 'Winter'])
  })
})

describe('cooked dates', () => {
  test.each([0, 23])('cooking twice in the hour %i records the local date once', async hour => {
    jest.setSystemTime(new Date(2027, 2, 5, hour, 30))

    stores.history.setCooked('soup', true)
    stores.history.setCooked('soup', true)

    expect((await relaunchStores(stores)).history.getCookedDates('soup')).toEqual(['2027-03-05'])
  })

  test('recipes and dates are ordered latest first', async () => {
    stores.history.setCooked('soup', true, '2027-01-09')
    await advanceTime(1000)
    stores.history.setCooked('omelet', true, '2027-01-09')
    stores.history.setCooked('soup', true, '2026-12-24')

    expect([...stores.history.datesByRecipeId]).toEqual([
      ['omelet', ['2027-01-09']],
      ['soup', ['2027-01-09', '2026-12-24']],
    ])
  })

  test('removing a date names it and can be undone', async () => {
    stores.history.setCooked('soup', true, '2027-01-09')
    await stores.history.removeCookedDate('soup', '2027-01-09')
    expect(stores.history.getCookedDates('soup')).toEqual([])
    expect(getMessageText(stores)).toContain('9 January')

    await stores.messages.message.onUndo()

    expect(stores.history.getCookedDates('soup')).toEqual(['2027-01-09'])
  })
})
