export const START_TIME_MS = Date.UTC(2027, 0, 15, 18)
