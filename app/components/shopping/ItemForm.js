import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import { formatQuantityFields, parseQuantityFields } from '../../domain/quantity/quantityFields'
import { AISLES } from '../../domain/recipe/enums'
import { getItemDisplayQuantity } from '../../domain/shopping/describeShoppingItem'
import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import ButtonRow from '../core/ButtonRow'
import CheckRow from '../core/CheckRow'
import ChoiceChips from '../core/ChoiceChips'
import QuantityFields from '../core/QuantityFields'
import TextField from '../core/TextField'

export default function ItemForm({ item, onClose }) {
  const { t, i18n } = useTranslation()
  const { shopping } = useAppStores()
  const quantity = getItemDisplayQuantity(item, shopping.displayOptions)
  const isInAisle = shopping.getSectionItems(item.aisle).some(({ id }) => id === item.id)
  const initialFields = {
    name: shopping.describeItem(item).name,
    aisle: item.aisle,
    isStaple: shopping.isStaple(item),
    ...formatQuantityFields(quantity, i18n.language),
  }
  const [fields, setFields] = useState(initialFields)
  const [hasAttemptedSave, setAttemptedSave] = useState(false)
  const updateFields = changes => setFields({ ...fields, ...changes })
  const isChanged = fieldName => fields[fieldName] !== initialFields[fieldName]
  const parsedQuantity = parseQuantityFields(fields, quantity, i18n.language)
  const moveItem = offset => shopping.moveItem(item.id, offset)
  const hasName = fields.name.trim() !== ''

  async function saveItem() {
    setAttemptedSave(true)
    if (!hasName || !parsedQuantity) return
    const isSaved = await shopping.editItem(item.id, {
      name: isChanged('name') ? fields.name.trim() : null,
      quantity: isChanged('amountText') || isChanged('unitText') ? parsedQuantity : null,
      aisle: isChanged('aisle') ? fields.aisle : null,
      isStaple: isChanged('isStaple') ? fields.isStaple : null,
    })
    if (isSaved) onClose()
  }

  function deleteItem() {
    onClose()
    shopping.deleteItem(item.id)
  }

  return (
    <>
      <TextField
        label={t('editor.name')}
        value={fields.name}
        errorText={hasAttemptedSave && !hasName && t('editor.errors.nameRequired')}
        onChangeText={text => updateFields({ name: text })}
      />
      <QuantityFields {...fields} hasError={hasAttemptedSave && !parsedQuantity} onChange={updateFields} />
      <ChoiceChips
        label={t('shopping.aisle')}
        options={AISLES}
        value={fields.aisle}
        getOptionLabel={aisle => t(`aisles.${aisle}`)}
        onChange={aisle => updateFields({ aisle })}
      />
      <CheckRow
        label={t('shopping.staple')}
        accessibilityHint={t('shopping.stapleHint')}
        isChecked={fields.isStaple}
        onToggle={() => updateFields({ isStaple: !fields.isStaple })}
      >
        <AppText>{t('shopping.staple')}</AppText>
        <AppText variant='caption' tone='secondaryText'>
          {t('shopping.stapleHint')}
        </AppText>
      </CheckRow>
      <ButtonRow>
        {isInAisle && (
          <AppButton variant='link' icon='arrow-up' label={t('common.moveUp')} onPress={() => moveItem(-1)} />
        )}
        {isInAisle && (
          <AppButton variant='link' icon='arrow-down' label={t('common.moveDown')} onPress={() => moveItem(1)} />
        )}
        <AppButton variant='link' icon='trash-can-outline' label={t('common.delete')} onPress={deleteItem} />
      </ButtonRow>
      <ButtonRow>
        <AppButton label={t('common.save')} onPress={saveItem} />
        <AppButton variant='plain' label={t('common.cancel')} onPress={onClose} />
      </ButtonRow>
    </>
  )
}
