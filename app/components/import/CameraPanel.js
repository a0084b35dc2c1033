import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { RADIUS } from '../../style/tokens'
import IconButton from '../core/IconButton'

export default function CameraPanel() {
  const { t } = useTranslation()
  const { importer, services } = useAppStores()
  const { CameraPreview } = services.photos
  const cameraRef = useRef(null)
  const [isReady, setReady] = useState(false)

  async function takePhoto() {
    setReady(false)
    await importer.takePhoto(cameraRef.current)
    setReady(true)
  }

  return (
    <View style={styles.frame}>
      <CameraPreview
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        onReady={() => setReady(true)}
        onError={() => importer.setError('cameraFailed')}
      />
      <IconButton
        isLarge
        icon='camera'
        fill='accentFill'
        tone='onAccent'
        label={t('import.takePhoto')}
        disabled={!isReady}
        onPress={takePhoto}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  // iOS crops the photo to the preview, so the preview has a page's proportions.
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: 280,
    aspectRatio: 3 / 4,
    padding: 12,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
})
