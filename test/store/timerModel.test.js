import { setImmediate as flushPromises } from 'node:timers/promises'
import * as fc from 'fast-check'
import { runInAction } from 'mobx'

import { launchStores } from '../support/launchStores'
import { launchSampleStores } from '../support/sampleStores'

const MAX_ACTIVE_COUNT = 6

// The model is an array of { label, state, remainingMs }, written without the app's timer code.
const isActive = timer => timer.state !== 'done'
const hasCapacity = model => model.filter(isActive).length < MAX_ACTIVE_COUNT

function elapseModel(model, { durationMs }) {
  for (const timer of model.filter(({ state }) => state === 'running')) {
    timer.remainingMs = Math.max(0, timer.remainingMs - durationMs)
    if (timer.remainingMs === 0) timer.state = 'done'
  }
}

const MODEL_COMMANDS = {
  startTimer(model, { label, durationSec }) {
    if (hasCapacity(model)) model.push({ label, state: 'running', remainingMs: durationSec * 1000 })
  },
  pauseTimer(model, { timer }) {
    if (timer.state !== 'running') return
    Object.assign(timer, { state: 'paused', remainingMs: Math.ceil(timer.remainingMs / 1000) * 1000 })
  },
  resumeTimer(model, { timer }) {
    if (timer.state === 'paused') timer.state = 'running'
  },
  extendTimer(model, { timer }) {
    if (isActive(timer)) timer.remainingMs += 60_000
    else if (hasCapacity(model)) Object.assign(timer, { state: 'running', remainingMs: 60_000 })
  },
  cancelTimer: (model, { timer }) => model.splice(model.indexOf(timer), 1),
  elapseTime: elapseModel,
  restartApp: elapseModel,
}

/** Resolves to the stores after the command, which are new ones after a restart. */
async function runCommand(stores, { name, label, durationSec, durationMs, timer }) {
  if (name === 'restartApp') {
    await stores.disposeStores()
    jest.advanceTimersByTime(durationMs)
    return launchStores(stores.services)
  }
  if (name === 'elapseTime') jest.advanceTimersByTime(durationMs)
  else if (name === 'startTimer') stores.timers.startTimer({ label, durationSec })
  else stores.timers[name](stores.timers.visibleTimers.find(candidate => candidate.label === timer.label).id)
  await flushPromises()
  return stores
}

function checkInvariants({ timers, services }, model) {
  const nowMs = Date.now()
  const getRemainingMs = timer => (timer.state === 'running' ? timer.endsAt - nowMs : timer.remainingSec * 1000)
  const runningTimers = model.filter(timer => timer.state === 'running')
  const requests = services.notifications.getScheduledRequests()

  expect({
    timers: timers.visibleTimers.map(timer => `${timer.label} ${timer.state} ${getRemainingMs(timer)}`),
    activeColorCount: new Set(timers.visibleTimers.filter(isActive).map(timer => timer.color)).size,
    notifications: requests.map(({ title, endsAt }) => `${title} ${endsAt - nowMs}`).sort(),
  }).toEqual({
    timers: model.map(({ label, state, remainingMs }) => `${label} ${state} ${remainingMs}`),
    activeColorCount: model.filter(isActive).length,
    notifications: runningTimers.map(({ label, remainingMs }) => `${label} ${remainingMs}`).sort(),
  })
}

function defineCommand(weight, names, fields) {
  return { weight, arbitrary: fc.record({ name: fc.constantFrom(...names), ...fields }) }
}

const commandArbitrary = fc.oneof(
  defineCommand(12, ['startTimer'], { durationSec: fc.constantFrom(1, 3, 10, 60, 600) }),
  defineCommand(9, ['pauseTimer', 'resumeTimer', 'extendTimer', 'cancelTimer'], { timerIndex: fc.nat(9) }),
  defineCommand(3, ['elapseTime'], { durationMs: fc.constantFrom(1, 400, 1000, 3500) }),
  defineCommand(1, ['restartApp'], { durationMs: fc.constantFrom(0, 2500, 70_000) }),
)

test('random command sequences keep the limit, distinct colors and one notification per running timer', async () => {
  let stores = await launchSampleStores({ recipes: [] })
  let refusedStartCount = 0

  async function checkSequence(commands) {
    // Removing the timers is much faster than a launch per sequence.
    runInAction(() => stores.timers.visibleTimers.forEach(timer => stores.timers.dismissTimer(timer.id)))
    jest.clearAllMocks()
    const model = []
    for (const [index, fields] of commands.entries()) {
      if ('timerIndex' in fields && model.length === 0) continue
      if (fields.name === 'startTimer' && !hasCapacity(model)) refusedStartCount++
      const command = { ...fields, label: `timer-${index}`, timer: model[fields.timerIndex % model.length] }
      MODEL_COMMANDS[command.name](model, command)
      stores = await runCommand(stores, command)
      checkInvariants(stores, model)
    }
  }

  const sequenceArbitrary = fc.array(commandArbitrary, { minLength: 20, maxLength: 60, size: 'max' })
  await fc.assert(fc.asyncProperty(sequenceArbitrary, checkSequence), { seed: 6, numRuns: 60 })

  expect(refusedStartCount).toBeGreaterThan(100)
})
