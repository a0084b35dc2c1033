import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { getHeroLayout, HERO_GAP } from '../../domain/layout/getHeroLayout'
import { STAR_COUNTS } from '../../domain/recipe/annotations'
import { formatChapter, formatCookedDate, formatCuisine, formatRecipeTimes, joinCaption } from '../../i18n/formatters'
import { getTint } from '../../style/palettes'
import { GUTTER, MAX_BAR_WIDTH } from '../../style/tokens'
import AppText from '../core/AppText'
import Emblem from '../core/Emblem'
import Icon from '../core/Icon'
import Sheet from '../core/Sheet'
import Touchable from '../core/Touchable'
import RecipePicture from '../library/RecipePicture'

function Caption({ children }) {
  return (
    <AppText variant='caption' tone='secondaryText' maxFontSizeMultiplier={1.5} style={styles.caption}>
      {children}
    </AppText>
  )
}

const ReviewSummary = observer(function ReviewSummary({ recipeId }) {
  const { t } = useTranslation()
  const { annotations, history } = useAppStores()
  const rating = annotations.getRating(recipeId)
  const [lastDate] = history.getCookedDates(recipeId)
  if (rating === null && !lastDate) return null

  return (
    <View style={styles.review}>
      {rating !== null && (
        <View accessible role='img' aria-label={t('review.stars', { count: rating })} style={styles.stars}>
          {STAR_COUNTS.map(count => (
            <Icon key={count} name={count <= rating ? 'star' : 'star-outline'} size={16} tone='accent' />
          ))}
        </View>
      )}
      {lastDate && <Caption>{formatCookedDate(lastDate, t)}</Caption>}
    </View>
  )
})

/** A photo opens at `enlargedSize` when it is pressed. */
const HeroPicture = observer(function HeroPicture({ recipe, size, enlargedSize }) {
  const { t } = useTranslation()
  const { photos } = useAppStores()
  const [isEnlarged, setEnlarged] = useState(false)
  const picture = <RecipePicture recipe={recipe} size={size} />
  if (!photos.fileNamesByRecipeId.has(recipe.id)) return picture

  return (
    <>
      <Touchable aria-label={t('review.photo')} onPress={() => setEnlarged(true)}>
        {picture}
      </Touchable>
      {isEnlarged && (
        <Sheet title={t('review.photo')} onDismiss={() => setEnlarged(false)}>
          <View style={styles.enlargedPicture}>
            <RecipePicture recipe={recipe} size={enlargedSize} />
          </View>
        </Sheet>
      )}
    </>
  )
})

/** The title, origin, times and picture of a recipe. `children` go below the times. */
function RecipeHero({ recipe, isCompact, hasColumns, onLayout, children }) {
  const { t, i18n } = useTranslation()
  const { isWide, windowSize } = useAppStores().layout
  const palette = usePalette()
  const title = recipe.title[i18n.language]
  const times = formatRecipeTimes(recipe, t)
  const columnWidth = windowSize.width / (isWide ? 2 : 1) - 2 * GUTTER
  const { pictureSize, titleStyle, maxTitleScale } = getHeroLayout({ title, columnWidth, isCompact, hasColumns })

  return (
    <View
      testID='recipe-hero'
      onLayout={onLayout}
      style={[styles.hero, { backgroundColor: getTint(palette, recipe.id) }]}
    >
      <View style={styles.texts}>
        <View style={styles.origin}>
          <Emblem chapter={recipe.chapter} size={26} />
          <Caption>
            {joinCaption([formatChapter(recipe.chapter, t), recipe.cuisine && formatCuisine(recipe.cuisine, t)])}
          </Caption>
        </View>
        <AppText role='heading' variant='display' maxFontSizeMultiplier={maxTitleScale} style={titleStyle}>
          {title}
        </AppText>
        {times !== '' && <Caption>{times}</Caption>}
        <ReviewSummary recipeId={recipe.id} />
        {children}
      </View>
      <View style={hasColumns && styles.pictureColumn}>
        <HeroPicture
          recipe={recipe}
          size={pictureSize}
          enlargedSize={Math.min(columnWidth, MAX_BAR_WIDTH - 2 * GUTTER)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: HERO_GAP, paddingHorizontal: GUTTER, paddingBottom: 10 },
  texts: { flex: 1, gap: 4 },
  origin: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  caption: { flexShrink: 1 },
  review: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  stars: { flexDirection: 'row' },
  pictureColumn: { flex: 1, alignItems: 'center' },
  enlargedPicture: { alignItems: 'center' },
})

export default observer(RecipeHero)
