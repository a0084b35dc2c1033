import { requireNativeModule } from 'expo'
import { addHingeListener, getHinge } from 'expo-hinge'
import { useAnimatedHinge } from 'expo-hinge/reanimated'
import { PixelRatio } from 'react-native'

// React Native lays out with one process-wide density, so that value converts the pixels, whatever the display.
function toFold(feature) {
  if (!feature) return null
  const density = PixelRatio.get()
  const { isHorizontal, x, y, width, height } = feature
  return {
    orientation: isHorizontal ? 'horizontal' : 'vertical',
    bounds: { x: x / density, y: y / density, width: width / density, height: height / density },
  }
}

export function createPosture() {
  const foldingFeature = requireNativeModule('FoldingFeature')

  return {
    useAnimatedHinge,
    subscribeToPosture(listener) {
      const emitPosture = () => listener({ hinge: getHinge(), fold: toFold(foldingFeature.getFeature()) })
      const subscriptions = [addHingeListener(emitPosture), foldingFeature.addListener('featureChange', emitPosture)]
      emitPosture()
      return () => subscriptions.forEach(subscription => subscription.remove())
    },
  }
}
