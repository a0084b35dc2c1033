import { computedStruct, createAtom } from 'mobx'

import { floorToMinute, toTimeMs } from '../../domain/plan/calendar'
import { MS_PER_MINUTE, toCalendarDate } from '../../domain/records/calendarDates'
import { makeStoreObservable } from '../core/makeStoreObservable'

/** The time to the minute, and the device's conventions for it. It ticks only while observed and in the foreground. */
export class ClockStore {
  #timeoutId = null
  #atom = createAtom(
    'minute',
    () => this.#scheduleTick(),
    () => clearTimeout(this.#timeoutId),
  )
  #dependencies

  constructor({ services, device }) {
    this.#dependencies = { services, device }
    makeStoreObservable(this, { calendar: computedStruct })
  }

  get nowMs() {
    this.#observeTime()
    return floorToMinute(Date.now())
  }

  get today() {
    return toCalendarDate(this.nowMs)
  }

  /** `{ firstWeekday, uses24HourClock }`, which the user can change while the app runs. */
  get calendar() {
    this.#observeTime()
    return this.#dependencies.services.device.getCalendar()
  }

  /** An observer of the result also runs after a return to the app, when the time zone may have changed. */
  getTimeMs(calendarDate, clockMinute) {
    this.#observeTime()
    return toTimeMs(calendarDate, clockMinute)
  }

  #observeTime() {
    if (this.#dependencies.device.isInForeground) this.#atom.reportObserved()
  }

  #scheduleTick() {
    this.#timeoutId = setTimeout(
      () => {
        this.#scheduleTick()
        this.#atom.reportChanged()
      },
      MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
    )
  }
}
