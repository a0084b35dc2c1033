import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import ChoiceChips from '../components/core/ChoiceChips'
import ListRow from '../components/core/ListRow'
import SectionHeading from '../components/core/SectionHeading'
import FormScrollView from '../components/layout/FormScrollView'
import ScreenFooter from '../components/layout/ScreenFooter'
import ScreenFrame from '../components/layout/ScreenFrame'
import ScreenHeader from '../components/layout/ScreenHeader'
import SwitchRow from '../components/settings/SwitchRow'
import TransferSettings from '../components/settings/TransferSettings'
import VoiceSettings from '../components/settings/VoiceSettings'
import { useAppStores } from '../context/AppContext'
import { LANGUAGES, UNIT_SYSTEMS } from '../domain/recipe/enums'

function SettingsScreen({ navigation }) {
  const { t } = useTranslation()
  const { values, setLanguage, updateSettings } = useAppStores().settings
  const getSwitchProps = name => ({ isOn: values[name], onToggle: () => updateSettings({ [name]: !values[name] }) })

  return (
    <ScreenFrame>
      <ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />
      <FormScrollView>
        <ChoiceChips
          label={t('settings.language')}
          options={LANGUAGES}
          value={values.language}
          getOptionLabel={language => t('languageName', { lng: language })}
          onChange={setLanguage}
        />
        <ChoiceChips
          label={t('settings.defaultUnits')}
          options={UNIT_SYSTEMS}
          value={values.defaultUnits}
          getOptionLabel={unitSystem => t(`unitSystems.${unitSystem}`)}
          onChange={defaultUnits => updateSettings({ defaultUnits })}
        />
        <SectionHeading title={t('tabs.Timers')} />
        <SwitchRow
          icon='bell-outline'
          label={t('settings.chime')}
          description={t('settings.chimeHint')}
          {...getSwitchProps('chime')}
        />
        <SwitchRow
          icon='vibrate'
          label={t('settings.haptics')}
          description={t('settings.hapticsHint')}
          {...getSwitchProps('haptics')}
        />
        <VoiceSettings />
        <TransferSettings />
        <SectionHeading title='Simmerfold' />
        <ListRow
          icon='information-outline'
          label={t('about.title')}
          description={t('about.hint')}
          onPress={() => navigation.navigate('About')}
        />
      </FormScrollView>
      <ScreenFooter />
    </ScreenFrame>
  )
}

export default observer(SettingsScreen)
