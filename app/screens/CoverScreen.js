import { StatusBar } from 'expo-status-bar'
import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { BackHandler, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import IconButton from '../components/core/IconButton'
import Material from '../components/core/Material'
import CoverShoppingList from '../components/cover/CoverShoppingList'
import CoverTimer from '../components/cover/CoverTimer'
import DueNextLine from '../components/timeline/DueNextLine'
import { useAppStores } from '../context/AppContext'
import { useHardwareBack } from '../hooks/useHardwareBack'

/** Shown over the navigator, which keeps its state, while a foldable is closed. */
function CoverScreen() {
  const { t } = useTranslation()
  const { cover } = useAppStores()
  const insets = useSafeAreaInsets()
  const insetStyle = {
    paddingTop: insets.top + 4,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left + 12,
    paddingRight: insets.right + 12,
  }
  const openAppButton = (
    <IconButton isLarge fill='control' icon='arrow-expand' label={t('cover.openApp')} onPress={cover.openApp} />
  )

  // Android's back button must not reach the navigator or a sheet behind this screen.
  useHardwareBack(true, () => {
    if (cover.timer && cover.isListExpanded) cover.setListExpanded(false)
    else BackHandler.exitApp()
  })

  return (
    <Material kind='iron' testID='cover-screen' style={[StyleSheet.absoluteFill, insetStyle]}>
      <StatusBar style='light' />
      {cover.timer && !cover.isListExpanded ? (
        <CoverTimer timer={cover.timer} openAppButton={openAppButton} />
      ) : (
        <CoverShoppingList openAppButton={openAppButton} />
      )}
      <DueNextLine />
    </Material>
  )
}

export default observer(CoverScreen)
