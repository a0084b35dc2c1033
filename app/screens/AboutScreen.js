import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import fontLicenses from '../../assets/generated/fontLicenses.json'
import AppText from '../components/core/AppText'
import ListRow from '../components/core/ListRow'
import SectionHeading from '../components/core/SectionHeading'
import Sheet from '../components/core/Sheet'
import Wordmark from '../components/core/Wordmark'
import FormScrollView from '../components/layout/FormScrollView'
import ScreenFooter from '../components/layout/ScreenFooter'
import ScreenFrame from '../components/layout/ScreenFrame'
import ScreenHeader from '../components/layout/ScreenHeader'
import PrivacyPolicyLink from '../components/settings/PrivacyPolicyLink'
import { useAppStores } from '../context/AppContext'

export default function AboutScreen({ navigation }) {
  const { t } = useTranslation()
  const { appVersion } = useAppStores().services.device
  const [openLicense, setOpenLicense] = useState(null)

  return (
    <ScreenFrame>
      <ScreenHeader title={t('about.title')} onBack={navigation.goBack} />
      <FormScrollView>
        <Wordmark caption={t('about.version', { version: appVersion })} />
        {['recipes', 'pictures', 'privacy'].map(topic => (
          <View key={topic}>
            <SectionHeading title={t(`about.${topic}.title`)} />
            <AppText>{t(`about.${topic}.text`)}</AppText>
          </View>
        ))}
        <PrivacyPolicyLink />
        <SectionHeading title={t('about.fontLicenses')} />
        {fontLicenses.map(license => (
          <ListRow
            key={license.fontName}
            icon='format-font'
            label={license.fontName}
            description={license.licenseName}
            onPress={() => setOpenLicense(license)}
          />
        ))}
      </FormScrollView>
      <ScreenFooter />
      {openLicense && (
        <Sheet title={openLicense.fontName} onDismiss={() => setOpenLicense(null)}>
          <AppText variant='caption'>{openLicense.text}</AppText>
        </Sheet>
      )}
    </ScreenFrame>
  )
}
