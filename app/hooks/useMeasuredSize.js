import { useState } from 'react'

/** Returns `[size, onLayout]`; `size` is `initialSize` until the view is laid out. */
export function useMeasuredSize(initialSize = { width: 0, height: 0 }) {
  const [size, setSize] = useState(initialSize)

  function handleLayout({ nativeEvent: { layout } }) {
    const isHidden = layout.width === 0
    if (!isHidden && (layout.width !== size.width || layout.height !== size.height)) setSize(layout)
  }

  return [size, handleLayout]
}
