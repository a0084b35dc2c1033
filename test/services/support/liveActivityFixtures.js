export const RUNNING_TIMER = {
  id: 't1',
  label: 'Risotto · Step 2',
  colorHex: '#e8977a',
  state: 'running',
  endsAt: 700_000,
  remainingSec: 600,
  durationSec: 600,
}

export const PAUSED_TIMER = {
  id: 't2',
  label: 'Soup · Step 1',
  colorHex: '#8fb996',
  state: 'paused',
  endsAt: null,
  remainingSec: 75,
  durationSec: 300,
}

export function buildContent(timers) {
  return { timers, labels: { paused: 'Paused', done: 'Done', channelName: 'Countdown' } }
}

export function buildSixTimers(overrides) {
  return Array.from({ length: 6 }, (_, index) => ({
    ...RUNNING_TIMER,
    id: `00000000-0000-4000-8000-00000000000${index}`,
    endsAt: 1_800_000_000_000 + index * 60_000,
    ...overrides,
  }))
}
