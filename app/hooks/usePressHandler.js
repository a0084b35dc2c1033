import { use, useId } from 'react'

import { AppContext } from '../context/AppContext'
import { isAccidentalTap } from '../domain/layout/isAccidentalTap'

// Shared by all controls: the second tap usually lands on whatever the first one moved under the finger.
let previousTap = null

function acceptTap(event, repeatKey) {
  const { pageX, pageY, timestamp = event?.timeStamp } = event?.nativeEvent ?? {}
  // A screen reader or a keyboard activates a control without a point.
  if (!pageX && !pageY) return true

  const tap = { x: pageX, y: pageY, timeMs: timestamp, repeatKey }
  const isAccepted = !isAccidentalTap(tap, previousTap)
  previousTap = isAccepted ? tap : { ...previousTap, timeMs: timestamp }
  return isAccepted
}

/**
 * Wraps `onPress` so that a double tap acts once and an exception becomes a message. With a `repeatLabel`, every tap
 * acts for as long as the control keeps that label.
 */
export function usePressHandler(onPress, repeatLabel = null) {
  const controlId = useId()
  // The launch error screen has no stores.
  const messages = use(AppContext)?.messages

  return function handlePress(event) {
    if (!acceptTap(event, repeatLabel && controlId + repeatLabel)) return
    if (messages) messages.reportFailure('errors.unexpected', onPress)
    else onPress()
  }
}
