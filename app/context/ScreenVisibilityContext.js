import { useIsFocused } from '@react-navigation/native'
import { createContext, use } from 'react'

const ScreenVisibilityContext = createContext(true)

export function ScreenVisibilityProvider({ children }) {
  return <ScreenVisibilityContext value={useIsFocused()}>{children}</ScreenVisibilityContext>
}

/** Unlike `useIsFocused`, this also works outside the navigator, in sheets and on the Cover Screen, where it is true. */
export function useIsScreenVisible() {
  return use(ScreenVisibilityContext)
}
