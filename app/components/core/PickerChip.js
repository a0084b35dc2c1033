import { useState } from 'react'

import Chip from './Chip'
import OptionSheet from './OptionSheet'

/** A chip that shows the current `value` and opens an OptionSheet. */
export default function PickerChip({ isSelected, ...sheetProps }) {
  const { title, value, getOptionLabel } = sheetProps
  const [isOpen, setOpen] = useState(false)
  return (
    <>
      <Chip
        icon='chevron-down'
        label={getOptionLabel(value)}
        aria-label={`${title}: ${getOptionLabel(value)}`}
        isSelected={isSelected}
        onPress={() => setOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onDismiss={() => setOpen(false)} />}
    </>
  )
}
