import { useDeferredValue } from 'react'

/** Mounts `children` in a background render after the first paint. For content below the fold. */
export default function Deferred({ children }) {
  return useDeferredValue(true, false) ? children : null
}
