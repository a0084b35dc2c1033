import { useState } from 'react'

import { LARGE_TARGET_SIZE } from '../style/tokens'

const PAGE_ROW_COUNT = 30

/**
 * For a list that cannot be virtualized because its rows are draggable. Returns `[rowLimit, onScroll]`; `rowLimit` grows
 * a page at a time, to at least one viewport of rows past the visible ones.
 */
export function useRowLimit() {
  const [pageCount, setPageCount] = useState(1)

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const requiredRowCount = (contentOffset.y + 2 * layoutMeasurement.height) / LARGE_TARGET_SIZE
    const requiredPageCount = Math.ceil(requiredRowCount / PAGE_ROW_COUNT)
    if (requiredPageCount > pageCount) setPageCount(requiredPageCount)
  }

  return [pageCount * PAGE_ROW_COUNT, handleScroll]
}
