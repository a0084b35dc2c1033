import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { formatRatio } from '../../domain/quantity/ratio'
import { UNIT_SYSTEMS } from '../../domain/recipe/enums'
import { MIN_TARGET_SIZE, RADIUS } from '../../style/tokens'
import AppText from '../core/AppText'
import IconButton from '../core/IconButton'
import Material from '../core/Material'
import SegmentedControl from '../core/SegmentedControl'
import RatioDial from './RatioDial'
import YieldStepper from './YieldStepper'

const DialRow = observer(function DialRow({ session }) {
  const { t, i18n } = useTranslation()
  return (
    <>
      <AppText variant='digits' style={styles.ratio}>{`×${formatRatio(session.ratio, i18n.language)}`}</AppText>
      <RatioDial session={session} />
      <IconButton
        icon='restore'
        label={t('scale.reset')}
        disabled={!session.isScaled}
        onPress={() => session.setRatio(1)}
      />
    </>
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
        <DialRow session={session} />
      </Material>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { gap: 8, marginBottom: -6 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  // Without a height, Yoga measures the growing segments at full width and reserves a second line for them.
  unitControl: { flexGrow: 1, height: MIN_TARGET_SIZE },
  dialCard: { flexDirection: 'row', alignItems: 'center', paddingRight: 2, borderRadius: RADIUS },
  ratio: { paddingLeft: 14, paddingRight: 10 },
})

export default observer(ScalePanel)
