import { useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'

import { writeProperty } from '../app/database/propertyRepository'
import DeveloperPanel from './DeveloperPanel'
import { buildPosture, POSTURE_PRESETS } from './fakes/posturePresets'

const IS_PANEL_HIDDEN = Platform.OS === 'web' && new URLSearchParams(location.search).get('panel') === 'off'

/** Puts the developer panel above the app, never over it, and gives the app the chosen device's size. */
export default function DeveloperFrame({ services, children }) {
  const [postureName, setPostureName] = useState(null)
  const [frameSize, setFrameSize] = useState(null)
  const [launchCount, setLaunchCount] = useState(0)
  const deviceSize = POSTURE_PRESETS[postureName]?.windowSize

  function applyPosture(name, size) {
    setPostureName(name)
    setFrameSize(size)
    services.posture.overridePosture(name && buildPosture(name, size))
  }

  async function applyPurchaseState(state) {
    services.purchases.setState(state)
    await writeProperty(await services.openDatabase(), 'isUnlocked', false)
    setLaunchCount(launchCount + 1)
  }

  if (IS_PANEL_HIDDEN) return children
  return (
    <SafeAreaProvider>
      <SafeAreaView edges={['top']} style={styles.root}>
        <DeveloperPanel
          services={services}
          postureName={postureName}
          onSelectPosture={name => applyPosture(name, frameSize)}
          onSelectPurchaseState={applyPurchaseState}
        />
        <View
          key={launchCount}
          onLayout={event => applyPosture(postureName, event.nativeEvent.layout)}
          style={[styles.frame, { maxWidth: deviceSize?.width, maxHeight: deviceSize?.height }]}
        >
          {children}
        </View>
      </SafeAreaView>
    </SafeAreaProvider>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: '#d6d3c6' },
  frame: { flex: 1, alignSelf: 'center', width: '100%' },
})
