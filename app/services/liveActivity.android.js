import { requireNativeModule } from 'expo'
import { formatCountdown } from '../domain/timer/timerDisplay'
import { TIMERS_URL } from './deepLinks'

const CHANNEL_ID = 'timer-countdown-v1'

function toNotificationOptions(timer, index, labels, nowMs) {
  const isRunning = timer.state === 'running'
  return {
    tag: timer.id,
    channelId: CHANNEL_ID,
    title: timer.label,
    text: isRunning ? null : `${labels.paused} · ${formatCountdown(timer.remainingSec)}`,
    colorHex: timer.colorHex,
    sortKey: String(index),
    url: TIMERS_URL,
    endsAt: isRunning ? timer.endsAt : null,
    // Without a timeout the chronometer continues below zero.
    timeoutMs: isRunning ? timer.endsAt - nowMs : null,
  }
}

/** Posts one notification per timer: each has one chronometer, and a suspended app cannot switch it to the next timer. */
export function createLiveActivityService() {
  const countdownNotification = requireNativeModule('CountdownNotification')

  function cancelAllExcept(retainedTags) {
    for (const tag of countdownNotification.getActiveTags()) {
      if (!retainedTags.includes(tag)) countdownNotification.cancel(tag)
    }
  }

  async function showContent({ timers, labels }) {
    const nowMs = Date.now()
    const pendingTimers = timers.filter(timer => timer.state === 'paused' || timer.endsAt > nowMs)
    countdownNotification.createChannel(CHANNEL_ID, labels.channelName)
    cancelAllExcept(pendingTimers.map(timer => timer.id))
    pendingTimers.forEach((timer, index) => {
      countdownNotification.show(toNotificationOptions(timer, index, labels, nowMs))
    })
  }

  return { start: showContent, update: showContent, end: async () => cancelAllExcept([]) }
}
