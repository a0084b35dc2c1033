import { useDeferredValue } from 'react'

/** Mounts `children` in a background render after the first paint. */
export default function Deferred({ children }) {
  return useDeferredValue(true, false) ? children : null
}
