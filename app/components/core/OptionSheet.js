import ChoiceChips from './ChoiceChips'
import Sheet from './Sheet'

/** A sheet of ChoiceChips that closes on a choice. */
export default function OptionSheet({ title, onChange, onDismiss, ...choiceProps }) {
  function selectOption(option) {
    onChange(option)
    onDismiss()
  }

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <ChoiceChips {...choiceProps} onChange={selectOption} />
    </Sheet>
  )
}
