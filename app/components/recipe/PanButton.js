import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import { formatPan } from '../../domain/quantity/pans'
import Chip from '../core/Chip'
import Sheet from '../core/Sheet'
import PanForm from './PanForm'

const ICONS_BY_SHAPE = { round: 'circle-outline', rectangle: 'rectangle-outline' }

function PanButton({ recipe }) {
  const { t, i18n } = useTranslation()
  const session = useAppStores().sessions.getSession(recipe.id)
  const [isOpen, setOpen] = useState(false)
  const closeSheet = () => setOpen(false)
  const pan = session.pan ?? recipe.pan
  const size = formatPan(pan, { unitSystem: session.unitSystem, language: i18n.language })

  return (
    <>
      <Chip
        icon={ICONS_BY_SHAPE[pan.shape]}
        label={t('scale.pan.button', { size })}
        accessibilityHint={t('scale.pan.title')}
        isSelected={session.pan !== null}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('scale.pan.title')} onDismiss={closeSheet}>
          <PanForm recipe={recipe} onClose={closeSheet} />
        </Sheet>
      )}
    </>
  )
}

export default observer(PanButton)
