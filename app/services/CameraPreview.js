import { CameraView } from 'expo-camera'
import { useImperativeHandle, useRef } from 'react'

/** iOS crops the photo to the preview's bounds, so `style` should have the aspect ratio of a page. */
export function CameraPreview({ ref, style, onReady, onError }) {
  const cameraRef = useRef(null)

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const photo = await cameraRef.current.takePictureAsync()
        return photo.uri
      },
    }),
    [],
  )

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing='back'
      mode='picture'
      onCameraReady={onReady}
      onMountError={onError}
    />
  )
}
