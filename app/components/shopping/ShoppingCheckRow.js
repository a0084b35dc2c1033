import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { preventBreakAfterNumbers } from '../../domain/text/preventBreakAfterNumbers'
import AppText from '../core/AppText'
import CheckRow from '../core/CheckRow'

function ShoppingCheckRow({ item, caption, ...checkRowProps }) {
  const { shopping } = useAppStores()
  const { name, quantityText, text } = shopping.describeItem(item)
  const tone = item.checked ? 'secondaryText' : 'text'

  return (
    <CheckRow
      label={text}
      accessibilityHint={caption}
      isChecked={item.checked}
      onToggle={() => shopping.toggleItem(item.id)}
      {...checkRowProps}
    >
      <AppText variant='large' tone={tone} style={item.checked && styles.checked}>
        {name}
        {quantityText !== '' && (
          <AppText variant='largeBold' tone={tone}>{` ${preventBreakAfterNumbers(quantityText)}`}</AppText>
        )}
      </AppText>
      {caption ? (
        <AppText variant='caption' tone='secondaryText' numberOfLines={1}>
          {caption}
        </AppText>
      ) : null}
    </CheckRow>
  )
}

const styles = StyleSheet.create({
  checked: { textDecorationLine: 'line-through' },
})

export default observer(ShoppingCheckRow)
