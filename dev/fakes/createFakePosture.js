import { makeMutable } from 'react-native-reanimated'

import { createEmitter } from './createEmitter'

/** Emits an overriding posture, or while there is none, that of `deviceService`. */
export function createFakePosture(deviceService) {
  const emitter = createEmitter()
  const animatedHinge = makeMutable(null)
  let devicePosture = { hinge: null, fold: null }
  let postureOverride = null

  function overridePosture(posture) {
    postureOverride = posture
    animatedHinge.set((postureOverride ?? devicePosture).hinge)
    emitter.emit(postureOverride ?? devicePosture)
  }

  deviceService?.subscribeToPosture(posture => {
    devicePosture = posture
    overridePosture(postureOverride)
  })

  return {
    useAnimatedHinge: () => animatedHinge,
    subscribeToPosture(listener) {
      listener(postureOverride ?? devicePosture)
      return emitter.subscribe(listener)
    },
    overridePosture,
    overrideAngle(angle) {
      if (postureOverride?.hinge) overridePosture({ ...postureOverride, hinge: { ...postureOverride.hinge, angle } })
    },
  }
}
