import { requireNativeModule } from 'expo'
import { createLiveActivityService } from '../../app/services/liveActivity.android'
import { buildContent, buildSixTimers, PAUSED_TIMER, RUNNING_TIMER } from './support/liveActivityFixtures'

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }))

function setUpService(activeTags = []) {
  const nativeModule = { createChannel: jest.fn(), show: jest.fn(), cancel: jest.fn(), getActiveTags: () => activeTags }
  requireNativeModule.mockImplementation(name => ({ CountdownNotification: nativeModule })[name])
  return { nativeModule, liveActivity: createLiveActivityService() }
}

beforeEach(() => jest.useFakeTimers({ now: 100_000 }))

afterEach(() => jest.useRealTimers())

test('start posts a countdown that the system removes at endsAt', async () => {
  const { nativeModule, liveActivity } = setUpService()

  await liveActivity.start(buildContent([RUNNING_TIMER]))

  expect(nativeModule.createChannel).toHaveBeenCalledWith('timer-countdown-v1', 'Countdown')
  expect(nativeModule.show).toHaveBeenCalledWith({
    tag: 't1',
    channelId: 'timer-countdown-v1',
    title: 'Risotto · Step 2',
    text: null,
    colorHex: '#e8977a',
    sortKey: '700000',
    url: 'simmerfold://timers',
    endsAt: 700_000,
    timeoutMs: 600_000,
  })
})

test.each([
  [75, 'Paused · 01:15'],
  [3605, 'Paused · 1:00:05'],
  [86_400, 'Paused · 24:00:00'],
])('a timer paused at %d s shows "%s" and no countdown', async (remainingSec, text) => {
  const { nativeModule, liveActivity } = setUpService()

  await liveActivity.update(buildContent([RUNNING_TIMER, { ...PAUSED_TIMER, remainingSec }]))

  expect(nativeModule.show.mock.lastCall[0]).toMatchObject({ text, sortKey: 'paused', endsAt: null, timeoutMs: null })
})

test('pausing one of six timers posts only its notification', async () => {
  const timers = buildSixTimers()
  const [firstTimer, ...otherTimers] = timers
  const { nativeModule, liveActivity } = setUpService(timers.map(timer => timer.id))
  await liveActivity.start(buildContent(timers))
  nativeModule.show.mockClear()
  jest.advanceTimersByTime(1000)

  await liveActivity.update(buildContent([...otherTimers, { ...firstTimer, state: 'paused', endsAt: null }]))

  expect(nativeModule.show.mock.calls).toMatchObject([[{ tag: firstTimer.id, endsAt: null }]])
})

test.each([
  ['update', 'dismissed', []],
  ['start', 'visible', ['t1']],
])('%s posts an unchanged %s notification again', async (method, _state, activeTags) => {
  const { nativeModule, liveActivity } = setUpService(activeTags)
  await liveActivity.start(buildContent([RUNNING_TIMER]))

  await liveActivity[method](buildContent([RUNNING_TIMER]))

  expect(nativeModule.show).toHaveBeenCalledTimes(2)
})

test('update cancels only the notifications of absent timers', async () => {
  const { nativeModule, liveActivity } = setUpService(['t1', 't9'])

  await liveActivity.update(buildContent([RUNNING_TIMER]))

  expect(nativeModule.cancel.mock.calls).toEqual([['t9']])
})

test('an elapsed timer is not posted, because a timeout of 0 never expires', async () => {
  const { nativeModule, liveActivity } = setUpService()

  await liveActivity.update(buildContent([{ ...RUNNING_TIMER, endsAt: 100_000 }]))

  expect(nativeModule.show).not.toHaveBeenCalled()
})

test('end cancels notifications from an earlier process', async () => {
  const { nativeModule, liveActivity } = setUpService(['t1', 't2'])

  await liveActivity.end()

  expect(nativeModule.cancel.mock.calls).toEqual([['t1'], ['t2']])
})
