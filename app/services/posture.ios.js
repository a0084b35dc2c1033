import { addHingeListener, getHinge } from 'expo-hinge'

export function createPosture() {
  return {
    subscribe(listener) {
      const subscription = addHingeListener(({ hinge }) => listener({ hinge, fold: null }))
      listener({ hinge: getHinge(), fold: null })
      return () => subscription.remove()
    },
  }
}
