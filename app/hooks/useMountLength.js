import { useState } from 'react'

import { useAppStores } from '../context/AppContext'

/**
 * Inside an observer, for a scroll view that mounts its content as it scrolls. Returns `[mountLength, onScroll]`.
 * `mountLength` is how much to mount: one window at first, and after scrolling at least half a window past the visible
 * part. It is Infinity if the view `isUnlimited`, and for a screen reader, which can jump to any heading.
 */
export function useMountLength({ isHorizontal = false, isUnlimited = false } = {}) {
  const { device, layout } = useAppStores()
  const windowLength = isHorizontal ? layout.windowSize.width : layout.windowSize.height
  const minLength = isUnlimited || device.isScreenReaderEnabled ? Infinity : windowLength
  // It never shrinks, because folding would then unmount a row with an open sheet.
  const [mountLength, setMountLength] = useState(minLength)
  if (minLength > mountLength) setMountLength(minLength)

  function handleScroll({ nativeEvent: { contentOffset } }) {
    const offset = isHorizontal ? contentOffset.x : contentOffset.y
    const requiredLength = (Math.round(offset / windowLength) + 2) * windowLength
    if (requiredLength > mountLength) setMountLength(requiredLength)
  }

  return [mountLength, handleScroll]
}
