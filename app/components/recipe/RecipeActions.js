import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import ButtonRow from '../core/ButtonRow'
import Sheet from '../core/Sheet'

const MIN_BUTTON_WIDTH = 136

function RecipeActions({ recipe }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { fontScale } = useWindowDimensions()
  const { sessions, shopping, messages } = useAppStores()
  const session = sessions.getSession(recipe.id)
  const [isAskingToReplace, setAskingToReplace] = useState(false)

  function addToList(options) {
    setAskingToReplace(false)
    shopping.addRecipe(recipe, session.ratio, options)
  }

  function handleAddPress() {
    if (shopping.recipeIds.includes(recipe.id)) setAskingToReplace(true)
    else addToList()
  }

  function startCooking() {
    messages.dismissMessage()
    session.startCooking()
    navigation.navigate('CookMode', { recipeId: recipe.id })
  }

  return (
    <>
      <ButtonRow minButtonWidth={MIN_BUTTON_WIDTH * fontScale}>
        <AppButton variant='tonal' label={t('recipe.addToList')} onPress={handleAddPress} style={styles.addButton} />
        <AppButton
          label={t(session.isCooking ? 'recipe.continueCooking' : 'recipe.startCooking')}
          disabled={recipe.steps.length === 0}
          onPress={startCooking}
        />
      </ButtonRow>
      {isAskingToReplace && (
        <Sheet title={t('shopping.alreadyListedTitle')} onDismiss={() => setAskingToReplace(false)}>
          <AppText>{t('shopping.alreadyListedMessage')}</AppText>
          <ButtonRow>
            <AppButton label={t('shopping.replace')} onPress={() => addToList({ replacesExisting: true })} />
            <AppButton variant='tonal' label={t('shopping.addAgain')} onPress={addToList} />
          </ButtonRow>
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  addButton: { paddingHorizontal: 6 },
})

export default observer(RecipeActions)
