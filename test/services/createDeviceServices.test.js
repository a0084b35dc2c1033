import { requireNativeModule } from 'expo'
import { Asset } from 'expo-asset'
import { openDatabaseAsync } from 'expo-sqlite'
import { createLiveActivity } from 'expo-widgets'
import { Platform } from 'react-native'
import { createDeviceServices } from '../../app/services/createDeviceServices'
import { contentByUri } from './support/fakeExpoFileSystem'

// Metro resolves the seed to an asset id; Jest has no transform for its extension.
jest.mock('../../assets/generated/catalog.seed', () => 7, { virtual: true })
jest.mock('../../assets/generated/catalogVersion.json', () => ({ hash: 'abc123' }), { virtual: true })
jest.mock('../../assets/generated/foods.json', () => [{ id: 'onion' }], { virtual: true })
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: jest.fn(() => ({ addListener: jest.fn() })),
}))
jest.mock('expo-audio', () => ({}))
jest.mock('expo-crypto', () => ({}))
jest.mock('expo-file-system', () => require('./support/fakeExpoFileSystem'))
jest.mock('expo-notifications', () => ({}))
jest.mock('expo-speech-recognition', () => ({}))
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => 'database') }))
jest.mock('expo-text-extractor', () => ({}))
jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }))

test('creating the services loads only native modules that the platform links', () => {
  jest.clearAllMocks()

  createDeviceServices()

  expect(requireNativeModule.mock.calls.flat()).toEqual(
    Platform.select({ ios: ['StoreKitBridge'], android: ['CountdownNotification', 'FoldingFeature'] }),
  )
  expect(createLiveActivity).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }))
})

test('the catalog hash and the foods come from the generated files', () => {
  expect(createDeviceServices()).toMatchObject({ catalogHash: 'abc123', foods: [{ id: 'onion' }] })
})

test('openDatabase opens simmerfold.db', async () => {
  expect(await createDeviceServices().openDatabase()).toBe('database')
  expect(openDatabaseAsync).toHaveBeenCalledWith('simmerfold.db')
})

test('readCatalogSeed reads the local copy of the bundled asset', async () => {
  const loadAsync = jest.spyOn(Asset, 'loadAsync').mockResolvedValue([{ localUri: 'file:///cache/catalog.seed' }])
  contentByUri.set('file:///cache/catalog.seed', 'seed text')

  expect(await createDeviceServices().readCatalogSeed()).toBe('seed text')
  expect(loadAsync).toHaveBeenCalledWith(7)
})
