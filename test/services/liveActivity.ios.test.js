import { createLiveActivity } from 'expo-widgets'
import { createLiveActivityService } from '../../app/services/liveActivity.ios'
import { renderTimerActivity } from '../../app/services/renderTimerActivity'
import { buildContent, buildSixTimers, PAUSED_TIMER, RUNNING_TIMER } from './support/liveActivityFixtures'

jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }))

const CONTENT = buildContent([PAUSED_TIMER, RUNNING_TIMER])
const EXPECTED_PROPS = {
  timers: [
    { ...PAUSED_TIMER, remainingText: '01:15' },
    { ...RUNNING_TIMER, remainingText: null },
  ],
  pausedText: 'Paused',
  doneText: 'Done',
  staleAt: 700_000,
}

function setUpService(instanceCount = 0) {
  const instances = Array.from({ length: instanceCount }, () => ({ update: jest.fn(), end: jest.fn() }))
  const factory = { start: jest.fn(), getInstances: () => instances }
  createLiveActivity.mockReturnValue(factory)
  return { factory, instances, liveActivity: createLiveActivityService() }
}

test.each(['start', 'update'])('%s without an instance starts one that is stale at the nearest end', async method => {
  const { factory, liveActivity } = setUpService()

  await liveActivity[method](CONTENT)

  expect(createLiveActivity).toHaveBeenLastCalledWith('Timers', renderTimerActivity)
  expect(factory.start.mock.calls).toEqual([[EXPECTED_PROPS, 'simmerfold://timers', new Date(700_000)]])
})

test.each(['start', 'update'])('%s adopts an existing instance and ends its duplicates', async method => {
  const { factory, instances, liveActivity } = setUpService(2)

  await liveActivity[method](CONTENT)

  expect(factory.start).not.toHaveBeenCalled()
  expect(instances[0].update).toHaveBeenCalledWith(EXPECTED_PROPS, new Date(700_000))
  expect(instances.map(instance => instance.end.mock.calls)).toEqual([[], [['immediate']]])
})

test('an activity with only paused timers has no stale date', async () => {
  const { instances, liveActivity } = setUpService(1)

  await liveActivity.update(buildContent([PAUSED_TIMER]))

  expect(instances[0].update).toHaveBeenCalledWith(expect.objectContaining({ staleAt: null }), undefined)
})

test('end removes instances from an earlier process immediately', async () => {
  const { instances, liveActivity } = setUpService(2)

  await liveActivity.end()

  expect(instances.map(instance => instance.end.mock.lastCall)).toEqual([['immediate'], ['immediate']])
})

test('start rejects when Live Activities are disabled', async () => {
  const { factory, liveActivity } = setUpService()
  factory.start.mockImplementation(() => {
    throw new Error('Live Activities are not supported')
  })

  await expect(liveActivity.start(CONTENT)).rejects.toThrow('not supported')
})

test('six long labels fit the 4 KB content limit and keep their step', async () => {
  const { factory, liveActivity } = setUpService()

  await liveActivity.start(buildContent(buildSixTimers({ label: `${'🍲'.repeat(500)} · Step 12` })))

  const [props] = factory.start.mock.lastCall
  expect(Buffer.byteLength(JSON.stringify({ name: 'Timers', props: JSON.stringify(props) }))).toBeLessThan(4096)
  expect(props.timers[0].label).toBe(`${'🍲'.repeat(30)}…${'🍲'.repeat(19)} · Step 12`)
})
