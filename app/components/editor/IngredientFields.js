import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { isFilledIngredientRow } from '../../domain/editor/readDraft'
import AppButton from '../core/AppButton'
import ButtonRow from '../core/ButtonRow'
import Notice from '../core/Notice'
import SectionHeading from '../core/SectionHeading'
import IngredientEditorRow from './IngredientEditorRow'

function IngredientFields({ rows, isReview }) {
  const { t } = useTranslation()
  const { editor } = useAppStores()
  const numberedRows = rows.filter(row => row.kind === 'ingredient')
  return (
    <>
      <SectionHeading title={t('recipe.ingredients')} />
      {isReview && !rows.some(isFilledIngredientRow) && <Notice text={t('editor.noIngredientsFound')} />}
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <IngredientEditorRow
            key={row.id}
            row={row}
            ingredientNumber={numberedRows.indexOf(row) + 1}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
          />
        ))}
      </View>
      <ButtonRow>
        <AppButton variant='tonal' icon='plus' label={t('editor.addIngredient')} onPress={editor.addIngredient} />
        <AppButton variant='tonal' label={t('editor.addGroup')} onPress={editor.addGroup} />
      </ButtonRow>
    </>
  )
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
})

export default observer(IngredientFields)
