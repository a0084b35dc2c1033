import { createPurchases } from '../../app/services/purchases.android'

test.each([
  ['isUnlocked', true],
  ['getPriceText', null],
  ['purchase', 'unlocked'],
  ['restore', true],
])('%s resolves to %s for the paid listing', async (method, expectedResult) => {
  await expect(createPurchases()[method]()).resolves.toBe(expectedResult)
})

test('subscribeToUnlock returns an unsubscribe function', () => {
  expect(createPurchases().subscribeToUnlock(jest.fn())).toEqual(expect.any(Function))
})
