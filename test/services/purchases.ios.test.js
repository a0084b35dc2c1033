import { requireNativeModule } from 'expo'
import { createPurchases } from '../../app/services/purchases.ios'
import { createNativeEmitter } from './support/createNativeEmitter'

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }))

const TRANSACTION = { id: '42', productId: 'app.simmerfold.unlock', isVerified: true, isRevoked: false }
const INVALID_OVERRIDES = [{ isVerified: false }, { isRevoked: true }, { productId: 'other' }]
let storeKit
let purchases

beforeEach(() => {
  storeKit = {
    ...createNativeEmitter(),
    getCurrentEntitlements: jest.fn(async () => []),
    getDisplayPrice: jest.fn(async () => '9,99 €'),
    purchase: jest.fn(),
    finishTransaction: jest.fn(),
    syncTransactions: jest.fn(),
  }
  requireNativeModule.mockImplementation(name => ({ StoreKitBridge: storeKit })[name])
  purchases = createPurchases()
})

test('a verified entitlement unlocks without a sign-in prompt', async () => {
  storeKit.getCurrentEntitlements.mockResolvedValue([TRANSACTION])

  expect([await purchases.isUnlocked(), await purchases.restore()]).toEqual([true, true])
  expect(storeKit.syncTransactions).not.toHaveBeenCalled()
})

test.each(INVALID_OVERRIDES)('an entitlement with %j does not unlock', async overrides => {
  storeKit.getCurrentEntitlements.mockResolvedValue([{ ...TRANSACTION, ...overrides }])

  expect(await purchases.isUnlocked()).toBe(false)
})

test("getPriceText returns the store's own text", async () => {
  expect(await purchases.getPriceText()).toBe('9,99 €')
  expect(storeKit.getDisplayPrice).toHaveBeenCalledWith('app.simmerfold.unlock')
})

test('a verified purchase is finished and unlocks', async () => {
  storeKit.purchase.mockResolvedValue({ status: 'success', transaction: TRANSACTION })

  expect(await purchases.purchase()).toBe('unlocked')
  expect(storeKit.purchase).toHaveBeenCalledWith('app.simmerfold.unlock')
  expect(storeKit.finishTransaction).toHaveBeenCalledWith('42')
})

test.each(['cancelled', 'pending'])('a %s purchase resolves to its status', async status => {
  storeKit.purchase.mockResolvedValue({ status })

  expect(await purchases.purchase()).toBe(status)
})

test.each([
  { status: 'productNotFound' },
  { status: 'unknown' },
  { status: 'success', transaction: { ...TRANSACTION, isVerified: false } },
])('status $status without a verified transaction rejects', async result => {
  storeKit.purchase.mockResolvedValue(result)

  await expect(purchases.purchase()).rejects.toThrow(`status "${result.status}"`)
  expect(storeKit.finishTransaction).not.toHaveBeenCalled()
})

test.each([
  [[TRANSACTION], true],
  [[], false],
])('restore reads the entitlements after synchronizing (%#)', async (entitlements, expectedResult) => {
  storeKit.syncTransactions.mockImplementation(() => storeKit.getCurrentEntitlements.mockResolvedValue(entitlements))

  expect(await purchases.restore()).toBe(expectedResult)
})

test('restore rejects when the store is unreachable', async () => {
  storeKit.syncTransactions.mockRejectedValue(new Error('networkError'))

  await expect(purchases.restore()).rejects.toThrow('networkError')
})

test.each([
  [{}, 1, 1],
  [{ isRevoked: true }, 0, 1],
  [{ isVerified: false }, 0, 0],
])('a transaction update with %j unlocks %d times and is finished %d times', (overrides, unlockCount, finishCount) => {
  const listener = jest.fn()
  purchases.subscribeToUnlock(listener)

  storeKit.emit('transactionUpdate', { ...TRANSACTION, ...overrides })

  expect(listener).toHaveBeenCalledTimes(unlockCount)
  expect(storeKit.finishTransaction).toHaveBeenCalledTimes(finishCount)
})

test('a transaction update is finished without a subscriber', () => {
  const listener = jest.fn()
  const unsubscribe = purchases.subscribeToUnlock(listener)

  unsubscribe()
  storeKit.emit('transactionUpdate', TRANSACTION)

  expect(listener).not.toHaveBeenCalled()
  expect(storeKit.finishTransaction).toHaveBeenCalledWith('42')
})
