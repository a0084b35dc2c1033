import { reaction } from 'mobx'
import { useEffect } from 'react'

import { useAppStores } from '../context/AppContext'

/** Opens the screen that a reminder or the Cover Screen asks for. Both are outside the navigator. */
export function useRequestedRoute(navigationRef) {
  const { cover, meals } = useAppStores()

  useEffect(() => {
    function openRoute(route) {
      if (route === null) return
      meals.requestRoute(null)
      if (cover.isVisible) cover.openApp()
      // A timeline opens on top of Cook Mode, which asks before it closes. Cook Mode is never opened twice.
      navigationRef.navigate(route.name, route.params, { pop: route.name === 'CookMode' })
    }

    return reaction(() => meals.requestedRoute, openRoute, { fireImmediately: true })
  }, [cover, meals, navigationRef])
}
