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

function AddToListButton({ recipe }) {
  const { t } = useTranslation()
  const { sessions, shopping } = useAppStores()
  const [isAskingToReplace, setAskingToReplace] = useState(false)

  function addToList(options) {
    setAskingToReplace(false)
    shopping.addRecipe(recipe, sessions.getSession(recipe.id).ratio, options)
  }

  function handlePress() {
    if (shopping.recipeIds.includes(recipe.id)) setAskingToReplace(true)
    else addToList()
  }

  return (
    <>
      <AppButton variant='tonal' label={t('recipe.addToList')} onPress={handlePress} style={styles.addButton} />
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

const StartCookingButton = observer(function StartCookingButton({ recipe }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { sessions, messages } = useAppStores()
  const session = sessions.getSession(recipe.id)

  function startCooking() {
    messages.dismissMessage()
    session.startCooking()
    navigation.navigate('CookMode', { recipeId: recipe.id })
  }

  return (
    <AppButton
      label={t(session.isCooking ? 'recipe.continueCooking' : 'recipe.startCooking')}
      disabled={recipe.steps.length === 0}
      onPress={startCooking}
    />
  )
})

export default function RecipeActions({ recipe }) {
  const { fontScale } = useWindowDimensions()
  return (
    <ButtonRow minButtonWidth={MIN_BUTTON_WIDTH * fontScale}>
      <AddToListButton recipe={recipe} />
      <StartCookingButton recipe={recipe} />
    </ButtonRow>
  )
}

const styles = StyleSheet.create({
  addButton: { paddingHorizontal: 6 },
})
