// The command-line Hermes ignores the delay of setTimeout, so a callback is queued again until it is due.
const queueTask = globalThis.setTimeout
const pendingIds = new Set()
let lastId = 0

globalThis.setTimeout = (callback, delayMs = 0, ...args) => {
  const id = ++lastId
  const dueMs = Date.now() + delayMs
  pendingIds.add(id)
  queueTask(function runWhenDue() {
    if (!pendingIds.has(id)) return
    if (Date.now() < dueMs) return queueTask(runWhenDue, 0)
    pendingIds.delete(id)
    callback(...args)
  }, 0)
  return id
}

globalThis.clearTimeout = id => pendingIds.delete(id)

/** Lets the process exit while a timer is still ticking. */
export function clearAllTimeouts() {
  pendingIds.clear()
}
