import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'

/** While `shouldConfirm`, every way of leaving the screen (button, swipe, Android back) sets `isConfirming` instead. */
export function useLeaveConfirmation(shouldConfirm) {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState(null)
  usePreventRemove(shouldConfirm, ({ data }) => setBlockedAction(data.action))

  return {
    isConfirming: blockedAction !== null,
    cancelLeave: () => setBlockedAction(null),
    confirmLeave() {
      setBlockedAction(null)
      navigation.dispatch(blockedAction)
    },
  }
}
