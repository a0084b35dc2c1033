import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { useRecipe } from '../../hooks/useRecipe'
import { formatRecipeCaption } from '../../i18n/formatters'
import { GUTTER } from '../../style/tokens'
import AppText from '../core/AppText'
import Emblem from '../core/Emblem'
import IconButton from '../core/IconButton'
import Material from '../core/Material'
import ScreenFooter from '../layout/ScreenFooter'
import ScreenHeader from '../layout/ScreenHeader'
import IngredientList from './IngredientList'
import RecipeActions from './RecipeActions'
import RecipeMenu from './RecipeMenu'
import RecipeNote from './RecipeNote'
import RecipePlaceholder from './RecipePlaceholder'
import ScalePanel from './ScalePanel'
import StepList from './StepList'

const FavoriteButton = observer(function FavoriteButton({ recipeId }) {
  const { t } = useTranslation()
  const { annotations } = useAppStores()
  const isFavorite = annotations.favoriteIds.has(recipeId)
  return (
    <IconButton
      role='checkbox'
      aria-checked={isFavorite}
      icon={isFavorite ? 'heart' : 'heart-outline'}
      tone={isFavorite ? 'accent' : 'text'}
      label={t('recipe.favorite')}
      onPress={() => annotations.toggleFavorite(recipeId)}
    />
  )
})

/** Recipe Detail, as a screen or beside a list. With `columnGap`, ingredients and steps are side by side. */
function RecipeView({ recipeId, columnGap = null, footerInset, onBack, onDeleted, onTouchStart }) {
  const { t, i18n } = useTranslation()
  const { recipe, ...loadState } = useRecipe(recipeId)
  if (!recipe) return <RecipePlaceholder {...loadState} onBack={onBack} />

  const hasColumns = columnGap !== null
  const columnStyle = [styles.sections, hasColumns && styles.fill]
  const actions = (
    <>
      <FavoriteButton recipeId={recipe.id} />
      <RecipeMenu recipe={recipe} onDeleted={onDeleted} />
    </>
  )

  return (
    <View onTouchStart={onTouchStart} style={styles.fill}>
      <ScreenHeader onBack={onBack} actions={actions} />
      <ScrollView key={recipe.id} style={styles.fill}>
        <Material kind='linen' style={styles.titleBlock}>
          <Emblem chapter={recipe.chapter} size={64} />
          <View style={styles.fill}>
            <AppText role='heading' variant='display' style={styles.title}>
              {recipe.title[i18n.language]}
            </AppText>
            <AppText variant='caption' tone='secondaryText'>
              {formatRecipeCaption(recipe, t)}
            </AppText>
          </View>
        </Material>
        <View style={[styles.body, hasColumns && { flexDirection: 'row', columnGap }]}>
          <View style={columnStyle}>
            <ScalePanel recipe={recipe} />
            <IngredientList recipe={recipe} />
          </View>
          <View style={columnStyle}>
            <StepList recipe={recipe} />
            <RecipeNote recipeId={recipe.id} />
          </View>
        </View>
      </ScrollView>
      <ScreenFooter leftInset={footerInset}>
        <RecipeActions recipe={recipe} />
      </ScreenFooter>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titleBlock: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  title: { marginBottom: 2, fontSize: 28, lineHeight: 33 },
  body: { rowGap: GUTTER, padding: GUTTER },
  sections: { gap: GUTTER },
})

export default observer(RecipeView)
