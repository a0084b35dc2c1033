import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import AnnotationSection from '../annotation/AnnotationSection'
import AppText from '../core/AppText'
import SectionHeading from '../core/SectionHeading'
import RecipeRow from '../library/RecipeRow'

const Pairings = observer(function Pairings({ recipe, onOpenRecipe }) {
  const { t } = useTranslation()
  const summaries = useAppStores().recipes.getSummaries(recipe.goesWithIds)
  if (summaries.length === 0) return null
  return (
    <View>
      <SectionHeading title={t('recipe.goesWith')} />
      {summaries.map(summary => (
        <RecipeRow key={summary.id} isCompact summary={summary} onPress={onOpenRecipe} />
      ))}
    </View>
  )
})

/** What follows the steps: the source, the user's annotations and the pairings. */
function ClosingSections({ recipe }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <>
      {recipe.attribution ? (
        <AppText selectable variant='caption' tone='secondaryText'>
          {t('recipe.attribution', { source: recipe.attribution })}
        </AppText>
      ) : null}
      <AnnotationSection recipe={recipe} onOpenTag={tag => navigation.push('SearchResults', { tag })} />
      <Pairings recipe={recipe} onOpenRecipe={recipeId => navigation.push('RecipeDetail', { recipeId })} />
    </>
  )
}

export default memo(ClosingSections)
