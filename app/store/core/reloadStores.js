/** Reloads `stores` after a transaction changed their tables. A failure is reported as a read error, not a write error. */
export function reloadStores(stores, messages) {
  return messages.reportFailure('errors.read', () => Promise.all(stores.map(store => store.loadState())))
}
