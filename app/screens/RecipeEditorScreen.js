import { untracked } from 'mobx'
import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'

import AppButton from '../components/core/AppButton'
import ConfirmSheet from '../components/core/ConfirmSheet'
import DraftForm from '../components/editor/DraftForm'
import ScreenFooter from '../components/layout/ScreenFooter'
import ScreenFrame from '../components/layout/ScreenFrame'
import ScreenHeader from '../components/layout/ScreenHeader'
import { useAppStores } from '../context/AppContext'
import { useLeaveConfirmation } from '../hooks/useLeaveConfirmation'
import { MIN_TARGET_SIZE } from '../style/tokens'

/** Import Review and the Recipe Editor. */
function RecipeEditorScreen({ navigation }) {
  const { t } = useTranslation()
  const { editor, importer } = useAppStores()
  const [{ mode, source }] = useState(() => untracked(() => editor.draft))
  const [savedRecipeId, setSavedRecipeId] = useState(null)
  const { isConfirming, confirmLeave, cancelLeave } = useLeaveConfirmation(editor.hasUnsavedWork)

  // Navigating in an effect lets the leave confirmation switch off first.
  useEffect(() => {
    if (savedRecipeId === null) return
    if (mode === 'edit') {
      navigation.goBack()
    } else {
      navigation.popToTop()
      navigation.navigate('RecipeDetail', { recipeId: savedRecipeId })
    }
  }, [mode, navigation, savedRecipeId])

  async function saveRecipe() {
    // An invalid field scrolls into view as it gains the focus, so it must not have it already.
    Keyboard.dismiss()
    const recipeId = await editor.saveDraft()
    if (recipeId === null) return
    if (mode === 'review') importer.clearInput(source)
    setSavedRecipeId(recipeId)
  }

  function discardDraft() {
    confirmLeave()
    editor.discardDraft()
  }

  return (
    <ScreenFrame>
      <ScreenHeader
        title={t(`editor.titles.${mode}`)}
        backIcon='close'
        onBack={navigation.goBack}
        actions={<AppButton label={t('common.save')} onPress={saveRecipe} style={styles.saveButton} />}
      />
      <DraftForm />
      <ScreenFooter />
      {isConfirming && (
        <ConfirmSheet
          title={t('editor.discardTitle')}
          message={t('editor.discardMessage')}
          confirmLabel={t('editor.discard')}
          cancelLabel={t('editor.keepEditing')}
          onConfirm={discardDraft}
          onDismiss={cancelLeave}
        />
      )}
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  saveButton: { minHeight: MIN_TARGET_SIZE, marginRight: 10 },
})

export default observer(RecipeEditorScreen)
