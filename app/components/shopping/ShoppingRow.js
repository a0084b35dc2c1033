import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { getContributingRecipeIds } from '../../domain/shopping/contributions'
import { getPurchaseHint } from '../../domain/shopping/describeShoppingItem'
import { useComputed } from '../../hooks/useComputed'
import { LARGE_TARGET_SIZE } from '../../style/tokens'
import IconButton from '../core/IconButton'
import ShoppingCheckRow from './ShoppingCheckRow'

/** Returns what to buy for `item`, or else the recipes that share it. */
function formatCaption(item, { t, recipes, shopping }) {
  const hint = getPurchaseHint(item, shopping.displayOptions)
  if (hint) return t(hint.isExact ? 'shopping.exactPurchase' : 'shopping.approximatePurchase', hint)
  const recipeIds = getContributingRecipeIds([item])
  return recipeIds.length > 1
    ? recipes
        .getSummaries(recipeIds)
        .map(({ title }) => title[shopping.displayOptions.language])
        .join(', ')
    : ''
}

/** A row observes only its own line. With `dragGesture`, its edit button is also the handle for dragging. */
function ShoppingRow({ itemId, isAtHome = false, dragGesture, onEdit, style, onLayout }) {
  const { t } = useTranslation()
  const { recipes, shopping } = useAppStores()
  const palette = usePalette()
  const item = useComputed(() => shopping.getItem(itemId))
  if (item === null) return null

  const { name } = shopping.describeItem(item)
  const caption = formatCaption(item, { t, recipes, shopping })
  const editButton = (
    <IconButton
      icon='dots-horizontal'
      tone='secondaryText'
      label={t('shopping.editItem', { name })}
      onPress={() => onEdit(itemId)}
      style={styles.button}
    />
  )

  return (
    <View style={[styles.row, { borderColor: palette.border }, style]} onLayout={onLayout}>
      <ShoppingCheckRow item={item} caption={caption} style={styles.checkRow} />
      {isAtHome && (
        <IconButton
          icon='basket-plus-outline'
          tone='accent'
          label={t('shopping.buyThisTime', { name })}
          onPress={() => shopping.markNeeded(item)}
          style={styles.button}
        />
      )}
      {dragGesture ? (
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} testID='drag-handle'>
            {editButton}
          </View>
        </GestureDetector>
      ) : (
        editButton
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
  checkRow: { flex: 1 },
  button: { height: LARGE_TARGET_SIZE },
})

export default observer(ShoppingRow)
