import { useWindowDimensions, View } from 'react-native'

import AppText from '../core/AppText'
import SectionHeading from '../core/SectionHeading'
import CardCarousel from './CardCarousel'
import RecipeRow from './RecipeRow'

const MAX_CARD_COUNT = 10
const CARD_WIDTH = 280

export default function RecipeCarousel({ title, summaries, emptyText, onOpenRecipe, onSeeAll }) {
  const { fontScale } = useWindowDimensions()
  if (summaries.length === 0) {
    return (
      <View>
        <SectionHeading title={title} />
        <AppText tone='secondaryText'>{emptyText}</AppText>
      </View>
    )
  }

  const cardStyle = { width: CARD_WIDTH * Math.min(fontScale, 1.15) }
  return (
    <CardCarousel title={title} onSeeAll={onSeeAll}>
      {(onSeeAll ? summaries.slice(0, MAX_CARD_COUNT) : summaries).map(summary => (
        <RecipeRow key={summary.id} summary={summary} onPress={onOpenRecipe} style={cardStyle} />
      ))}
    </CardCarousel>
  )
}
