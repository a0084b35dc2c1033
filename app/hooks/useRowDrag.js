import { useEffect, useMemo, useRef, useState } from 'react'

import { getDragLayout } from '../domain/layout/getDragLayout'
import { LARGE_TARGET_SIZE } from '../style/tokens'

const SCROLL_INTERVAL_MS = 16

/**
 * Lets the rows of `getRowIds()` be dragged. Returns the `drag` in progress, as `{ rowId, offsets }` or null, and the
 * `handlers` that the rows call. `onMove(rowId, rowOffset)` receives the result. `scroller` is from `useEdgeScroll`.
 */
export function useRowDrag({ getRowIds, scroller, onMove }) {
  const [drag, setDrag] = useState(null)
  const heightsRef = useRef(new Map())
  const gestureRef = useRef(null)

  useEffect(() => () => clearInterval(gestureRef.current?.intervalId), [])

  const handlers = useMemo(() => {
    function updateLayout() {
      const { rowId, rowIndex, heights, startOffset, translationY } = gestureRef.current
      const distance = translationY + scroller.getOffset() - startOffset
      const { targetIndex, offsets } = getDragLayout(heights, rowIndex, distance)
      setDrag({ rowId, offsets })
      return { rowOffset: targetIndex - rowIndex, isAtLimit: offsets[rowIndex] !== distance }
    }

    function scrollWithPointer() {
      if (!updateLayout().isAtLimit) scroller.scrollAtEdge(gestureRef.current.absoluteY)
    }

    return {
      setRowHeight: (rowId, height) => heightsRef.current.set(rowId, height),
      startDrag(rowId, { translationY, absoluteY }) {
        if (gestureRef.current) return
        const rowIds = getRowIds()
        gestureRef.current = {
          rowId,
          rowIndex: rowIds.indexOf(rowId),
          heights: rowIds.map(id => heightsRef.current.get(id) ?? LARGE_TARGET_SIZE),
          startOffset: scroller.getOffset(),
          translationY,
          absoluteY,
          intervalId: setInterval(scrollWithPointer, SCROLL_INTERVAL_MS),
        }
      },
      updateDrag(rowId, { translationY, absoluteY }) {
        if (gestureRef.current?.rowId !== rowId) return
        gestureRef.current = { ...gestureRef.current, translationY, absoluteY }
        updateLayout()
      },
      endDrag(rowId, { canceled }) {
        if (gestureRef.current?.rowId !== rowId) return
        if (!canceled) onMove(rowId, updateLayout().rowOffset)
        clearInterval(gestureRef.current.intervalId)
        gestureRef.current = null
        setDrag(null)
      },
    }
  }, [getRowIds, scroller, onMove])

  return { drag, handlers }
}
