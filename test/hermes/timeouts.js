// The command-line Hermes ignores the delay of setTimeout, so a callback is queued again until it is due.
const queueTask = globalThis.setTimeout
const pendingIds = new Set()
let lastId = 0

function scheduleCallback(callback, delayMs = 0, isRepeating) {
  const id = ++lastId
  let dueMs = Date.now() + delayMs
  pendingIds.add(id)
  queueTask(function runWhenDue() {
    if (!pendingIds.has(id)) return
    if (Date.now() < dueMs) return queueTask(runWhenDue, 0)
    dueMs += delayMs
    if (isRepeating) queueTask(runWhenDue, 0)
    callback()
  }, 0)
  return id
}

globalThis.setTimeout = (callback, delayMs) => scheduleCallback(callback, delayMs, false)
globalThis.setInterval = (callback, delayMs) => scheduleCallback(callback, delayMs, true)
globalThis.clearTimeout = globalThis.clearInterval = id => pendingIds.delete(id)

/** Lets the process exit while a timer is still ticking. */
export function clearAllTimeouts() {
  pendingIds.clear()
}
