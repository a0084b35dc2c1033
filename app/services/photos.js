import { Camera } from 'expo-camera'
import { File } from 'expo-file-system'
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker'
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

/** Resolves to the URI of a copy in the cache directory, or to null if the user cancels. */
async function pickSinglePhoto(launchPicker) {
  const { canceled, assets } = await launchPicker({ mediaTypes: ['images'] })
  return canceled ? null : assets[0].uri
}

export const photos = {
  getCameraPermission: async () => toPermissionState(await Camera.getCameraPermissionsAsync()),
  requestCameraPermission: async () => toPermissionState(await Camera.requestCameraPermissionsAsync()),
  pickPhotos,
  pickPhoto: () => pickSinglePhoto(launchImageLibraryAsync),
  takePhoto: () => pickSinglePhoto(launchCameraAsync),
  deletePickedPhoto: uri => new File(uri).delete(),
  CameraPreview,
}
