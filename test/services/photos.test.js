import { render } from '@testing-library/react-native'
import { CameraView } from 'expo-camera'
import { File } from 'expo-file-system'
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker'
import { createRef } from 'react'
import { photos } from '../../app/services/photos'

jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ delete: jest.fn() })) }))
jest.mock('expo-camera', () => ({
  CameraView: jest.fn(() => null),
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
    requestCameraPermissionsAsync: async () => ({ status: 'denied', canAskAgain: false }),
  },
}))

test('getCameraPermission returns the current state', async () => {
  expect(await photos.getCameraPermission()).toBe('undetermined')
})

test('requestCameraPermission returns the result of the prompt', async () => {
  expect(await photos.requestCameraPermission()).toBe('denied')
})

test('pickPhotos returns the URIs in selection order', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///b' }, { uri: 'file:///a' }] })

  expect(await photos.pickPhotos()).toEqual(['file:///b', 'file:///a'])
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
  })
})

describe.each([
  ['pickPhoto', launchImageLibraryAsync],
  ['takePhoto', launchCameraAsync],
])('%s', (methodName, launchPicker) => {
  test('returns the URI of one image', async () => {
    launchPicker.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a' }] })

    expect(await photos[methodName]()).toBe('file:///a')
    expect(launchPicker).toHaveBeenLastCalledWith({ mediaTypes: ['images'] })
  })

  test('returns null when cancelled', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null })

    expect(await photos[methodName]()).toBeNull()
  })
})

test('deletePickedPhoto deletes the file at the URI', () => {
  photos.deletePickedPhoto('file:///a')

  expect(File).toHaveBeenCalledWith('file:///a')
  expect(File.mock.results[0].value.delete).toHaveBeenCalledTimes(1)
})

test('pickPhotos returns no URI when cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await photos.pickPhotos()).toEqual([])
})

test('CameraPreview shows the back camera and forwards its callbacks', async () => {
  const props = { style: { aspectRatio: 0.75 }, onReady: jest.fn(), onError: jest.fn() }

  await render(<photos.CameraPreview {...props} />)

  expect(CameraView.mock.lastCall[0]).toEqual({
    ref: expect.anything(),
    style: props.style,
    facing: 'back',
    mode: 'picture',
    onCameraReady: props.onReady,
    onMountError: props.onError,
  })
})

test('takePhoto resolves to the URI of the picture', async () => {
  const previewRef = createRef()
  await render(<photos.CameraPreview ref={previewRef} />)
  const [{ ref: cameraRef }] = CameraView.mock.lastCall
  cameraRef.current = { takePictureAsync: async () => ({ uri: 'file:///page.jpg' }) }

  expect(await previewRef.current.takePhoto()).toBe('file:///page.jpg')
})
