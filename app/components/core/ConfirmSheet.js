import { useTranslation } from 'react-i18next'

import AppButton from './AppButton'
import AppText from './AppText'
import ButtonRow from './ButtonRow'
import Sheet from './Sheet'

export default function ConfirmSheet({ title, message, confirmLabel, cancelLabel, onConfirm, onDismiss }) {
  const { t } = useTranslation()
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <AppText>{message}</AppText>
      <ButtonRow>
        <AppButton label={confirmLabel} onPress={onConfirm} />
        <AppButton variant='plain' label={cancelLabel ?? t('common.cancel')} onPress={onDismiss} />
      </ButtonRow>
    </Sheet>
  )
}
