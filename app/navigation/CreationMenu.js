import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

import AppButton from '../components/core/AppButton'
import { useAppStores } from '../context/AppContext'
import { FLOATING_SHADOW, LARGE_TARGET_SIZE, SPRING_CONFIG } from '../style/tokens'

const ENTRY_OFFSET = 80

/** The ways to add a recipe, which spring up from the tab bar's center button. */
export default function CreationMenu({ onNavigate }) {
  const { t } = useTranslation()
  const { editor, importer, messages } = useAppStores()
  const progress = useSharedValue(0)
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * ENTRY_OFFSET }],
  }))
  useEffect(() => progress.set(withSpring(1, SPRING_CONFIG)), [progress])
  // The message bar would cover the menu.
  useEffect(() => messages.dismissMessage(), [messages])

  function openImport(tab) {
    importer.selectTab(tab)
    onNavigate('Import')
  }

  function openEditor() {
    editor.openNewRecipe()
    onNavigate('RecipeEditor')
  }

  return (
    <Animated.View style={[styles.menu, entryStyle]}>
      <AppButton icon='pencil-outline' label={t('create.write')} onPress={openEditor} style={styles.action} />
      <AppButton
        icon='camera-outline'
        label={t('create.scan')}
        onPress={() => openImport('scan')}
        style={styles.action}
      />
      <AppButton
        icon='content-paste'
        label={t('create.paste')}
        onPress={() => openImport('paste')}
        style={styles.action}
      />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  menu: { alignSelf: 'center', gap: 12, maxWidth: '100%', marginBottom: 12 },
  action: { paddingHorizontal: 24, borderRadius: LARGE_TARGET_SIZE / 2, boxShadow: FLOATING_SHADOW },
})
