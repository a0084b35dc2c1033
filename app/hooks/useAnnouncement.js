import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has the screen reader speak `text` when it appears or changes. On a phone, `role='alert'` alone announces nothing. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text)
  }, [text])
}
