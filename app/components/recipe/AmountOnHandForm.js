import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import { computeOnHandRatio, formatOnHandUnit, getOnHandBasis } from '../../domain/recipe/amountOnHand'
import { useIngredientDisplay } from '../../hooks/useIngredientDisplay'
import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import ButtonRow from '../core/ButtonRow'
import NumberField from '../core/NumberField'

function getSummaryKey({ rowCount, hasEggParts }) {
  if (hasEggParts) return 'scale.currentEggTotal'
  return rowCount > 1 ? 'scale.currentTotal' : 'scale.currentAmount'
}

function AmountOnHandForm({ recipe, ingredient, onClose }) {
  const { t } = useTranslation()
  const { sessions, foodIndex } = useAppStores()
  const session = sessions.getSession(recipe.id)
  const { quantity, ...basis } = getOnHandBasis(recipe, ingredient, foodIndex)
  const display = useIngredientDisplay(recipe, { ...ingredient, ...quantity })
  const [text, setText] = useState('')
  const [errorCode, setErrorCode] = useState(null)

  function applyAmount() {
    const result = computeOnHandRatio(text, quantity, { ...session.displayOptions, ingredient })
    if (result.errorCode) return setErrorCode(result.errorCode)
    session.setRatio(result.ratio, ingredient.id)
    onClose()
  }

  return (
    <>
      <AppText>
        {t(getSummaryKey(basis), {
          amount: display.quantityText,
          name: display.name,
        })}
      </AppText>
      <NumberField
        autoFocus
        label={t('scale.onHandLabel')}
        suffix={formatOnHandUnit(quantity, session.displayOptions)}
        value={text}
        errorText={errorCode && t(`scale.errors.${errorCode}`)}
        onChangeText={setText}
        onSubmitEditing={applyAmount}
      />
      <ButtonRow>
        <AppButton label={t('scale.apply')} onPress={applyAmount} />
        <AppButton variant='plain' label={t('common.cancel')} onPress={onClose} />
      </ButtonRow>
    </>
  )
}

export default observer(AmountOnHandForm)
