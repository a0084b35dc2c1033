import { buildPosture } from '../../dev/fakes/posturePresets'
import { advanceTime } from '../support/launchStores'
import {
  getMessageText,
  launchListeningStores,
  launchSampleStores,
  startTimer,
  suspendApp,
} from '../support/sampleStores'
import { suppressWarnings } from '../support/suppressWarnings'

const DENIED_MESSAGE = 'Enable microphone in system settings.'
const UNAVAILABLE_MESSAGE = 'Voice not available offline for this language'
let stores
let recognizer

describe('turning voice on', () => {
  beforeEach(async () => {
    stores = await launchSampleStores()
    recognizer = stores.services.speechRecognizer
  })

  test('asks the system for the microphone at once', async () => {
    await stores.voice.toggleVoice()

    expect(stores.voice).toMatchObject({ isEnabled: true, permission: 'granted' })
  })

  test('reports a refused permission', async () => {
    recognizer.setPermission('denied')

    await stores.voice.requestPermission()

    expect([stores.voice.status, getMessageText(stores)]).toEqual(['denied', DENIED_MESSAGE])
  })

  test('reports a language without an offline model', async () => {
    recognizer.isAvailableOffline = async () => false

    await stores.voice.toggleVoice()

    expect([stores.voice.status, getMessageText(stores)]).toEqual(['off', UNAVAILABLE_MESSAGE])
  })

  test('offers to download a missing offline model', async () => {
    recognizer.isAvailableOffline = async () => false
    recognizer.findModelRemedy = async () => 'download'
    recognizer.downloadModel = jest.fn()
    await stores.voice.toggleVoice()

    await stores.voice.applyModelRemedy()

    expect(recognizer.downloadModel).toHaveBeenCalledWith('en')
  })
})

describe('with voice on in Cook Mode', () => {
  const emitResult = (transcript, isFinal = false) => recognizer.emitEvent({ type: 'result', transcript, isFinal })
  const getAnnouncements = () => stores.services.device.announce.mock.calls.flat()

  beforeEach(async () => {
    stores = await launchListeningStores()
    recognizer = stores.services.speechRecognizer
  })

  test.each([
    ['Cook Mode loses focus', () => stores.voice.setRecipe(null)],
    ['the app enters the background', () => stores.services.device.setForeground(false)],
    ['voice is turned off', () => stores.voice.toggleVoice()],
    ['the Cover Screen hides Cook Mode', () => stores.services.posture.overridePosture(buildPosture('folded'))],
    ['the stores are disposed', () => stores.disposeStores()],
  ])('listening stops when %s', async (_, stopListening) => {
    await stopListening()
    await advanceTime(10_000)

    expect([recognizer.getActiveLanguage(), stores.voice.isListening]).toEqual([null, false])
  })

  test('one utterance acts once, however many results repeat it', async () => {
    for (const transcript of ['next', 'next', 'next step', 'Next step']) {
      emitResult(transcript)
      await advanceTime(1000)
    }
    emitResult('Next step.', true)

    expect(getAnnouncements()).toEqual(['Step 3 of 3'])
  })

  test.each([
    ['next', 'week'],
    ['put the lid', 'back'],
    ['okay next', 'we need plates'],
  ])('%j and, 0.9 s later, %j do nothing', async (firstPart, secondPart) => {
    emitResult(firstPart)
    await advanceTime(900)
    emitResult(`${firstPart} ${secondPart}`)
    await advanceTime(5000)

    expect(getAnnouncements()).toEqual([])
  })

  test('an interim result is discarded when Cook Mode loses focus', async () => {
    emitResult('next')
    stores.voice.setRecipe(null)
    await advanceTime(2000)

    expect(getAnnouncements()).toEqual([])
  })

  test('an interim result at the end of a session does not mask the first command of the next', async () => {
    emitResult('back')
    recognizer.endSession()
    await advanceTime(2000)

    recognizer.emitUtterance('next')

    expect(getAnnouncements()).toEqual(['Step 1 of 3', 'Step 2 of 3'])
  })

  test('listening stops before a chime plays and resumes after it', async () => {
    const statuses = []
    stores.services.chimePlayer.playChime.mockImplementation(() => statuses.push(stores.voice.status))

    startTimer(stores, 1)
    await advanceTime(4000)

    expect([...statuses, stores.voice.status]).toEqual(['waiting', 'listening'])
  })

  test('a chime waits until the recognizer has released the microphone', async () => {
    recognizer.waitUntilStopped = () => new Promise(resolve => setTimeout(resolve, 200))
    const { calls } = stores.services.chimePlayer.playChime.mock
    startTimer(stores, 1)

    await advanceTime(1100)
    const earlyCallCount = calls.length
    await advanceTime(200)

    expect([earlyCallCount, calls.length]).toEqual([0, 1])
  })

  test('listening resumes after an interruption', async () => {
    recognizer.emitEvent({ type: 'error', code: 'transient' })
    recognizer.endSession()
    expect(stores.voice.status).toBe('waiting')

    await advanceTime(500)

    expect(stores.voice.status).toBe('listening')
  })

  test('a recognizer that cannot start is retried with backoff', async () => {
    suppressWarnings()
    jest.spyOn(recognizer, 'startListening').mockRejectedValue(new Error('Recognizer busy'))

    recognizer.endSession()
    await advanceTime(30_000)

    expect(recognizer.startListening).toHaveBeenCalledTimes(6)
  })

  test.each([
    ['permission', DENIED_MESSAGE],
    ['language', UNAVAILABLE_MESSAGE],
  ])('a %s error turns voice off without a retry', async (code, expected) => {
    recognizer.emitEvent({ type: 'error', code })
    await advanceTime(10_000)

    expect([stores.voice.status, recognizer.getActiveLanguage()]).toEqual(['off', null])
    expect(getMessageText(stores)).toBe(expected)
  })

  test('choosing a language without an offline model turns voice off', async () => {
    recognizer.isAvailableOffline = async () => false

    await stores.voice.setVoiceLanguage('tr')

    expect([stores.voice.status, getMessageText(stores)]).toEqual(['off', UNAVAILABLE_MESSAGE])
  })

  test('a permission revoked in the system settings shows on return', async () => {
    recognizer.setPermission('denied')

    await suspendApp(stores, 1000)

    expect([stores.voice.status, recognizer.getActiveLanguage()]).toEqual(['denied', null])
  })
})
