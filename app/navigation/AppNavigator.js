import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { memo } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useAppStores } from '../context/AppContext'
import { usePalette } from '../context/PaletteContext'
import { ScreenVisibilityProvider } from '../context/ScreenVisibilityContext'
import AboutScreen from '../screens/AboutScreen'
import CookModeScreen from '../screens/CookModeScreen'
import ImportScreen from '../screens/ImportScreen'
import LibraryScreen from '../screens/LibraryScreen'
import PlanScreen from '../screens/PlanScreen'
import RecipeDetailScreen from '../screens/RecipeDetailScreen'
import RecipeEditorScreen from '../screens/RecipeEditorScreen'
import SearchResultsScreen from '../screens/SearchResultsScreen'
import SettingsScreen from '../screens/SettingsScreen'
import ShoppingListScreen from '../screens/ShoppingListScreen'
import TimelineScreen from '../screens/TimelineScreen'
import TimersPanelScreen from '../screens/TimersPanelScreen'
import TimersScreen from '../screens/TimersScreen'
import { createNavigationTheme } from '../style/libraryThemes'
import FloatingTabBar, { getTabBarHeight } from './FloatingTabBar'
import { useMessageDismissal } from './useMessageDismissal'
import { useRequestedRoute } from './useRequestedRoute'
import { useTimersLink } from './useTimersLink'

const Stack = createNativeStackNavigator()
const Tab = createBottomTabNavigator()

const NO_HEADER = { headerShown: false }
// From iOS 26 a rightward swipe anywhere goes back by default, which competes with the ratio dial.
const STACK_OPTIONS = { ...NO_HEADER, fullScreenGestureEnabled: false }
// These screens rise like modals but are not presented as such: a native modal would cover the app's sheets.
const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false }
const DRAFT_STATE = { index: 1, routes: [{ name: 'Tabs' }, { name: 'RecipeEditor' }] }

// The other props of a tab bar change their identity at every navigation.
const renderTabBar = ({ state, navigation, insets }) => (
  <FloatingTabBar state={state} navigation={navigation} bottomInset={insets.bottom} />
)
const renderScreenLayout = ({ children }) => <ScreenVisibilityProvider>{children}</ScreenVisibilityProvider>

// With `getComponent`, a screen's module is evaluated when it first opens.
function TabScreens() {
  const screenOptions = { ...NO_HEADER, tabBarStyle: { height: getTabBarHeight(useSafeAreaInsets().bottom) } }
  return (
    <Tab.Navigator screenOptions={screenOptions} screenLayout={renderScreenLayout} tabBar={renderTabBar}>
      <Tab.Screen name='Library' component={LibraryScreen} />
      <Tab.Screen name='Plan' getComponent={() => PlanScreen} />
      <Tab.Screen name='Shopping' getComponent={() => ShoppingListScreen} />
      <Tab.Screen name='Timers' getComponent={() => TimersScreen} />
    </Tab.Navigator>
  )
}

function AppNavigator() {
  const { editor } = useAppStores()
  const theme = createNavigationTheme(usePalette())
  const navigationRef = useNavigationContainerRef()
  const handleNavigation = useMessageDismissal(navigationRef)
  useTimersLink(navigationRef)
  useRequestedRoute(navigationRef)

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={handleNavigation}
      onStateChange={handleNavigation}
      initialState={editor.hasUnsavedWork ? DRAFT_STATE : undefined}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
        <Stack.Screen name='Tabs' component={TabScreens} />
        <Stack.Screen name='SearchResults' getComponent={() => SearchResultsScreen} />
        <Stack.Screen name='RecipeDetail' getComponent={() => RecipeDetailScreen} />
        <Stack.Screen name='Timeline' getComponent={() => TimelineScreen} />
        <Stack.Screen name='Settings' getComponent={() => SettingsScreen} />
        <Stack.Screen name='About' getComponent={() => AboutScreen} />
        <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
          <Stack.Screen name='CookMode' getComponent={() => CookModeScreen} />
          <Stack.Screen name='TimersPanel' getComponent={() => TimersPanelScreen} />
          <Stack.Screen name='Import' getComponent={() => ImportScreen} />
          <Stack.Screen name='RecipeEditor' getComponent={() => RecipeEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  )
}

export default memo(AppNavigator)
