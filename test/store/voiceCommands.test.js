import { getStepChips } from '../../app/domain/timer/getStepChips'
import { advanceTime } from '../support/launchStores'
import { SOUP } from '../support/recipeBuilders'
import { getMessageText, launchListeningStores, startSixTimers, startTimer } from '../support/sampleStores'

let stores

beforeEach(async () => (stores = await launchListeningStores()))

const emitUtterance = text => stores.services.speechRecognizer.emitUtterance(text)
const getTimerStates = () => stores.timers.visibleTimers.map(timer => timer.state)

test.each([
  ['en', 'next step', 2],
  ['tr', 'sonraki adım', 2],
  ['de', 'Weiter', 2],
  ['en', 'previous step', 0],
  ['tr', 'önceki adım', 0],
  ['de', 'zurück', 0],
  ['en', 'next week', 1],
  ['tr', 'sonraki hafta', 1],
  ['de', 'und so weiter', 1],
])('in %s, %j moves from step index 1 to %i', async (language, utterance, expected) => {
  await stores.voice.setVoiceLanguage(language)

  emitUtterance(utterance)
  await advanceTime(2000)

  expect(stores.sessions.getSession('soup').getStepIndex(SOUP)).toBe(expected)
})

test('the message shows what was heard and what it did', () => {
  emitUtterance('next step')

  expect(stores.messages.message).toMatchObject({ caption: 'Heard “next step”', text: 'Step 3 of 3' })
})

test.each([
  [['next', 'next'], 'This is the last step.'],
  [['back', 'back'], 'This is the first step.'],
  [['next', 'start timer'], 'No time in this step.'],
  [['start timer'], 'Started: Onion Soup · Fry'],
  [['start timer', 'start timer', 'start timer'], "This step's timer has already been started."],
  [['pause timer'], 'There is no timer for that.'],
  [['start timer', 'resume'], 'There is no timer for that.'],
  [['one more minute'], 'There is no timer for that.'],
  [['stop the alarm'], 'Nothing is ringing.'],
])('%j answers %j', (utterances, expected) => {
  utterances.forEach(emitUtterance)

  expect(getMessageText(stores)).toBe(expected)
})

test.each([
  [[], getStepChips(SOUP, 1)[0]],
  [['pause timer'], { state: 'paused' }],
  [['pause timer', 'resume'], { state: 'running' }],
  [['one more minute'], { remainingSec: 360 }],
])('"start timer" followed by %j leaves one timer with %j', (utterances, expected) => {
  emitUtterance('start timer')
  utterances.forEach(emitUtterance)

  expect(stores.timers.visibleTimers).toMatchObject([expected])
})

test('"start timer" reports the timer limit', () => {
  startSixTimers(stores)

  emitUtterance('start timer')

  expect(getMessageText(stores)).toBe('Six timers are running. Finish one first.')
})

test.each([
  [
    ['soup', 'soup', 'omelet'],
    ['running', 'paused', 'running'],
  ],
  [
    ['omelet', null],
    ['running', 'paused'],
  ],
])('with timers of the recipes %j, "pause" during the soup leaves them %j', (recipeIds, expected) => {
  recipeIds.forEach(recipeId => startTimer(stores, 60, { recipeId }))

  emitUtterance('pause')

  expect(getTimerStates()).toEqual(expected)
})

test.each([
  ['pause', ['done', 'running']],
  ['stop the alarm', ['done', 'running']],
  ['one more minute', ['running', 'running']],
])('%j between chimes acts on the ringing timer first', async (utterance, expected) => {
  startTimer(stores, 1, { recipeId: 'omelet' })
  startTimer(stores, 60, { recipeId: 'soup' })
  await advanceTime(4000)

  emitUtterance(utterance)

  expect(stores.alarm.ringingTimers).toEqual([])
  expect(getTimerStates()).toEqual(expected)
})

test('"stop the alarm" dismisses a done timer that no longer rings', async () => {
  startTimer(stores, 1)
  startTimer(stores, 600)
  await advanceTime(70_000)

  emitUtterance('stop the alarm')

  expect(getTimerStates()).toEqual(['running'])
})

test('"one more minute" after "stop the alarm" restarts the timer that rang', async () => {
  startTimer(stores, 1)
  startTimer(stores, 600, { recipeId: 'soup' })
  await advanceTime(4000)

  emitUtterance('stop the alarm')
  emitUtterance('one more minute')

  expect(stores.timers.runningTimers.map(timer => timer.durationSec)).toEqual([60, 600])
})

test.each([
  ['en', 'stop timer'],
  ['en', 'stop the timer'],
  ['de', 'Timer stoppen'],
  ['de', 'Timer aus'],
  ['tr', 'durdur'],
])('in %s, %j stops the alarm and leaves other timers running', async (language, utterance) => {
  await stores.voice.setVoiceLanguage(language)
  startTimer(stores, 1)
  startTimer(stores, 600)
  await advanceTime(4000)

  emitUtterance(utterance)

  expect([stores.alarm.isRinging, getTimerStates()]).toEqual([false, ['done', 'running']])
})

test.each([
  ['en', 'timer five minutes', 300],
  ['en', 'Set a timer for an hour and a half, please', 5400],
  ['de', 'Timer fünf Minuten', 300],
  ['de', 'Stell den Wecker auf 25 Minuten', 1500],
  ['tr', 'beş dakika sayaç', 300],
  ['tr', 'sayacı 7 dakikaya kur', 420],
])('in %s, %j starts a timer of %i s for the dish', async (language, utterance, durationSec) => {
  await stores.voice.setVoiceLanguage(language)

  emitUtterance(utterance)

  expect(stores.timers.visibleTimers).toMatchObject([{ durationSec, recipeId: 'soup' }])
})

test.each([
  ['next dish', [['omelet']]],
  ['previous dish', [['omelet']]],
  ['switch to the omelet', [['omelet']]],
  ['switch to the news', []],
])('with the soup and the omelet cooking, %j selects %j', (utterance, expected) => {
  const selectRecipe = jest.fn()
  for (const recipeId of ['soup', 'omelet']) stores.sessions.getSession(recipeId).startCooking()
  stores.voice.setRecipe(SOUP, selectRecipe)

  emitUtterance(utterance)

  expect(selectRecipe.mock.calls).toEqual(expected)
})
