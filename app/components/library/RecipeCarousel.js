import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { formatRecipeCaption } from '../../i18n/formatters'
import AppText from '../core/AppText'
import SectionHeading from '../core/SectionHeading'
import CardCarousel from './CardCarousel'
import PictureTile, { useTileSize } from './PictureTile'
import { useContainsText } from './useContainsText'

const MAX_TILE_COUNT = 10
const WIDE_TILE_SIZE = 160
const TILE_WIDTH_FRACTION = 0.35

const RecipeTile = observer(function RecipeTile({ summary, size, formatCaption }) {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const containsText = useContainsText(summary)
  return (
    <PictureTile
      recipe={summary}
      size={size}
      title={summary.title[i18n.language]}
      caption={formatCaption(summary, t)}
      notice={containsText}
      onPress={() => navigation.navigate('RecipeDetail', { recipeId: summary.id })}
    />
  )
})

/** "See all" opens the results for `criteria`. Without `summaries`, it shows `emptyText` or else nothing. */
function RecipeCarousel({ title, summaries, emptyText, criteria, formatCaption = formatRecipeCaption }) {
  const navigation = useNavigation()
  const { width } = useAppStores().layout.windowSize
  const size = useTileSize(Math.min(WIDE_TILE_SIZE, width * TILE_WIDTH_FRACTION))

  if (summaries.length === 0) {
    return emptyText ? (
      <View>
        <SectionHeading title={title} />
        <AppText tone='secondaryText'>{emptyText}</AppText>
      </View>
    ) : null
  }

  return (
    <CardCarousel
      title={title}
      items={summaries.slice(0, MAX_TILE_COUNT)}
      cardWidth={size}
      onAction={criteria && (() => navigation.navigate('SearchResults', criteria))}
      renderCard={summary => (
        <RecipeTile key={summary.id} summary={summary} size={size} formatCaption={formatCaption} />
      )}
    />
  )
}

export default observer(RecipeCarousel)
