import { useState } from 'react'
import { useWindowDimensions } from 'react-native'

import { LARGE_TARGET_SIZE } from '../style/tokens'

/**
 * For a list that cannot be virtualized because its rows are draggable. Returns `[rowLimit, onScroll]`. `rowLimit` fills
 * the window at first, and grows on scrolling to at least half a window of rows past the visible ones.
 */
export function useRowLimit() {
  const { height } = useWindowDimensions()
  const [pageCount, setPageCount] = useState(1)

  function handleScroll({ nativeEvent: { contentOffset } }) {
    const requiredPageCount = Math.round(contentOffset.y / height) + 2
    if (requiredPageCount > pageCount) setPageCount(requiredPageCount)
  }

  return [pageCount * Math.ceil(height / LARGE_TARGET_SIZE), handleScroll]
}
