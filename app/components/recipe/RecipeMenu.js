import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import { formatRecipeText } from '../../domain/recipe/formatRecipeText'
import CookedDatesSheet from '../annotation/CookedDatesSheet'
import ReviewSheet from '../annotation/ReviewSheet'
import TagSheet from '../annotation/TagSheet'
import ConfirmSheet from '../core/ConfirmSheet'
import IconButton from '../core/IconButton'
import ListRow from '../core/ListRow'
import Sheet from '../core/Sheet'

export default function RecipeMenu({ recipe, onDeleted }) {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const { device, editor, foodIndex, recipes, sessions } = useAppStores()
  const [openSheet, setOpenSheet] = useState(null)
  const closeSheet = () => setOpenSheet(null)
  const title = recipe.title[i18n.language]
  const isUserRecipe = recipe.source !== 'builtin'

  function openEditor(openDraft) {
    closeSheet()
    openDraft(recipe)
    navigation.navigate('RecipeEditor')
  }

  function shareRecipe() {
    closeSheet()
    device.shareText(formatRecipeText(recipe, { ...sessions.getSession(recipe.id).displayOptions, foodIndex }))
  }

  async function deleteRecipe() {
    closeSheet()
    if (await recipes.deleteRecipe(recipe.id)) onDeleted()
  }

  return (
    <>
      <IconButton icon='dots-vertical' label={t('recipe.moreActions')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <Sheet title={title} onDismiss={closeSheet}>
          {isUserRecipe && (
            <ListRow
              icon='pencil-outline'
              label={t('common.edit')}
              onPress={() => openEditor(editor.openExistingRecipe)}
            />
          )}
          <ListRow icon='star-outline' label={t('review.title')} onPress={() => setOpenSheet('review')} />
          <ListRow icon='tag-outline' label={t('tags.title')} onPress={() => setOpenSheet('tags')} />
          <ListRow icon='calendar-check-outline' label={t('history.title')} onPress={() => setOpenSheet('dates')} />
          <ListRow
            icon='content-copy'
            label={t('recipe.duplicate')}
            description={t('recipe.duplicateHint')}
            onPress={() => openEditor(editor.openDuplicate)}
          />
          <ListRow icon='share-variant-outline' label={t('recipe.share')} onPress={shareRecipe} />
          {isUserRecipe && (
            <ListRow
              icon='trash-can-outline'
              tone='error'
              label={t('common.delete')}
              onPress={() => setOpenSheet('delete')}
            />
          )}
        </Sheet>
      )}
      {openSheet === 'review' && <ReviewSheet recipe={recipe} onClose={closeSheet} />}
      {openSheet === 'tags' && <TagSheet recipeId={recipe.id} onClose={closeSheet} />}
      {openSheet === 'dates' && <CookedDatesSheet recipeId={recipe.id} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('recipe.deleteTitle')}
          message={t('recipe.deleteMessage', { title })}
          confirmLabel={t('recipe.deleteConfirm')}
          onConfirm={deleteRecipe}
          onDismiss={closeSheet}
        />
      )}
    </>
  )
}
