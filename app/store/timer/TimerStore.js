import { timerEntity } from '../../database/entities/timer'
import { upsertRecord } from '../../domain/records/recordLists'
import { sortByUrgency } from '../../domain/timer/timerDisplay'
import * as timerState from '../../domain/timer/timerState'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { persistTable } from '../core/PersistedValue'

export class TimerStore {
  openTimerId = null
  #records
  #dependencies

  constructor({ services, database, messages }) {
    this.#dependencies = { services, messages }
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

  findUnusedChip(chips) {
    return chips.find(chip => !this.findChipTimer(chip)) ?? null
  }

  /** `fields` needs `label` and `durationSec`. Returns false at the timer limit. */
  startTimer(fields) {
    const id = this.#dependencies.services.device.createId()
    return this.#upsertTimer(timerState.startTimer({ ...fields, id }, Date.now()))
  }

  pressChip(chip) {
    const timer = this.findChipTimer(chip)
    if (timer) this.openTimer(timer.id)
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
    this.#dependencies.messages.showMessage('timers.cancelled', { icon: 'timer-off-outline', onUndo })
  }

  openTimer(timerId) {
    this.openTimerId = timerId
  }

  closeTimer() {
    this.openTimerId = null
  }

  /** Completes the timers that are due, after correcting for a system clock change of `clockOffsetMs`. */
  advanceTimers(clockOffsetMs = 0) {
    this.#updateTimers(timer => {
      const shiftedTimer = clockOffsetMs === 0 ? timer : timerState.shiftTimer(timer, clockOffsetMs)
      return timerState.advanceTimer(shiftedTimer, Date.now())
    })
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

  // Every user action on a timer calls this method, which enforces the timer limit and distinct colors.
  #upsertTimer(timer) {
    this.advanceTimers()
    const otherTimers = this.visibleTimers.filter(other => other.id !== timer.id)
    const color = timerState.isTimerActive(timer) ? timerState.findFreeColor(otherTimers, timer.color) : timer.color
    if (color === null) {
      this.#dependencies.messages.showError('timers.limitReached')
      return false
    }
    this.#records.setValue(upsertRecord(this.visibleTimers, { ...timer, color }))
    return true
  }
}
