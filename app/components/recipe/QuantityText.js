import AppText from '../core/AppText'

const MAX_INLINE_UNIT_LENGTH = 6

/** A long unit such as "yemek kaşığı" goes below the number, which keeps the column of amounts narrow. */
export default function QuantityText({ display: { amountText, unitText, quantityText }, ...textProps }) {
  if (unitText.length <= MAX_INLINE_UNIT_LENGTH) return <AppText {...textProps}>{quantityText}</AppText>
  return (
    <>
      <AppText {...textProps}>{amountText}</AppText>
      <AppText {...textProps} variant='caption'>
        {unitText.replace(' (', '\n(')}
      </AppText>
    </>
  )
}
