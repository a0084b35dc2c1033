import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import CardCarousel from './CardCarousel'
import IronCard, { IRON_CARD_PICTURE_SIZE, MIN_IRON_CARD_WIDTH } from './IronCard'
import RecipePicture from './RecipePicture'

function CookingCarousel() {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const { recipes, sessions } = useAppStores()
  const summaries = recipes.getSummaries(sessions.cookingRecipeIds)
  if (summaries.length === 0) return null

  return (
    <CardCarousel
      title={t('library.cookingNow')}
      items={summaries}
      cardWidth={MIN_IRON_CARD_WIDTH}
      renderCard={summary => (
        <IronCard
          key={summary.id}
          title={summary.title[i18n.language]}
          caption={t('recipe.continueCooking')}
          onPress={() => navigation.navigate('CookMode', { recipeId: summary.id })}
        >
          <RecipePicture recipe={summary} size={IRON_CARD_PICTURE_SIZE} />
        </IronCard>
      )}
    />
  )
}

export default observer(CookingCarousel)
