import { useEffect } from 'react'
import { Linking } from 'react-native'

import { TIMERS_URL } from '../domain/deepLinks'

/** Opens the Timers Panel on top of the current screen for the live activity's link, the app's only deep link. */
export function useTimersLink(navigationRef) {
  useEffect(() => {
    function handleUrl(url) {
      if (url?.startsWith(TIMERS_URL)) navigationRef.navigate('TimersPanel')
    }

    Linking.getInitialURL().then(handleUrl)
    const subscription = Linking.addEventListener('url', event => handleUrl(event.url))
    return () => subscription.remove()
  }, [navigationRef])
}
