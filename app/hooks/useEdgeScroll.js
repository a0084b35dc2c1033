import { useMemo, useRef } from 'react'
import { useWindowDimensions } from 'react-native'

const TOP_EDGE_HEIGHT = 120
// The floating tab bar covers part of the bottom edge.
const BOTTOM_EDGE_HEIGHT = 160
const SCROLL_STEP = 8

/**
 * For a scroll view around draggable rows, which takes `scrollRef` and passes its scroll events to `trackScroll`.
 * `scroller.scrollAtEdge(pointerY)` scrolls one step if the pointer is near the top or bottom of the window.
 */
export function useEdgeScroll() {
  const { height } = useWindowDimensions()
  const scrollRef = useRef(null)
  const offsetRef = useRef(0)

  const scroller = useMemo(
    () => ({
      getOffset: () => offsetRef.current,
      scrollAtEdge(pointerY) {
        const scrollBy = distance => scrollRef.current.scrollTo({ y: offsetRef.current + distance, animated: false })
        if (pointerY < TOP_EDGE_HEIGHT) scrollBy(-SCROLL_STEP)
        else if (pointerY > height - BOTTOM_EDGE_HEIGHT) scrollBy(SCROLL_STEP)
      },
    }),
    [height],
  )

  function trackScroll({ nativeEvent }) {
    offsetRef.current = nativeEvent.contentOffset.y
  }

  return { scrollRef, trackScroll, scroller }
}
