import { observer } from 'mobx-react-lite'
import { useCallback, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { getRowLimits } from '../../domain/layout/getRowLimits'
import { useMountLength } from '../../hooks/useMountLength'
import { useRecipe } from '../../hooks/useRecipe'
import { fontFamilies, GUTTER } from '../../style/tokens'
import ReviewPrompt from '../annotation/ReviewPrompt'
import AppText from '../core/AppText'
import ScreenFooter from '../layout/ScreenFooter'
import UnmountedRows from '../layout/UnmountedRows'
import ContainsNotice from '../library/ContainsNotice'
import ClosingSections from './ClosingSections'
import IngredientList from './IngredientList'
import RecipeActions from './RecipeActions'
import RecipeBar from './RecipeBar'
import RecipeHero from './RecipeHero'
import RecipePlaceholder from './RecipePlaceholder'
import ScalePanel from './ScalePanel'
import StepList from './StepList'

// In a shorter window the picture shrinks and the description follows the ingredients, so that these are in view.
const MIN_REGULAR_HEIGHT = 700
// With large text in a small window, the scale panel and the hint follow the ingredients too.
const MIN_LEADING_PANEL_HEIGHT = 400
// An imported description can be several paragraphs long.
const MAX_LEADING_DESCRIPTION_LENGTH = 240

// The first header stands for the bar, the hero, the scale panel, the heading and the footer.
const listSections = ({ ingredients, steps }) => [
  { headerHeight: 420, rowHeight: 57, rowCount: ingredients.length },
  { headerHeight: 44, rowHeight: 43, rowCount: steps.length },
]

const RecipeContent = observer(function RecipeContent({ recipe, columnGap, mountLength, isListFirst, onHeroLayout }) {
  const { i18n } = useTranslation()
  const { layout, recipes } = useAppStores()
  const { fontScale } = useWindowDimensions()
  const summary = recipes.summariesById.get(recipe.id)
  const hasColumns = columnGap !== null
  const isCompact = layout.windowSize.height / fontScale < MIN_REGULAR_HEIGHT
  const columnStyle = [styles.sections, hasColumns && styles.fill]
  const description = recipe.description && (
    <AppText maxFontSizeMultiplier={1.7} style={styles.description}>
      {recipe.description[i18n.language]}
    </AppText>
  )
  const isDescriptionFirst = !isCompact && recipe.description?.[i18n.language].length <= MAX_LEADING_DESCRIPTION_LENGTH
  const { rowLimits, hasEnd } = getRowLimits(listSections(recipe), mountLength)
  const [ingredientLimit, stepLimit] = rowLimits
  const hasSteps = stepLimit !== undefined

  return (
    <>
      <RecipeHero recipe={recipe} isCompact={isCompact} hasColumns={hasColumns} onLayout={onHeroLayout}>
        {isDescriptionFirst && hasColumns && description}
      </RecipeHero>
      <View style={[styles.body, hasColumns && { flexDirection: 'row', columnGap }]}>
        <View style={columnStyle}>
          <ReviewPrompt recipeId={recipe.id} />
          {isDescriptionFirst && !hasColumns && description}
          {summary && <ContainsNotice summary={summary} />}
          {!isListFirst && <ScalePanel recipe={recipe} />}
          <IngredientList recipe={recipe} rowLimit={ingredientLimit} isCaptionLast={isListFirst} />
          {isListFirst && <ScalePanel recipe={recipe} />}
        </View>
        <View style={columnStyle}>
          {hasSteps && !isDescriptionFirst && description}
          {hasSteps && <StepList recipe={recipe} rowLimit={stepLimit} />}
          {hasEnd ? <ClosingSections recipe={recipe} /> : <UnmountedRows />}
        </View>
      </View>
    </>
  )
})

const RecipePage = observer(function RecipePage({ recipe, columnGap, onBack, onDeleted }) {
  const { windowSize } = useAppStores().layout
  const { fontScale } = useWindowDimensions()
  const hasColumns = columnGap !== null
  const isListFirst = !hasColumns && windowSize.height / fontScale < MIN_LEADING_PANEL_HEIGHT
  const heroHeightRef = useRef(0)
  const [isTitleHidden, setTitleHidden] = useState(false)
  const [mountLength, updateMountLength] = useMountLength({ isUnlimited: hasColumns || isListFirst })
  const handleHeroLayout = useCallback(event => (heroHeightRef.current = event.nativeEvent.layout.height), [])

  function handleScroll(event) {
    setTitleHidden(event.nativeEvent.contentOffset.y > heroHeightRef.current / 2)
    updateMountLength(event)
  }

  return (
    <>
      <RecipeBar recipe={recipe} showsTitle={isTitleHidden} onBack={onBack} onDeleted={onDeleted} />
      <ScrollView testID='recipe-page' onScroll={handleScroll} scrollEventThrottle={32} style={styles.fill}>
        <RecipeContent
          recipe={recipe}
          columnGap={columnGap}
          mountLength={mountLength}
          isListFirst={isListFirst}
          onHeroLayout={handleHeroLayout}
        />
      </ScrollView>
    </>
  )
})

/** Recipe Detail, as a screen or beside a list. With `columnGap`, ingredients and steps are side by side. */
function RecipeView({ recipeId, columnGap = null, footerInset, onBack, onDeleted, onTouchStart }) {
  const { recipe, ...loadState } = useRecipe(recipeId)
  if (!recipe) return <RecipePlaceholder {...loadState} onBack={onBack} />

  return (
    <View onTouchStart={onTouchStart} style={styles.fill}>
      <RecipePage key={recipe.id} recipe={recipe} columnGap={columnGap} onBack={onBack} onDeleted={onDeleted} />
      <ScreenFooter leftInset={footerInset}>
        <RecipeActions recipe={recipe} />
      </ScreenFooter>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  description: { fontFamily: fontFamilies.serif, fontSize: 19, lineHeight: 23 },
  body: { rowGap: GUTTER, padding: GUTTER, paddingTop: 12 },
  sections: { gap: 12 },
})

export default observer(RecipeView)
