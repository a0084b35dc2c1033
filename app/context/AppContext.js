import { createContext, use } from 'react'

export const AppContext = createContext(null)

export function AppStoresProvider({ stores, children }) {
  return <AppContext value={stores}>{children}</AppContext>
}

export function useAppStores() {
  const stores = use(AppContext)
  if (stores === null) throw new Error('useAppStores was called outside AppStoresProvider')
  return stores
}
