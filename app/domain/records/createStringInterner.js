/** Returns `internString(string)`, which returns one shared instance for all equal strings. */
export function createStringInterner() {
  const instancesByString = new Map()
  return function internString(string) {
    const instance = instancesByString.get(string)
    if (instance === undefined) instancesByString.set(string, string)
    return instance ?? string
  }
}
