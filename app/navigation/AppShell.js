import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'

import ErrorBoundary from '../components/core/ErrorBoundary'
import MessageBar from '../components/core/MessageBar'
import PermissionSheets from '../components/settings/PermissionSheets'
import TimerSheet from '../components/timer/TimerSheet'
import TransferOutcomeSheet from '../components/transfer/TransferOutcomeSheet'
import { useAppStores } from '../context/AppContext'
import CoverScreen from '../screens/CoverScreen'
import PurchaseScreen from '../screens/PurchaseScreen'
import RecoveryScreen from '../screens/RecoveryScreen'
import AppNavigator from './AppNavigator'

// From back to front: screens, sheets, the Cover Screen, messages. Screen readers skip whatever is covered.
const AppLayers = observer(function AppLayers() {
  const { cover, layout } = useAppStores()
  const isCoverVisible = cover.isVisible

  useEffect(() => {
    if (isCoverVisible) Keyboard.dismiss()
  }, [isCoverVisible])

  return (
    <>
      <View aria-hidden={isCoverVisible} collapsable={false} style={styles.fill}>
        <Portal.Host>
          <View aria-hidden={layout.hasOpenSheet} collapsable={false} style={styles.fill}>
            <AppNavigator />
          </View>
          <TimerSheet />
          <PermissionSheets />
          <TransferOutcomeSheet />
        </Portal.Host>
      </View>
      {isCoverVisible && <CoverScreen />}
      <MessageBar />
    </>
  )
})

function AppShell() {
  const { layout, purchase } = useAppStores()
  const content = purchase.isUnlocked ? (
    <AppLayers />
  ) : (
    <Portal.Host>
      <PurchaseScreen />
    </Portal.Host>
  )
  // The root view is measured because useWindowDimensions can be stale after folding.
  return (
    <View testID='app-window' onLayout={event => layout.setWindowSize(event.nativeEvent.layout)} style={styles.fill}>
      <ErrorBoundary renderFallback={retry => <RecoveryScreen onRetry={retry} />}>
        {layout.isMeasured && content}
      </ErrorBoundary>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
})

export default observer(AppShell)
