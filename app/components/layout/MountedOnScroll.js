import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { View } from 'react-native'

import { useAppStores } from '../../context/AppContext'

/**
 * The end of a page, which mounts at the first scroll or as soon as it starts inside the window. `mountHeight` is that
 * of `useMountHeight`. Until then it is `reservedHeight` tall, so that the first fling does not stop short.
 */
function MountedOnScroll({ mountHeight, reservedHeight, children }) {
  const { height } = useAppStores().layout.windowSize
  const [isMounted, setMounted] = useState(false)
  if (!isMounted && mountHeight > height) setMounted(true)
  if (isMounted) return children

  function handleLayout({ nativeEvent: { layout } }) {
    const isHidden = layout.width === 0
    if (!isHidden && layout.y < height) setMounted(true)
  }

  return <View testID='unmounted-content' onLayout={handleLayout} style={{ height: reservedHeight }} />
}

export default observer(MountedOnScroll)
