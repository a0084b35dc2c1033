import { AtkinsonHyperlegibleMono_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-mono/700Bold'
import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular'
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold'
import { EBGaramond_400Regular } from '@expo-google-fonts/eb-garamond/400Regular'
import { EBGaramond_500Medium } from '@expo-google-fonts/eb-garamond/500Medium'
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'

export const FONT_ASSETS = {
  AtkinsonHyperlegibleMono_700Bold,
  AtkinsonHyperlegibleNext_400Regular,
  AtkinsonHyperlegibleNext_700Bold,
  EBGaramond_400Regular,
  EBGaramond_500Medium,
  MaterialDesignIcons,
}
