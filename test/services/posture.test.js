import { requireNativeModule } from 'expo'
import { addHingeListener, getHinge } from 'expo-hinge'
import { PixelRatio, Platform } from 'react-native'
import { createPosture } from '../../app/services/posture'
import { createNativeEmitter } from './support/createNativeEmitter'

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }))
jest.mock('expo-hinge/reanimated', () => ({ useAnimatedHinge: jest.fn() }))
jest.mock('expo-hinge', () => ({ addHingeListener: jest.fn(), getHinge: jest.fn() }))

const HALF_OPEN_HINGE = { angle: 90, status: 'partiallyOpen' }

function subscribeToPosture({ initialHinge = null } = {}) {
  const emitter = createNativeEmitter()
  const nativeModule = { addListener: emitter.addListener, getFeature: jest.fn(() => null) }
  requireNativeModule.mockImplementation(name => ({ FoldingFeature: nativeModule })[name])
  addHingeListener.mockImplementation(callback => emitter.addListener('hingeChange', callback))
  getHinge.mockReturnValue(initialHinge)
  const listener = jest.fn()
  return {
    listener,
    unsubscribe: createPosture().subscribeToPosture(listener),
    emitHinge(hinge) {
      getHinge.mockReturnValue(hinge)
      emitter.emit('hingeChange', { hinge })
    },
    emitFeature(feature) {
      nativeModule.getFeature.mockReturnValue(feature)
      emitter.emit('featureChange', {})
    },
  }
}

test.each([null, HALF_OPEN_HINGE])('subscribeToPosture emits the current hinge %j at once', hinge => {
  const { listener } = subscribeToPosture({ initialHinge: hinge })

  expect(listener.mock.calls).toEqual([[{ hinge, fold: null }]])
})

test('a hinge change is emitted', () => {
  const { listener, emitHinge } = subscribeToPosture()

  emitHinge(HALF_OPEN_HINGE)

  expect(listener).toHaveBeenLastCalledWith({ hinge: HALF_OPEN_HINGE, fold: null })
})

test.each([
  [
    'horizontal',
    { isHorizontal: true, x: 0, y: 1320, width: 1080, height: 0 },
    { x: 0, y: 440, width: 360, height: 0 },
  ],
  [
    'vertical',
    { isHorizontal: false, x: 900, y: 0, width: 30, height: 2100 },
    { x: 300, y: 0, width: 10, height: 700 },
  ],
])('a %s fold is emitted in dp on Android, and the fold stays null on iOS', (orientation, feature, bounds) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3)
  const { listener, emitFeature } = subscribeToPosture({ initialHinge: HALF_OPEN_HINGE })

  emitFeature(feature)

  const fold = Platform.OS === 'android' ? { orientation, bounds } : null
  expect(listener).toHaveBeenLastCalledWith({ hinge: HALF_OPEN_HINGE, fold })
})

test('nothing is emitted after unsubscribing', () => {
  const { listener, unsubscribe, emitHinge, emitFeature } = subscribeToPosture()

  unsubscribe()
  emitHinge(HALF_OPEN_HINGE)
  emitFeature(null)

  expect(listener).toHaveBeenCalledTimes(1)
})
