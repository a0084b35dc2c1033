import { advanceTime, launchStores } from '../support/launchStores'
import { SOUP, USER_STEW } from '../support/recipeBuilders'
import { createSampleServices, getMessageText, launchSampleStores, startTimer } from '../support/sampleStores'
import { suppressWarnings } from '../support/suppressWarnings'

const OPTIONAL_METHODS = Object.entries({
  chimePlayer: ['playChime', 'stopChime'],
  device: ['getLocale', 'subscribeToForeground', 'subscribeToScreenReader', 'announce'],
  haptics: ['playAlarm', 'playTick'],
  liveActivity: ['start', 'update', 'end'],
  notifications: [
    'getPermissions',
    'requestNotificationPermission',
    'requestExactAlarmPermission',
    'configureNotifications',
    'scheduleNotification',
    'cancelNotification',
    'dismissNotification',
    'getScheduledIds',
    'subscribeToResponses',
  ],
  posture: ['subscribeToPosture'],
  purchases: ['isUnlocked', 'getPriceText', 'subscribeToUnlock'],
  speechRecognizer: [
    'getPermission',
    'requestPermission',
    'isAvailableOffline',
    'startListening',
    'stopListening',
    'subscribeToEvents',
  ],
}).flatMap(([serviceName, methodNames]) => methodNames.map(methodName => `${serviceName}.${methodName}`))

// The service method, the store action that calls it, and what the user is shown.
const REPORTED_METHODS = [
  ['device.shareText', 'shopping.shareList', "Sharing isn't available right now."],
  ['device.openSystemSettings', 'device.openSystemSettings', "The system settings couldn't be opened."],
  ['device.readClipboardText', 'importer.pasteClipboard', 'emptyClipboard'],
  ['fileSystem.saveFile', 'transfer.saveBackup', 'unknown'],
  ['fileSystem.shareFile', 'transfer.shareBackup', 'unknown'],
  ['fileSystem.pickFile', 'transfer.restoreBackup', 'unknown'],
  ['fileSystem.pickFile', 'transfer.importArchive', 'unknown'],
  ['photos.getCameraPermission', 'importer.refreshCameraPermission', 'denied'],
  ['photos.requestCameraPermission', 'importer.requestCameraPermission', 'denied'],
  ['photos.pickPhotos', 'importer.pickPhotos', 'pickerFailed'],
  ['purchases.purchase', 'purchase.purchaseApp', 'failed'],
  ['purchases.restore', 'purchase.restorePurchase', 'failed'],
  ['textRecognizer.recognizeText', 'importer.recognizePhotos', 'recognizerFailed'],
]

function throwError() {
  throw new Error('Service unavailable')
}

async function launchWithFailure(methodPath, failCall) {
  const [serviceName, methodName] = methodPath.split('.')
  const services = createSampleServices({ photos: {}, textRecognizer: {} })
  services.purchases.setState('locked')
  Object.assign(services.notifications.permissions, { notifications: 'undetermined', exactAlarms: 'denied' })
  services[serviceName][methodName] = jest.fn(failCall)
  return { stores: await launchStores(services), failingMethod: services[serviceName][methodName] }
}

/** Uses every optional service, and resolves to the labels of the timers that rang. */
async function callOptionalServices(stores) {
  const { purchase, voice, device, notifications, timers, alarm } = stores
  await purchase.purchaseApp()
  await voice.toggleVoice()
  await voice.requestPermission()
  voice.setRecipe(SOUP)
  device.playTick()
  const timerIds = [2, 60].map(durationSec => startTimer(stores, durationSec))
  await notifications.requestPermissions()
  await advanceTime(2000)
  const ringingLabels = alarm.ringingTimers.map(timer => timer.label)
  timerIds.forEach(timers.dismissTimer)
  await advanceTime()
  return ringingLabels
}

beforeEach(suppressWarnings)

describe.each([
  ['throws', throwError],
  ['rejects', async () => throwError()],
])('a service method that %s', (_, failCall) => {
  test.each(OPTIONAL_METHODS)('%s does not prevent buying the app and timing a dish', async methodPath => {
    const { stores, failingMethod } = await launchWithFailure(methodPath, failCall)

    expect(await callOptionalServices(stores)).toEqual(['2 s'])
    expect(stores.purchase.isUnlocked).toBe(true)
    expect(failingMethod).toHaveBeenCalled()
    await stores.disposeStores()
  })

  test.each(REPORTED_METHODS)('%s makes %s show %j', async (methodPath, actionPath, expected) => {
    const { stores } = await launchWithFailure(methodPath, failCall)
    const { importer, transfer, purchase } = stores
    const [storeName, actionName] = actionPath.split('.')
    await importer.takePhoto({ takePhoto: async () => 'page.jpg' })

    await stores[storeName][actionName]()

    const codes = [importer.errorCode, importer.cameraPermission, transfer.outcome?.error.code, purchase.notice]
    expect([getMessageText(stores), ...codes].filter(Boolean)).toEqual([expected])
  })

  test('takePhoto reports that the camera failed', async () => {
    const { importer } = await launchSampleStores()

    await importer.takePhoto({ takePhoto: failCall })

    expect(importer.errorCode).toBe('cameraFailed')
  })

  test.each(['restoreBackup', 'importArchive'])(
    'readBytes and close of a picked file make %s fail',
    async actionName => {
      const { transfer, services } = await launchSampleStores()
      services.fileSystem.pickFile.mockResolvedValue({ name: 'file', size: 10, readBytes: failCall, close: failCall })

      await transfer[actionName]()

      expect(transfer).toMatchObject({ activeTask: null, outcome: { error: { code: 'unknown' } } })
    },
  )
})

test('an error in isInForeground does not prevent timing a dish', async () => {
  const { stores } = await launchWithFailure('device.isInForeground', throwError)

  expect(await callOptionalServices(stores)).toEqual(['2 s'])
})

test('an error in createId reaches the caller before any state changes', async () => {
  const { shopping, services } = await launchSampleStores()
  jest.spyOn(services.device, 'createId').mockReturnValueOnce('first').mockImplementation(throwError)

  await expect(shopping.addRecipe(USER_STEW, 1)).rejects.toThrow('Service unavailable')
  expect(shopping.items).toEqual([])
})
