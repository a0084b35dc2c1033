import { timerEntity } from '../../database/entities/timer'
import { upsertRecord } from '../../domain/records/recordLists'
import { sortByUrgency } from '../../domain/timer/timerDisplay'
import * as timerState from '../../domain/timer/timerState'
import { formatTimerLabel } from '../../i18n/formatters'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { persistTable } from '../core/PersistedValue'

const CLOCK_CHANGE_THRESHOLD_MS = 2000

export class TimerStore {
  openTimerId = null
  #records
  #bootTimeMs
  #dependencies

  constructor({ services, database, i18n, messages }) {
    this.#dependencies = { services, i18n, messages }
    this.#bootTimeMs = this.#getBootTimeMs()
    // A timer that cannot be saved must still ring.
    this.#records = persistTable({ database, messages }, timerEntity, { revertsOnFailure: false })
    makeStoreObservable(this)
  }

  loadState() {
    return this.#records.loadValue()
  }

  /** Running, paused and done timers, oldest first. */
  get visibleTimers() {
    return this.#records.value
      .filter(timer => timer.state !== 'cancelled')
      .sort((first, second) => first.createdAt - second.createdAt)
  }

  get runningTimers() {
    return this.visibleTimers.filter(timer => timer.state === 'running')
  }

  get doneTimers() {
    return this.visibleTimers.filter(timer => timer.state === 'done')
  }

  get timersByUrgency() {
    return sortByUrgency(this.visibleTimers)
  }

  getTimer(timerId) {
    return this.visibleTimers.find(timer => timer.id === timerId) ?? null
  }

  findChipTimer({ stepId, chipKey }) {
    return this.visibleTimers.find(timer => timer.stepId === stepId && timer.chipKey === chipKey) ?? null
  }

  /** A finished chip can start again, as for a second side, once the others have been started. */
  findUnusedChip(chips) {
    const getState = chip => this.findChipTimer(chip)?.state
    return chips.find(chip => !getState(chip)) ?? chips.findLast(chip => getState(chip) === 'done') ?? null
  }

  /** `fields` needs `durationSec`. Returns false at the timer limit. */
  startTimer(fields) {
    const id = this.#dependencies.services.device.createId()
    return this.#upsertTimer(timerState.startTimer({ ...fields, id }, Date.now()))
  }

  pressChip(chip) {
    const timer = this.findChipTimer(chip)
    if (timer && timer.state !== 'done') this.openTimer(timer.id)
    else this.startTimer(chip)
  }

  pauseTimer(timerId) {
    return this.#applyTransition(timerId, timerState.pauseTimer)
  }

  resumeTimer(timerId) {
    return this.#applyTransition(timerId, timerState.resumeTimer)
  }

  extendTimer(timerId) {
    return this.#applyTransition(timerId, timerState.extendTimer)
  }

  dismissTimer(timerId) {
    if (timerId === this.openTimerId) this.closeTimer()
    return this.#applyTransition(timerId, timerState.cancelTimer)
  }

  cancelTimer(timerId) {
    const timer = this.getTimer(timerId)
    if (!this.dismissTimer(timerId)) return
    const onUndo = () => this.#upsertTimer(timerState.advanceTimer(timer, Date.now()))
    const { i18n, messages } = this.#dependencies
    messages.showMessage('timers.cancelled', {
      caption: formatTimerLabel(timer, i18n),
      icon: 'timer-off-outline',
      onUndo,
    })
  }

  openTimer(timerId) {
    this.openTimerId = timerId
  }

  closeTimer() {
    this.openTimerId = null
  }

  /** Completes the timers that are due, after correcting for a change of the system clock. */
  advanceTimers() {
    const clockOffsetMs = this.#consumeClockOffset()
    this.#updateTimers(timer => {
      const shiftedTimer = clockOffsetMs === 0 ? timer : timerState.shiftTimer(timer, clockOffsetMs)
      return timerState.advanceTimer(shiftedTimer, Date.now())
    })
  }

  #getBootTimeMs() {
    return Math.round(Date.now() - this.#dependencies.services.device.getUptimeMs())
  }

  // The boot time, as the system clock gives it, is constant unless that clock is set.
  #consumeClockOffset() {
    const offsetMs = this.#getBootTimeMs() - this.#bootTimeMs
    this.#bootTimeMs += offsetMs
    return Math.abs(offsetMs) > CLOCK_CHANGE_THRESHOLD_MS ? offsetMs : 0
  }

  #updateTimers(updateTimer) {
    const timers = this.#records.value
    const updatedTimers = timers.map(updateTimer)
    if (updatedTimers.some((timer, index) => timer !== timers[index])) this.#records.setValue(updatedTimers)
  }

  #applyTransition(timerId, transitionTimer) {
    this.advanceTimers()
    const timer = this.getTimer(timerId)
    return timer !== null && this.#upsertTimer(transitionTimer(timer, Date.now()))
  }

  // Every user action on a timer calls this method, which enforces the limit, distinct colors and labels, and one timer
  // per chip.
  #upsertTimer(timer) {
    this.advanceTimers()
    const chipTimer = timer.chipKey && this.findChipTimer(timer)
    const otherTimers = this.visibleTimers.filter(other => other.id !== timer.id && other !== chipTimer)
    const color = timerState.isTimerActive(timer) ? timerState.findFreeColor(otherTimers, timer.color) : timer.color
    if (color === null) {
      this.#dependencies.messages.showError('timers.limitReached')
      return false
    }
    const retainedTimers = this.visibleTimers.filter(other => other.id === timer.id || other !== chipTimer)
    const ordinal = timerState.findFreeOrdinal(otherTimers, timer)
    this.#records.setValue(upsertRecord(retainedTimers, { ...timer, color, ordinal }))
    return true
  }
}
