import { createLiveActivity } from 'expo-widgets'
import { formatCountdown } from '../domain/timer/timerDisplay'
import { TIMERS_URL } from '../domain/deepLinks'
import { renderTimerActivity } from './renderTimerActivity'

// ActivityKit rejects content over 4 KB, and a label contains a recipe title of any length.
const MAX_LABEL_LENGTH = 60

// The end of a label names the step, so the middle is removed.
function truncateLabel(label) {
  const characters = [...label]
  if (characters.length <= MAX_LABEL_LENGTH) return label
  return [...characters.slice(0, MAX_LABEL_LENGTH / 2), '…', ...characters.slice(1 - MAX_LABEL_LENGTH / 2)].join('')
}

function toActivityProps({ timers, labels }) {
  const endTimes = timers.filter(timer => timer.state === 'running').map(timer => timer.endsAt)
  return {
    timers: timers.map(timer => ({
      ...timer,
      label: truncateLabel(timer.label),
      remainingText: timer.state === 'paused' ? formatCountdown(timer.remainingSec) : null,
    })),
    pausedText: labels.paused,
    doneText: labels.done,
    // A suspended app cannot update the activity. The system renders it once more at the stale date.
    staleAt: endTimes.length > 0 ? Math.min(...endTimes) : null,
  }
}

async function endActivities(activities) {
  await Promise.all(activities.map(activity => activity.end('immediate')))
}

export function createLiveActivityService() {
  const factory = createLiveActivity('Timers', renderTimerActivity)

  // The instance is looked up on each call: it can outlive the process, and the user or the system can end it.
  async function showContent(content) {
    const props = toActivityProps(content)
    const staleDate = props.staleAt === null ? undefined : new Date(props.staleAt)
    const [activity, ...duplicateActivities] = factory.getInstances()
    if (activity) await activity.update(props, staleDate)
    else factory.start(props, TIMERS_URL, staleDate)
    await endActivities(duplicateActivities)
  }

  return { start: showContent, update: showContent, end: async () => endActivities(factory.getInstances()) }
}
