import { createFakePurchases, SLOW_STORE_DELAY_MS } from '../../dev/fakes/createFakePurchases'
import { failWrites } from '../support/databaseFaults'
import { advanceTime, relaunchStores } from '../support/launchStores'
import { launchSampleStores } from '../support/sampleStores'
import { suppressWarnings } from '../support/suppressWarnings'

const launchInState = state => launchSampleStores({ purchases: createFakePurchases(state) })

beforeEach(suppressWarnings)

test.each([
  ['unlocked', true, '$9.99'],
  ['locked', false, '$9.99'],
  ['refusing', false, null],
])('the store state %s launches with isUnlocked %s and the price %s', async (state, isUnlocked, priceText) => {
  const { purchase } = await launchInState(state)

  expect([purchase.isUnlocked, purchase.priceText]).toEqual([isUnlocked, priceText])
})

test.each([
  ['purchaseApp', 'locked', true, null],
  ['purchaseApp', 'refusing', false, 'failed'],
  ['purchaseApp', 'pending', false, 'pending'],
  ['purchaseApp', 'cancelled', false, null],
  ['restorePurchase', 'unlocked', true, null],
  ['restorePurchase', 'locked', false, 'nothingToRestore'],
  ['restorePurchase', 'refusing', false, 'failed'],
])('%s in the store state %s gives isUnlocked %s and the notice %s', async (actionName, state, isUnlocked, notice) => {
  const { purchase, services } = await launchInState('locked')
  services.purchases.setState(state)

  await purchase[actionName]()

  expect([purchase.isUnlocked, purchase.notice, purchase.activeRequest]).toEqual([isUnlocked, notice, null])
})

test('a slow purchase stays the active request until the store answers', async () => {
  const { purchase } = await launchInState('slow')

  purchase.purchaseApp()
  await advanceTime(SLOW_STORE_DELAY_MS - 1)
  expect(purchase.activeRequest).toBe('purchase')
  await advanceTime(1)

  expect(purchase.activeRequest).toBeNull()
})

test('a pending purchase unlocks when it is approved', async () => {
  const { purchase, services } = await launchInState('pending')
  await purchase.purchaseApp()

  services.purchases.emitUnlock()

  expect(purchase.isUnlocked).toBe(true)
})

test('launch does not wait for a store that never answers', async () => {
  const purchases = { ...createFakePurchases(), isUnlocked: () => new Promise(() => {}) }

  expect((await launchSampleStores({ purchases })).purchase.isUnlocked).toBe(false)
})

test('a stored unlock holds without asking the store', async () => {
  const stores = await launchInState('unlocked')
  const queryStore = jest.spyOn(stores.services.purchases, 'isUnlocked').mockResolvedValue(false)

  expect((await relaunchStores(stores)).purchase.isUnlocked).toBe(true)
  expect(queryStore).not.toHaveBeenCalled()
})

test('a purchase unlocks even if it cannot be stored', async () => {
  const { purchase, services } = await launchInState('locked')
  failWrites(services.testDatabase)

  await purchase.purchaseApp()
  await advanceTime()

  expect(purchase.isUnlocked).toBe(true)
})

test('the price is requested again after a failure', async () => {
  const { purchase, services } = await launchInState('refusing')

  services.purchases.setState('locked')
  await advanceTime(5000)

  expect(purchase.priceText).toBe('$9.99')
})

describe('a purchase without a response for 30 seconds', () => {
  let purchase
  let resolvePurchase

  beforeEach(async () => {
    const purchases = {
      ...createFakePurchases('slow'),
      purchase: () => new Promise(resolve => (resolvePurchase = resolve)),
    }
    purchase = (await launchSampleStores({ purchases })).purchase
    purchase.purchaseApp()
    await advanceTime(30_000)
  })

  test('enables the buttons and says why', () => {
    expect([purchase.activeRequest, purchase.notice]).toEqual([null, 'timeout'])
  })

  test('still unlocks when the response arrives', async () => {
    resolvePurchase('unlocked')
    await advanceTime()

    expect(purchase.isUnlocked).toBe(true)
  })

  test('does not end a later request with its response', async () => {
    purchase.restorePurchase()

    resolvePurchase('cancelled')
    await advanceTime()

    expect(purchase.activeRequest).toBe('restore')
  })
})
