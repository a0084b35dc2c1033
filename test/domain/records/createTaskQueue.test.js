import { createTaskQueue } from '../../../app/domain/records/createTaskQueue'

test('a queued task starts after the previous one has settled', async () => {
  const enqueueTask = createTaskQueue()
  const events = []

  enqueueTask(() => new Promise(setImmediate).then(() => events.push('first')))
  await enqueueTask(() => events.push('second'))

  expect(events).toEqual(['first', 'second'])
})

test('a rejected task does not block the queue', async () => {
  const enqueueTask = createTaskQueue()

  const results = await Promise.allSettled([enqueueTask(() => Promise.reject('cause')), enqueueTask(() => 2)])

  expect(results).toMatchObject([{ reason: 'cause' }, { value: 2 }])
})
