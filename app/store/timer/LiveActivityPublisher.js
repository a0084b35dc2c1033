import { compareStructural, reaction } from 'mobx'

import { createTaskQueue } from '../../domain/records/createTaskQueue'
import { isTimerActive } from '../../domain/timer/timerState'
import { formatTimerLabel } from '../../i18n/formatters'
import { ironPalette } from '../../style/palettes'
import { callOptionalService } from '../core/callOptionalService'

/** Mirrors the running and paused timers in one live activity. */
export class LiveActivityPublisher {
  #isStarted = false
  #enqueueTask = createTaskQueue()
  #dependencies

  constructor({ services, i18n, settings, device, timers }) {
    this.#dependencies = { service: services.liveActivity, i18n, settings, device, timers }
  }

  startEffects() {
    const { device } = this.#dependencies
    return [
      reaction(
        () => ({ content: this.#createContent(), foregroundSinceMs: device.foregroundSinceMs }),
        ({ content, foregroundSinceMs }, previous) => {
          // The user or the system can end the activity while the app is in the background.
          const shouldRestart = foregroundSinceMs !== previous?.foregroundSinceMs
          this.#enqueueTask(() => callOptionalService(() => this.#publishContent(content, shouldRestart)))
        },
        { equals: compareStructural, fireImmediately: true },
      ),
    ]
  }

  #createContent() {
    const { i18n, settings, timers } = this.#dependencies
    const t = i18n.getFixedT(settings.language)
    return {
      labels: { paused: t('timers.paused'), done: t('timers.done'), channelName: t('notifications.countdownChannel') },
      timers: timers.timersByUrgency.filter(isTimerActive).map(timer => ({
        id: timer.id,
        label: formatTimerLabel(timer, { t, language: settings.language }),
        colorHex: ironPalette.timerColors[timer.color],
        state: timer.state,
        endsAt: timer.endsAt,
        remainingSec: timer.remainingSec,
        durationSec: timer.durationSec,
      })),
    }
  }

  async #publishContent(content, shouldRestart) {
    const { service } = this.#dependencies
    const canUpdate = this.#isStarted && !shouldRestart
    this.#isStarted = false
    if (content.timers.length === 0) return service.end()

    await (canUpdate ? service.update(content) : service.start(content))
    this.#isStarted = true
  }
}
