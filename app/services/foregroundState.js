import { AppState } from 'react-native'

// iOS reports 'inactive' under a permission prompt or Control Center. The notification handler still suppresses
// timer notifications in that state, so the app must play the chime itself.
export function isInForeground() {
  return AppState.currentState !== 'background'
}

export function subscribeToForeground(listener) {
  let wasInForeground = isInForeground()
  const subscription = AppState.addEventListener('change', () => {
    if (isInForeground() === wasInForeground) return
    wasInForeground = isInForeground()
    listener(wasInForeground)
  })
  return () => subscription.remove()
}
