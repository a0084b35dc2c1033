import { StyleSheet } from 'react-native'

import { PaletteContext } from '../../context/PaletteContext'
import { ironPalette } from '../../style/palettes'
import { RADIUS } from '../../style/tokens'
import Touchable from '../core/Touchable'
import RowTexts from './RowTexts'

export const MIN_IRON_CARD_WIDTH = 220
export const IRON_CARD_PICTURE_SIZE = 56

/** A carousel card in the colors of cast iron. `children` are its picture or emblem. */
export default function IronCard({ title, caption, onPress, children }) {
  return (
    <PaletteContext value={ironPalette}>
      <Touchable fill='surface' aria-label={title} accessibilityHint={caption} onPress={onPress} style={styles.card}>
        {children}
        <RowTexts title={title} caption={caption} style={styles.texts} />
      </Touchable>
    </PaletteContext>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minWidth: MIN_IRON_CARD_WIDTH,
    maxWidth: 280,
    padding: 10,
    paddingRight: 16,
    borderRadius: RADIUS,
  },
  texts: { flexShrink: 1 },
})
