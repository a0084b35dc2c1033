import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import CardCarousel from './CardCarousel'
import IronCard, { IRON_CARD_PICTURE_SIZE, MIN_IRON_CARD_WIDTH } from './IronCard'
import RecipePicture from './RecipePicture'

const CookingCard = memo(function CookingCard({ summary }) {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  return (
    <IronCard
      title={summary.title[i18n.language]}
      caption={t('recipe.continueCooking')}
      onPress={() => navigation.navigate('CookMode', { recipeId: summary.id })}
    >
      <RecipePicture recipe={summary} size={IRON_CARD_PICTURE_SIZE} />
    </IronCard>
  )
})

function CookingCarousel() {
  const { t } = useTranslation()
  const { recipes, sessions } = useAppStores()
  const summaries = recipes.getSummaries(sessions.cookingRecipeIds)
  if (summaries.length === 0) return null

  return (
    <CardCarousel
      title={t('library.cookingNow')}
      items={summaries}
      cardWidth={MIN_IRON_CARD_WIDTH}
      renderCard={summary => <CookingCard key={summary.id} summary={summary} />}
    />
  )
}

export default observer(CookingCarousel)
