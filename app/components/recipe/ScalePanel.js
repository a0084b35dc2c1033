import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { getOnHandBasis } from '../../domain/quantity/amountOnHand'
import { formatRatio } from '../../domain/quantity/ratio'
import { UNIT_SYSTEMS } from '../../domain/recipe/enums'
import { useIngredientDisplay } from '../../hooks/useIngredientDisplay'
import { MIN_TARGET_SIZE, RADIUS } from '../../style/tokens'
import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import Material from '../core/Material'
import SegmentedControl from '../core/SegmentedControl'
import RatioDial from './RatioDial'
import YieldStepper from './YieldStepper'

const OnHandCaption = observer(function OnHandCaption({ recipe, ingredient }) {
  const { t } = useTranslation()
  const { quantity } = getOnHandBasis(recipe.ingredients, ingredient)
  const { quantityText, name } = useIngredientDisplay(recipe, { ...ingredient, ...quantity })
  return t('scale.onHandCaption', { amount: quantityText, name })
})

const RatioSummary = observer(function RatioSummary({ recipe, session }) {
  const { t, i18n } = useTranslation()
  const onHandIngredient = recipe.ingredients.find(
    ({ id, amount }) => id === session.onHandIngredientId && amount !== null,
  )
  return (
    <View style={styles.summary}>
      <AppText variant='digits'>{`×${formatRatio(session.ratio, i18n.language)}`}</AppText>
      <AppText variant='caption' tone='secondaryText' style={styles.caption}>
        {onHandIngredient ? <OnHandCaption recipe={recipe} ingredient={onHandIngredient} /> : t('scale.dialHint')}
      </AppText>
      {/* Reset always takes its space, or its appearing could wrap the line and move the dial during a drag. */}
      <View aria-hidden={!session.isScaled} style={!session.isScaled && styles.invisible}>
        <AppButton variant='link' label={t('scale.reset')} onPress={() => session.setRatio(1)} />
      </View>
    </View>
  )
})

function ScalePanel({ recipe }) {
  const { t } = useTranslation()
  const session = useAppStores().sessions.getSession(recipe.id)
  return (
    <View style={styles.panel}>
      <View style={styles.controls}>
        <YieldStepper recipe={recipe} session={session} />
        <SegmentedControl
          label={t('settings.units')}
          options={UNIT_SYSTEMS}
          value={session.unitSystem}
          getOptionLabel={unitSystem => t(`unitSystems.${unitSystem}`)}
          onChange={session.setUnitSystem}
          style={styles.unitControl}
        />
      </View>
      <Material kind='iron' style={styles.dialCard}>
        <RatioSummary recipe={recipe} session={session} />
        <RatioDial session={session} />
      </Material>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { gap: 10 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // Without a height, Yoga measures the growing segments at full width and reserves a second line for them.
  unitControl: { flexGrow: 1, height: MIN_TARGET_SIZE },
  dialCard: { paddingTop: 4, paddingBottom: 8, borderRadius: RADIUS },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 10,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
  },
  invisible: { opacity: 0, pointerEvents: 'none' },
  caption: { flexGrow: 1, flexBasis: 90 },
})

export default observer(ScalePanel)
