import { useState } from 'react'

import { useAppStores } from '../context/AppContext'

/**
 * Inside an observer, for a page that mounts its rows as it scrolls. Returns `[mountHeight, onScroll]`. `mountHeight` is
 * the height of content to mount: one window at first, and after scrolling at least half a window past the visible part.
 * It is Infinity if the page `isUnlimited`, and for a screen reader, which can jump to any heading.
 */
export function useMountHeight({ isUnlimited = false } = {}) {
  const { device, layout } = useAppStores()
  const { height } = layout.windowSize
  const minHeight = isUnlimited || device.isScreenReaderEnabled ? Infinity : height
  // It never shrinks, because folding would then unmount a row with an open sheet.
  const [mountHeight, setMountHeight] = useState(minHeight)
  if (minHeight > mountHeight) setMountHeight(minHeight)

  function handleScroll({ nativeEvent: { contentOffset } }) {
    const requiredHeight = (Math.round(contentOffset.y / height) + 2) * height
    if (requiredHeight > mountHeight) setMountHeight(requiredHeight)
  }

  return [mountHeight, handleScroll]
}
