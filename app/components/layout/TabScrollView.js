import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { use } from 'react'
import { StyleSheet } from 'react-native'
import Animated from 'react-native-reanimated'

import { centeredColumn, GUTTER } from '../../style/tokens'
import ScreenFrame from './ScreenFrame'

/** The page of a tab. Its content scrolls clear of the floating tab bar. */
export default function TabScrollView({ ref, contentStyle, children, ...scrollViewProps }) {
  const tabBarHeight = use(BottomTabBarHeightContext)
  return (
    <ScreenFrame hasTopInset>
      <Animated.ScrollView
        ref={ref}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='on-drag'
        contentContainerStyle={[styles.content, { paddingBottom: tabBarHeight + GUTTER }, contentStyle]}
        {...scrollViewProps}
      >
        {children}
      </Animated.ScrollView>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  content: { ...centeredColumn, gap: 12, paddingHorizontal: GUTTER, paddingTop: GUTTER },
})
