import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import AppButton from '../core/AppButton'
import ButtonRow from '../core/ButtonRow'
import Notice from '../core/Notice'
import RecipePicture from '../library/RecipePicture'

function PhotoControl({ recipe }) {
  const { t } = useTranslation()
  const { device, photos } = useAppStores()
  const [isCameraDenied, setCameraDenied] = useState(false)

  async function takePhoto() {
    const isGranted = await photos.requestCameraPermission()
    setCameraDenied(!isGranted)
    if (isGranted) await photos.takePhoto(recipe.id)
  }

  return (
    <>
      {photos.fileNamesByRecipeId.has(recipe.id) && (
        <View style={styles.photo}>
          <RecipePicture recipe={recipe} size={96} />
          <AppButton
            variant='link'
            icon='trash-can-outline'
            label={t('review.removePhoto')}
            onPress={() => photos.removePhoto(recipe.id)}
            style={styles.removeButton}
          />
        </View>
      )}
      {isCameraDenied && (
        <Notice
          icon='camera-off-outline'
          text={t('import.cameraDenied')}
          actionLabel={t('common.openSettings')}
          onAction={device.openSystemSettings}
        />
      )}
      <ButtonRow>
        <AppButton variant='tonal' icon='camera-outline' label={t('review.takePhoto')} onPress={takePhoto} />
        <AppButton
          variant='tonal'
          icon='image-outline'
          label={t('review.pickPhoto')}
          onPress={() => photos.pickPhoto(recipe.id)}
        />
      </ButtonRow>
    </>
  )
}

const styles = StyleSheet.create({
  photo: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  removeButton: { flexShrink: 1 },
})

export default observer(PhotoControl)
