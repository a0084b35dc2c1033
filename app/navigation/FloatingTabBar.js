import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs'
import { LinearGradient } from 'expo-linear-gradient'
import { observer } from 'mobx-react-lite'
import { use, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import AppText from '../components/core/AppText'
import Icon from '../components/core/Icon'
import IconButton from '../components/core/IconButton'
import Scrim from '../components/core/Scrim'
import Touchable from '../components/core/Touchable'
import TimerStrip from '../components/timer/TimerStrip'
import { useAppStores } from '../context/AppContext'
import { usePalette } from '../context/PaletteContext'
import { useHardwareBack } from '../hooks/useHardwareBack'
import {
  FADE_DURATION_MS,
  FLOATING_SHADOW,
  GUTTER,
  LARGE_TARGET_SIZE,
  MAX_BAR_WIDTH,
  RADIUS,
  SCRIM_COLOR,
} from '../style/tokens'
import CreationMenu from './CreationMenu'

const TAB_ICONS = {
  Library: 'book-open-variant',
  Plan: 'calendar-text-outline',
  Shopping: 'basket-outline',
  Timers: 'timer-outline',
}
const CENTER_BUTTON_OVERHANG = 12
const BAR_HEIGHT = 64
const BACKDROP_FADE_HEIGHT = 16

/** Without the timer strip. Starting from this height saves a second render of the bar and the tab after layout. */
export const getTabBarHeight = bottomInset => CENTER_BUTTON_OVERHANG + BAR_HEIGHT + Math.max(bottomInset, GUTTER)

function TabButton({ routeName, isSelected, onPress }) {
  const { t } = useTranslation()
  const tone = isSelected ? 'accent' : 'secondaryText'
  return (
    <Touchable
      role='tab'
      aria-label={t(`tabs.${routeName}`)}
      aria-selected={isSelected}
      fill={isSelected ? 'surface' : null}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={TAB_ICONS[routeName]} size={22} tone={tone} />
      <AppText tone={tone} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.15} style={styles.tabLabel}>
        {t(`tabs.${routeName}`)}
      </AppText>
    </Touchable>
  )
}

function FloatingTabBar({ state, navigation, bottomInset }) {
  const { t } = useTranslation()
  const { rightPageOffset } = useAppStores().layout
  const [height, setHeight] = useState(getTabBarHeight(bottomInset))
  const backdropHeight = height + BACKDROP_FADE_HEIGHT
  const palette = usePalette()
  const reportHeight = use(BottomTabBarHeightCallbackContext)
  const [isMenuOpen, setMenuOpen] = useState(false)
  const closeMenu = () => setMenuOpen(false)
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(isMenuOpen ? '45deg' : '0deg', { duration: FADE_DURATION_MS }) }],
  }))
  useHardwareBack(isMenuOpen, closeMenu)

  function handleLayout({ nativeEvent: { layout } }) {
    const isHidden = layout.height === 0
    const measuredHeight = Math.round(layout.height)
    if (isMenuOpen || isHidden || measuredHeight === Math.round(height)) return
    reportHeight(measuredHeight)
    setHeight(measuredHeight)
  }

  function openRoute(routeName) {
    closeMenu()
    navigation.navigate(routeName)
  }

  const selectedName = state.routes[state.index].name
  const tabs = state.routes.map(({ name }) => (
    <TabButton key={name} routeName={name} isSelected={name === selectedName} onPress={() => openRoute(name)} />
  ))
  return (
    <>
      <LinearGradient
        colors={[`${palette.page}00`, palette.page]}
        locations={[0, BACKDROP_FADE_HEIGHT / backdropHeight]}
        style={[styles.backdrop, { height: backdropHeight }]}
      />
      {isMenuOpen && <Scrim aria-hidden color={SCRIM_COLOR} onPress={closeMenu} />}
      <View
        onLayout={handleLayout}
        style={[
          styles.frame,
          { paddingBottom: Math.max(bottomInset, GUTTER) },
          rightPageOffset ? { left: rightPageOffset, right: 0 } : styles.centered,
        ]}
      >
        {isMenuOpen && <CreationMenu onNavigate={openRoute} />}
        {!isMenuOpen && selectedName !== 'Timers' && <TimerStrip />}
        <View style={styles.barFrame}>
          <View role='tablist' style={[styles.bar, { backgroundColor: palette.raised }]}>
            <View style={styles.half}>{tabs.slice(0, 2)}</View>
            <View style={styles.half}>{tabs.slice(2)}</View>
          </View>
          <Animated.View style={[styles.centerButton, rotationStyle]}>
            <IconButton
              isLarge
              icon='plus'
              fill='accentFill'
              tone='onAccent'
              label={t('create.open')}
              aria-expanded={isMenuOpen}
              onPress={() => setMenuOpen(!isMenuOpen)}
              style={{ borderWidth: 3, borderColor: palette.raised }}
            />
          </Animated.View>
        </View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', bottom: 0, width: '100%', pointerEvents: 'none' },
  frame: { position: 'absolute', bottom: 0, gap: 2, paddingHorizontal: GUTTER, pointerEvents: 'box-none' },
  centered: { alignSelf: 'center', width: '100%', maxWidth: MAX_BAR_WIDTH },
  // Android delivers no touches outside a parent's bounds, so the frame includes the center button's overhang.
  barFrame: { paddingTop: CENTER_BUTTON_OVERHANG, pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    gap: LARGE_TARGET_SIZE,
    height: BAR_HEIGHT,
    padding: 4,
    borderRadius: RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  half: { flex: 1, flexDirection: 'row' },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS - 4 },
  tabLabel: { maxWidth: '100%', fontSize: 12, lineHeight: 18 },
  centerButton: { position: 'absolute', top: 0, alignSelf: 'center' },
})

export default observer(FloatingTabBar)
