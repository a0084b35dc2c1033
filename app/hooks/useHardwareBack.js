import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/** While `isEnabled`, Android's back button calls `onBack` instead of navigating. */
export function useHardwareBack(isEnabled, onBack) {
  // The newest subscription runs first, so resubscribing on a render would put a covered layer ahead of the top one.
  const handleBack = useEffectEvent(onBack)

  useEffect(() => {
    if (!isEnabled) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack()
      return true
    })
    return () => subscription.remove()
  }, [isEnabled])
}
