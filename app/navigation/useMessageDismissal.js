import { useRef } from 'react'

import { useAppStores } from '../context/AppContext'

/**
 * Returns a navigation listener that dismisses a message when its screen is left. An Undo survives going back, because
 * deleting a recipe or finishing a dish closes its screen.
 */
export function useMessageDismissal(navigationRef) {
  const { messages } = useAppStores()
  const screenRef = useRef(null)

  return function handleNavigation() {
    const previousScreen = screenRef.current
    const screen = { key: navigationRef.getCurrentRoute().key, depth: navigationRef.getRootState().index }
    screenRef.current = screen
    if (previousScreen === null || previousScreen.key === screen.key) return

    const keepsUndo = screen.depth < previousScreen.depth && messages.message?.onUndo
    if (!keepsUndo) messages.dismissMessage()
  }
}
