import { useState } from 'react'

import Chip from './Chip'
import ChoiceChips from './ChoiceChips'
import Sheet from './Sheet'

/** A chip that shows the current `value` and opens a sheet of `options`. */
export default function PickerChip({ title, options, value, getOptionLabel, isSelected, onChange }) {
  const [isOpen, setOpen] = useState(false)

  function selectOption(option) {
    onChange(option)
    setOpen(false)
  }

  return (
    <>
      <Chip
        icon='chevron-down'
        label={getOptionLabel(value)}
        aria-label={`${title}: ${getOptionLabel(value)}`}
        isSelected={isSelected}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onDismiss={() => setOpen(false)}>
          <ChoiceChips options={options} value={value} getOptionLabel={getOptionLabel} onChange={selectOption} />
        </Sheet>
      )}
    </>
  )
}
