import { observer } from 'mobx-react-lite'
import { Fragment, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { getOnHandBasis } from '../../domain/recipe/amountOnHand'
import { getGroupHeading } from '../../domain/recipe/describeIngredient'
import { useIngredientDisplay } from '../../hooks/useIngredientDisplay'
import AppText from '../core/AppText'
import SectionHeading from '../core/SectionHeading'
import Sheet from '../core/Sheet'
import AmountOnHandForm from './AmountOnHandForm'
import IngredientRow from './IngredientRow'
import PanButton from './PanButton'

const OnHandCaption = observer(function OnHandCaption({ recipe, ingredient }) {
  const { t } = useTranslation()
  const { quantity } = getOnHandBasis(recipe, ingredient, useAppStores().foodIndex)
  const { quantityText, name } = useIngredientDisplay(recipe, { ...ingredient, ...quantity })
  return t('scale.onHandCaption', { amount: quantityText, name })
})

const ListCaption = observer(function ListCaption({ recipe }) {
  const { t } = useTranslation()
  const { onHandIngredientId } = useAppStores().sessions.getSession(recipe.id)
  const ingredient = recipe.ingredients.find(({ id, amount }) => id === onHandIngredientId && amount !== null)
  if (ingredient) return <OnHandCaption recipe={recipe} ingredient={ingredient} />
  return t(recipe.ingredients.length > 0 ? 'recipe.amountHint' : 'recipe.noIngredients')
})

function IngredientList({ recipe, rowLimit, isCaptionLast }) {
  const { t, i18n } = useTranslation()
  const [onHandIngredient, setOnHandIngredient] = useState(null)
  const closeSheet = () => setOnHandIngredient(null)
  const amountHint = t('recipe.amountHint')
  const caption = (
    <AppText variant='caption' tone='secondaryText'>
      <ListCaption recipe={recipe} />
    </AppText>
  )

  return (
    <View>
      <SectionHeading title={t('recipe.ingredients')}>{recipe.pan && <PanButton recipe={recipe} />}</SectionHeading>
      {!isCaptionLast && caption}
      {recipe.ingredients.slice(0, rowLimit).map((ingredient, index) => {
        const groupHeading = getGroupHeading(recipe.ingredients, index, i18n.language)
        return (
          <Fragment key={ingredient.id}>
            {groupHeading && <SectionHeading variant='subtitle' title={groupHeading} style={styles.groupHeading} />}
            <IngredientRow
              recipe={recipe}
              ingredient={ingredient}
              amountHint={amountHint}
              onPressAmount={setOnHandIngredient}
            />
          </Fragment>
        )
      })}
      {isCaptionLast && caption}
      {onHandIngredient && (
        <Sheet title={t('scale.onHandTitle')} onDismiss={closeSheet}>
          <AmountOnHandForm recipe={recipe} ingredient={onHandIngredient} onClose={closeSheet} />
        </Sheet>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  groupHeading: { minHeight: 0, marginTop: 16 },
})

export default observer(IngredientList)
