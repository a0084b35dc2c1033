import { observer } from 'mobx-react-lite'
import { Fragment, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getGroupHeading } from '../../domain/recipe/describeIngredient'
import AppText from '../core/AppText'
import SectionHeading from '../core/SectionHeading'
import Sheet from '../core/Sheet'
import AmountOnHandForm from './AmountOnHandForm'
import IngredientRow from './IngredientRow'

function IngredientList({ recipe }) {
  const { t, i18n } = useTranslation()
  const [onHandIngredient, setOnHandIngredient] = useState(null)
  const closeSheet = () => setOnHandIngredient(null)

  return (
    <View>
      <SectionHeading title={t('recipe.ingredients')} />
      <AppText variant='caption' tone='secondaryText'>
        {t(recipe.ingredients.length > 0 ? 'recipe.amountHint' : 'recipe.noIngredients')}
      </AppText>
      {recipe.ingredients.map((ingredient, index) => {
        const groupHeading = getGroupHeading(recipe.ingredients, index, i18n.language)
        return (
          <Fragment key={ingredient.id}>
            {groupHeading && <SectionHeading variant='subtitle' title={groupHeading} style={styles.groupHeading} />}
            <IngredientRow recipe={recipe} ingredient={ingredient} onPressAmount={setOnHandIngredient} />
          </Fragment>
        )
      })}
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
