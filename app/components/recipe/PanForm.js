import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import {
  computePanRatio,
  createPan,
  formatPan,
  PAN_SIZES,
  parsePanSide,
  SIDES_BY_PAN_SHAPE,
} from '../../domain/quantity/pans'
import { isRatioInRange } from '../../domain/quantity/ratio'
import { formatSize, getSizeUnitName } from '../../domain/quantity/sizes'
import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import ButtonRow from '../core/ButtonRow'
import ChoiceChips from '../core/ChoiceChips'
import NumberField from '../core/NumberField'
import SegmentedControl from '../core/SegmentedControl'

function PanForm({ recipe, onClose }) {
  const { t } = useTranslation()
  const session = useAppStores().sessions.getSession(recipe.id)
  const { displayOptions } = session
  const { language, unitSystem } = displayOptions
  const currentPan = session.pan ?? recipe.pan
  const [shape, setShape] = useState(currentPan.shape)
  const [textsBySide, setTextsBySide] = useState({ diameterCm: '', widthCm: '', lengthCm: '' })
  const [errorsBySide, setErrorsBySide] = useState({})
  const { unit, minSide, maxSide, [shape]: commonSizes } = PAN_SIZES[unitSystem]
  const sides = SIDES_BY_PAN_SHAPE[shape]
  const getPanLabel = pan => formatPan(pan, displayOptions)
  const getSizeLabel = values => getPanLabel(createPan(values, unit))

  function applySize(values) {
    const pan = createPan(values, unit)
    const ratio = computePanRatio(recipe.pan, pan)
    if (!isRatioInRange(ratio)) return setErrorsBySide({ [sides[0]]: t('scale.errors.outOfRange') })

    // A 26 cm pan is shown as 10 in, so choosing 10 in means the recipe's own pan.
    if (getPanLabel(pan) === getPanLabel(recipe.pan)) session.setRatio(1)
    else session.setPan(pan, ratio)
    onClose()
  }

  function applyTypedSize() {
    const values = sides.map(side => parsePanSide(textsBySide[side], displayOptions))
    const invalidSide = sides[values.indexOf(null)]
    if (!invalidSide) return applySize(values)

    const [minSize, maxSize] = [minSide, maxSide].map(side => formatSize({ values: [side], unit }, language))
    setErrorsBySide({ [invalidSide]: t('scale.errors.invalidPanSize', { minSize, maxSize }) })
  }

  return (
    <>
      <AppText>{t(`scale.pan.original.${recipe.pan.shape}`, { size: getPanLabel(recipe.pan) })}</AppText>
      <SegmentedControl
        label={t('scale.pan.shape')}
        options={Object.keys(SIDES_BY_PAN_SHAPE)}
        value={shape}
        getOptionLabel={option => t(`scale.pan.shapes.${option}`)}
        onChange={setShape}
      />
      <ChoiceChips
        options={commonSizes}
        value={commonSizes.find(values => getSizeLabel(values) === getPanLabel(currentPan))}
        getOptionLabel={getSizeLabel}
        onChange={applySize}
      />
      <View style={styles.fields}>
        {sides.map(side => (
          <NumberField
            key={side}
            label={`${t(`scale.pan.sides.${side}`)} (${getSizeUnitName(unit, language)})`}
            value={textsBySide[side]}
            errorText={errorsBySide[side]}
            onChangeText={text => setTextsBySide({ ...textsBySide, [side]: text })}
            onSubmitEditing={applyTypedSize}
            style={styles.field}
          />
        ))}
      </View>
      <ButtonRow>
        <AppButton label={t('scale.apply')} onPress={applyTypedSize} />
        <AppButton variant='plain' label={t('common.cancel')} onPress={onClose} />
      </ButtonRow>
    </>
  )
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: 12 },
  field: { flex: 1 },
})

export default observer(PanForm)
