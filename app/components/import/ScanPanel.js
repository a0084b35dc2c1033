import { useIsFocused } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import IconButton from '../core/IconButton'
import Notice from '../core/Notice'
import CameraPanel from './CameraPanel'

const PhotoThumbnails = observer(function PhotoThumbnails() {
  const { t } = useTranslation()
  const { importer } = useAppStores()
  const palette = usePalette()
  return (
    <View style={styles.thumbnails}>
      {importer.photoUris.map((uri, index) => (
        <View
          key={uri}
          style={[
            styles.thumbnail,
            { borderColor: uri === importer.unreadablePhotoUri ? palette.error : palette.border },
          ]}
        >
          <Image
            source={{ uri }}
            alt={t('import.photo', { number: index + 1 })}
            resizeMethod='resize'
            style={styles.image}
          />
          <IconButton
            icon='close'
            label={t('import.removePhoto', { number: index + 1 })}
            onPress={() => importer.removePhoto(uri)}
          />
        </View>
      ))}
    </View>
  )
})

function ScanPanel({ onReviewReady }) {
  const { t } = useTranslation()
  const { importer, device } = useAppStores()
  const isFocused = useIsFocused()
  const { cameraPermission, photoUris } = importer

  useEffect(() => {
    importer.refreshCameraPermission()
  }, [importer, device.foregroundSinceMs])

  useEffect(() => importer.stopRecognition, [importer])

  async function recognizePhotos() {
    if (await importer.recognizePhotos()) onReviewReady()
  }

  return (
    <>
      <AppText tone='secondaryText'>{t('import.scanHint')}</AppText>
      {cameraPermission === 'granted' && isFocused && <CameraPanel />}
      {cameraPermission === 'undetermined' && (
        <Notice
          icon='camera-outline'
          text={t('import.cameraReason')}
          actionLabel={t('import.allowCamera')}
          onAction={importer.requestCameraPermission}
        />
      )}
      {cameraPermission === 'denied' && (
        <Notice
          icon='shield-alert-outline'
          text={t('import.cameraDenied')}
          actionLabel={t('common.openSettings')}
          onAction={device.openSystemSettings}
        />
      )}
      {photoUris.length > 0 && <PhotoThumbnails />}
      {photoUris.length > 0 && (
        <AppButton label={t('import.recognize')} isBusy={importer.isRecognizing} onPress={recognizePhotos} />
      )}
      <AppButton
        variant='tonal'
        icon='image-multiple-outline'
        label={t('import.pickPhotos')}
        onPress={importer.pickPhotos}
      />
    </>
  )
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  thumbnail: { flexDirection: 'row', alignItems: 'center', borderWidth: 2, borderRadius: 8, overflow: 'hidden' },
  image: { width: 54, height: 72 },
})

export default observer(ScanPanel)
