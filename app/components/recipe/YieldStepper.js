import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { usePalette } from '../../context/PaletteContext'
import { scaleYield, stepYieldRatio } from '../../domain/quantity/ratio'
import { formatYield } from '../../i18n/formatters'
import { LARGE_TARGET_SIZE } from '../../style/tokens'
import AppText from '../core/AppText'
import IconButton from '../core/IconButton'

// The width does not follow the text, or the row could wrap and move the dial during a drag.
const BASE_WIDTH = 124

function YieldStepper({ recipe, session }) {
  const { t, i18n } = useTranslation()
  const palette = usePalette()
  const { fontScale } = useWindowDimensions()

  function getButtonProps(direction) {
    const nextRatio = stepYieldRatio(recipe.baseYield, session.ratio, direction)
    return { isRepeatable: true, disabled: nextRatio === null, onPress: () => session.setRatio(nextRatio) }
  }

  return (
    <View style={[styles.stepper, { flexBasis: BASE_WIDTH * fontScale, backgroundColor: palette.control }]}>
      <IconButton icon='minus' label={t('scale.decrease')} {...getButtonProps(-1)} />
      <AppText variant='label' accessibilityLiveRegion='polite' style={styles.label}>
        {formatYield(scaleYield(recipe.baseYield, session.ratio), recipe.yieldUnit, { t, language: i18n.language })}
      </AppText>
      <IconButton icon='plus' label={t('scale.increase')} {...getButtonProps(1)} />
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: {
    flexGrow: 20,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: LARGE_TARGET_SIZE / 2,
  },
  // On a narrow phone the label needs the empty margins of the buttons.
  label: { flex: 1, marginHorizontal: -12, textAlign: 'center', pointerEvents: 'none' },
})

export default observer(YieldStepper)
