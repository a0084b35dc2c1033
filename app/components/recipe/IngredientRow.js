import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { useIngredientDisplay } from '../../hooks/useIngredientDisplay'
import { LARGE_TARGET_SIZE } from '../../style/tokens'
import AppText from '../core/AppText'
import Touchable from '../core/Touchable'
import QuantityText from './QuantityText'

const AMOUNT_WIDTH = 92

function IngredientRow({ recipe, ingredient, amountHint, onPressAmount }) {
  const { sessions } = useAppStores()
  const palette = usePalette()
  const display = useIngredientDisplay(recipe, ingredient)
  const isOnHand = sessions.getSession(recipe.id).onHandIngredientId === ingredient.id

  return (
    <View testID='ingredient-row' style={[styles.row, { borderColor: palette.border }]}>
      {ingredient.amount === null ? (
        <View style={styles.amountTarget} />
      ) : (
        <Touchable
          aria-label={`${display.quantityText} ${display.name}`}
          accessibilityHint={amountHint}
          onPress={() => onPressAmount(ingredient)}
          style={styles.amountTarget}
        >
          <View style={[styles.amount, { backgroundColor: isOnHand ? palette.accentFill : palette.surface }]}>
            <QuantityText
              display={display}
              variant='bodyBold'
              tone={isOnHand ? 'onAccent' : 'accent'}
              style={styles.amountText}
            />
          </View>
        </Touchable>
      )}
      <AppText style={styles.name}>
        {display.name}
        {display.note && <AppText tone='secondaryText'>{`, ${display.note}`}</AppText>}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, borderBottomWidth: 1 },
  amountTarget: {
    justifyContent: 'center',
    minWidth: AMOUNT_WIDTH,
    maxWidth: '50%',
    minHeight: LARGE_TARGET_SIZE,
    paddingVertical: 4,
  },
  amount: { justifyContent: 'center', minHeight: 38, paddingHorizontal: 6, paddingVertical: 2, borderRadius: 8 },
  amountText: { textAlign: 'center' },
  name: { flex: 1, minWidth: 0, paddingVertical: 6 },
})

export default observer(IngredientRow)
