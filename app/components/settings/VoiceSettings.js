import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { LANGUAGES } from '../../domain/recipe/enums'
import { VOICE_PHRASES } from '../../domain/voice/voiceVocabulary'
import AppText from '../core/AppText'
import ChoiceChips from '../core/ChoiceChips'
import ListRow from '../core/ListRow'
import Notice from '../core/Notice'
import SectionHeading from '../core/SectionHeading'
import Sheet from '../core/Sheet'
import SwitchRow from './SwitchRow'

function VoiceSettings() {
  const { t } = useTranslation()
  const { device, settings, voice } = useAppStores()
  const [isPhraseListOpen, setPhraseListOpen] = useState(false)
  const { voiceLanguage } = settings.values

  return (
    <>
      <SectionHeading title={t('voice.title')} />
      <SwitchRow
        icon='microphone-outline'
        label={t('voice.commands')}
        description={t('voice.commandsHint')}
        isOn={voice.isEnabled}
        onToggle={voice.toggleVoice}
      />
      {voice.status === 'denied' && (
        <Notice
          icon='shield-alert-outline'
          text={t('voice.microphoneDenied')}
          actionLabel={t('common.openSettings')}
          onAction={device.openSystemSettings}
        />
      )}
      <ChoiceChips
        label={t('voice.language')}
        options={LANGUAGES}
        value={voiceLanguage}
        getOptionLabel={language => t('languageName', { lng: language })}
        onChange={voice.setVoiceLanguage}
      />
      <ListRow icon='message-text-outline' label={t('voice.phrases')} onPress={() => setPhraseListOpen(true)} />
      {isPhraseListOpen && (
        <Sheet title={t('voice.phrases')} onDismiss={() => setPhraseListOpen(false)}>
          {Object.entries(VOICE_PHRASES[voiceLanguage]).map(([command, [first, second]]) => (
            <View key={command}>
              <AppText variant='bodyBold'>{t('voice.phrasePair', { first, second })}</AppText>
              <AppText variant='caption' tone='secondaryText'>
                {t(`voice.descriptions.${command}`)}
              </AppText>
            </View>
          ))}
        </Sheet>
      )}
    </>
  )
}

export default observer(VoiceSettings)
