import { Camera } from 'expo-camera'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { CameraPreview } from './CameraPreview'
import { toPermissionState } from './toPermissionState'

// The system photo picker runs outside the app and needs no permission.
async function pickPhotos() {
  const { canceled, assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
  })
  return canceled ? [] : assets.map(asset => asset.uri)
}

export const photos = {
  getCameraPermission: async () => toPermissionState(await Camera.getCameraPermissionsAsync()),
  requestCameraPermission: async () => toPermissionState(await Camera.requestCameraPermissionsAsync()),
  pickPhotos,
  CameraPreview,
}
