import { diffRecords, moveElement, splitIntoBatches, upsertRecord } from '../../../app/domain/records/recordLists'

test.each([
  [0, 2, 'bca'],
  [2, 1, 'acb'],
  [0, -1, 'abc'],
  [2, 3, 'abc'],
  [-1, 0, 'abc'],
])('moveElement from index %i to %i gives %s', (fromIndex, toIndex, expected) => {
  expect(moveElement([...'abc'], fromIndex, toIndex)).toEqual([...expected])
})

test.each([
  [[], []],
  [[1, 2], [[1, 2]]],
  [
    [1, 2, 3],
    [[1, 2], [3]],
  ],
])('splitIntoBatches splits %j into %j', (elements, expected) => {
  expect(splitIntoBatches(elements, 2)).toEqual(expected)
})

test('upsertRecord replaces a record at its index', () => {
  expect(upsertRecord([{ id: 1 }, { id: 2 }], { id: 1, text: 'new' })).toEqual([{ id: 1, text: 'new' }, { id: 2 }])
})

test('upsertRecord appends a record with a new key', () => {
  expect(upsertRecord([{ name: 'a' }], { name: 'b' }, 'name')).toEqual([{ name: 'a' }, { name: 'b' }])
})

describe('diffRecords', () => {
  const [FIRST, SECOND, THIRD] = [{ id: 1 }, { id: 2 }, { id: 3 }]

  test.each([
    ['reordered', [SECOND, FIRST], [], []],
    ['inserted', [THIRD, FIRST, SECOND], [THIRD], []],
    ['removed', [SECOND], [], [1]],
    ['replaced', [FIRST, { id: 2, text: 'new' }], [{ id: 2, text: 'new' }], []],
    ['replaced and shifted', [{ id: 2, text: 'new' }], [{ id: 2, text: 'new' }], [1]],
  ])('compares %s records', (_, records, changedRecords, removedKeys) => {
    expect(diffRecords(records, [FIRST, SECOND], 'id')).toEqual({ changedRecords, removedKeys })
  })
})
