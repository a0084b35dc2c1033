import { useState } from 'react'

/** Returns `[width, onLayout]`. `width` is `expectedWidth` until the view is laid out, so a right one saves a render. */
export function useMeasuredWidth(expectedWidth) {
  const [width, setWidth] = useState(expectedWidth)

  function handleLayout({ nativeEvent: { layout } }) {
    const isHidden = layout.width === 0
    if (!isHidden && Math.abs(layout.width - width) >= 1) setWidth(layout.width)
  }

  return [width, handleLayout]
}
