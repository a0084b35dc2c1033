import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { AppStoresProvider } from './app/context/AppContext'
import { PaletteContext, useLinenPalette } from './app/context/PaletteContext'
import AppShell from './app/navigation/AppShell'
import LaunchErrorScreen from './app/screens/LaunchErrorScreen'
import { LaunchStore } from './app/store/LaunchStore'
import { FONT_ASSETS } from './app/style/fontAssets'
import { createPaperTheme } from './app/style/libraryThemes'

SplashScreen.preventAutoHideAsync()

function App({ services }) {
  const [launch] = useState(() => new LaunchStore(services))
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  const palette = useLinenPalette()
  const isReady = Boolean((areFontsLoaded || fontError) && (launch.stores || launch.errorCode))

  useEffect(() => {
    launch.launchApp()
    return () => {
      launch.closeApp()
    }
  }, [launch])

  useEffect(() => {
    setBackgroundColorAsync(palette.page)
  }, [palette])

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  if (!isReady) return null

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={launch.i18n}>
            <PaletteContext value={palette}>
              <PaperProvider theme={createPaperTheme(palette)}>
                <StatusBar style='auto' />
                {launch.stores ? (
                  <AppStoresProvider stores={launch.stores}>
                    <AppShell />
                  </AppStoresProvider>
                ) : (
                  <LaunchErrorScreen launch={launch} />
                )}
              </PaperProvider>
            </PaletteContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

export default observer(App)
