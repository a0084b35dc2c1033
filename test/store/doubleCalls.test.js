import { getStepChips } from '../../app/domain/timer/getStepChips'
import { dumpDatabase } from '../support/databaseFaults'
import { advanceTime } from '../support/launchStores'
import { launchPopulatedStores } from '../support/populatedStores'
import { SOUP, USER_STEW } from '../support/recipeBuilders'
import { getMessageText, getShoppingLines } from '../support/sampleStores'

const getTimerId = ({ timers }) => timers.visibleTimers[0].id
const getItemId = ({ shopping }) => shopping.items[0].id
const getSession = ({ sessions }) => sessions.getSession('soup')

async function getUndoCall({ messages }, action) {
  await action
  return [messages.message.onUndo]
}

// Each case returns the action, followed by its arguments.
const IDEMPOTENT_CALLS = {
  pressChip: stores => [stores.timers.pressChip, getStepChips(SOUP, 1)[0]],
  pauseTimer: stores => [stores.timers.pauseTimer, getTimerId(stores)],
  resumeTimer(stores) {
    stores.timers.pauseTimer(getTimerId(stores))
    return [stores.timers.resumeTimer, getTimerId(stores)]
  },
  cancelTimer: stores => [stores.timers.cancelTimer, getTimerId(stores)],
  dismissTimer: stores => [stores.timers.dismissTimer, getTimerId(stores)],
  setRatio: stores => [getSession(stores).setRatio, 2],
  setUnitSystem: stores => [getSession(stores).setUnitSystem, 'imperial'],
  startCooking: stores => [getSession(stores).startCooking],
  finishCooking: stores => [stores.sessions.finishCooking, USER_STEW],
  saveNote: stores => [stores.annotations.saveNote, 'soup', 'Good'],
  editItem: stores => [stores.shopping.editItem, getItemId(stores), { name: 'leek', aisle: 'dairy' }],
  deleteItem: stores => [stores.shopping.deleteItem, getItemId(stores)],
  clearCheckedItems: stores => [stores.shopping.clearCheckedItems],
  removeRecipe: stores => [stores.shopping.removeRecipe, SOUP],
  removeRow: stores => [stores.editor.removeRow, 'ingredientRows', 'stew-1'],
  convertRow({ editor }) {
    editor.updateDraft({ removedLines: [{ id: 'line', text: 'Enjoy.' }] })
    return [editor.convertRow, 'removedLines', 'line', 'step']
  },
  saveDraft: stores => [stores.editor.saveDraft],
  discardDraft: stores => [stores.editor.discardDraft],
  deleteRecipe: stores => [stores.recipes.deleteRecipe, 'stew'],
  setLanguage: stores => [stores.settings.setLanguage, 'tr'],
  requestPermission: stores => [stores.voice.requestPermission],
  requestPermissions: stores => [stores.notifications.requestPermissions],
  'Undo of cancelTimer': stores => getUndoCall(stores, stores.timers.cancelTimer(getTimerId(stores))),
  'Undo of clearCheckedItems': stores => getUndoCall(stores, stores.shopping.clearCheckedItems()),
  'Undo of finishCooking': stores => getUndoCall(stores, stores.sessions.finishCooking(USER_STEW)),
  'Undo of removeRow': stores => getUndoCall(stores, stores.editor.removeRow('ingredientRows', 'stew-1')),
}

const REPEATABLE_CALLS = {
  startTimer: stores => [stores.timers.startTimer, { label: 'Eggs', durationSec: 60 }],
  extendTimer: stores => [stores.timers.extendTimer, getTimerId(stores)],
  moveStep: stores => [getSession(stores).moveStep, SOUP, 1],
  toggleIngredient: stores => [getSession(stores).toggleIngredient, 'soup-1'],
  toggleFavorite: stores => [stores.annotations.toggleFavorite, 'soup'],
  addRecipe: stores => [stores.shopping.addRecipe, SOUP, 1],
  addTypedItem: stores => [stores.shopping.addTypedItem, '1 lemon'],
  toggleItem: stores => [stores.shopping.toggleItem, getItemId(stores)],
  moveItem: stores => [stores.shopping.moveItem, getItemId(stores), 1],
  enterText: stores => [stores.editor.enterText, 'stepRows', 'Stir.\n'],
  moveRow: stores => [stores.editor.moveRow, 'stepRows', USER_STEW.steps[0].id, 1],
}

const callOnce = performCall => performCall()
const callConcurrently = performCall => Promise.all([performCall(), performCall()])

async function callSequentially(performCall) {
  await performCall()
  await advanceTime()
  await performCall()
}

async function getOutcome(prepareCall, runCalls) {
  const stores = await launchPopulatedStores()
  const [performAction, ...parameters] = await prepareCall(stores)
  await runCalls(() => performAction(...parameters))
  await advanceTime()
  return {
    rows: Object.values(dumpDatabase(stores.services.testDatabase))
      .flat()
      .map(({ updatedAt, ...row }) => row),
    messageText: getMessageText(stores),
    shoppingLines: getShoppingLines(stores),
  }
}

test.each(Object.entries(IDEMPOTENT_CALLS))('a double call of %s equals one call', async (_, prepareCall) => {
  expect(await getOutcome(prepareCall, callConcurrently)).toEqual(await getOutcome(prepareCall, callOnce))
})

test.each(Object.entries(REPEATABLE_CALLS))('a double call of %s equals two separate calls', async (_, prepareCall) => {
  expect(await getOutcome(prepareCall, callConcurrently)).toEqual(await getOutcome(prepareCall, callSequentially))
})

test('a double call of Replace lists the amounts once', async () => {
  const prepareCall = stores => [stores.shopping.addRecipe, SOUP, 2, { replacesExisting: true }]

  const { shoppingLines } = await getOutcome(prepareCall, callConcurrently)

  expect(shoppingLines).toEqual(['onion 6', 'carrots 300 g', 'butter 400 g', 'salt'])
})

test.each([
  ['purchase', 'purchaseApp', 'purchases', 'purchase'],
  ['purchase', 'restorePurchase', 'purchases', 'restore'],
  ['transfer', 'saveBackup', 'fileSystem', 'saveFile'],
  ['transfer', 'shareBackup', 'fileSystem', 'shareFile'],
  ['transfer', 'restoreBackup', 'fileSystem', 'pickFile'],
  ['transfer', 'importArchive', 'fileSystem', 'pickFile'],
])('a double call of %s.%s calls %s.%s once', async (storeName, actionName, serviceName, methodName) => {
  const stores = await launchPopulatedStores()
  const serviceMethod = jest.spyOn(stores.services[serviceName], methodName)

  await callConcurrently(stores[storeName][actionName])

  expect(serviceMethod).toHaveBeenCalledTimes(1)
})
