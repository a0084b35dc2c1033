import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import Sheet from '../core/Sheet'

export default function PrivacyPolicyLink() {
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)
  return (
    <>
      <AppButton variant='link' label={t('privacy.title')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('privacy.title')} onDismiss={() => setOpen(false)}>
          {Object.values(t('privacy.sections', { returnObjects: true })).map(({ title, text }) => (
            <View key={title}>
              <AppText role='heading' variant='bodyBold'>
                {title}
              </AppText>
              <AppText>{text}</AppText>
            </View>
          ))}
        </Sheet>
      )}
    </>
  )
}
