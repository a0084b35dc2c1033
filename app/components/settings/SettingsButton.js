import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import IconButton from '../core/IconButton'

export default function SettingsButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return <IconButton icon='cog-outline' label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
}
