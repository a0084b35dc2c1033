import { requireNativeModule } from 'expo'
import { formatCountdown } from '../domain/timer/timerDisplay'
import { TIMERS_URL } from '../domain/deepLinks'

const CHANNEL_ID = 'timer-countdown-v1'

function toNotificationContent(timer, labels) {
  const isRunning = timer.state === 'running'
  return {
    tag: timer.id,
    channelId: CHANNEL_ID,
    title: timer.label,
    text: isRunning ? null : `${labels.paused} · ${formatCountdown(timer.remainingSec)}`,
    colorHex: timer.colorHex,
    // Android compares sort keys as text, so paused timers follow running ones.
    sortKey: isRunning ? String(timer.endsAt) : 'paused',
    url: TIMERS_URL,
    endsAt: isRunning ? timer.endsAt : null,
  }
}

/** Posts one notification per timer: each has one chronometer, and a suspended app cannot switch it to the next timer. */
export function createLiveActivityService() {
  const countdownNotification = requireNativeModule('CountdownNotification')
  const postedJsonByTag = new Map()

  function cancelAllExcept(retainedTags) {
    for (const tag of countdownNotification.getActiveTags()) {
      if (!retainedTags.includes(tag)) countdownNotification.cancel(tag)
    }
  }

  // Android drops updates above about five per second, so an unchanged notification is not posted again.
  function showIfChanged(content, nowMs) {
    const { tag, endsAt } = content
    const contentJson = JSON.stringify(content)
    if (postedJsonByTag.get(tag) === contentJson && countdownNotification.getActiveTags().includes(tag)) return
    // Without a timeout the chronometer continues below zero.
    countdownNotification.show({ ...content, timeoutMs: endsAt === null ? null : endsAt - nowMs })
    postedJsonByTag.set(tag, contentJson)
  }

  async function showChangedTimers({ timers, labels }) {
    const nowMs = Date.now()
    const pendingTimers = timers.filter(timer => timer.state === 'paused' || timer.endsAt > nowMs)
    countdownNotification.createChannel(CHANNEL_ID, labels.channelName)
    cancelAllExcept(pendingTimers.map(timer => timer.id))
    for (const timer of pendingTimers) showIfChanged(toNotificationContent(timer, labels), nowMs)
  }

  function showAllTimers(content) {
    postedJsonByTag.clear()
    return showChangedTimers(content)
  }

  return { start: showAllTimers, update: showChangedTimers, end: async () => cancelAllExcept([]) }
}
