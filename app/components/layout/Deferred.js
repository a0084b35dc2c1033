import { useDeferredValue } from 'react'

/** Mounts `children` in a background render after the first paint. For content that is not `isInView` at first. */
export default function Deferred({ isInView = false, children }) {
  return useDeferredValue(true, isInView) ? children : null
}
