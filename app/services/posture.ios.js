import { addHingeListener, getHinge } from 'expo-hinge'
import { useAnimatedHinge } from 'expo-hinge/reanimated'

export function createPosture() {
  return {
    useAnimatedHinge,
    subscribeToPosture(listener) {
      const subscription = addHingeListener(({ hinge }) => listener({ hinge, fold: null }))
      listener({ hinge: getHinge(), fold: null })
      return () => subscription.remove()
    },
  }
}
