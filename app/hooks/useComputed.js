import { compareStructural, computed } from 'mobx'

/** Inside an observer: re-renders when the result of `computeValue` changes, not when its inputs do. */
export function useComputed(computeValue) {
  return computed(computeValue, { equals: compareStructural }).get()
}
