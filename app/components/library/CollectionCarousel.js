import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import { formatRecipeCount } from '../../i18n/formatters'
import Emblem from '../core/Emblem'
import CardCarousel from './CardCarousel'
import IronCard, { IRON_CARD_PICTURE_SIZE, MIN_IRON_CARD_WIDTH } from './IronCard'

function CollectionCarousel({ onShowResults }) {
  const { t, i18n } = useTranslation()
  const { language } = i18n
  const { collections } = useAppStores().catalog
  if (collections.length === 0) return null

  return (
    <CardCarousel
      title={t('library.collections')}
      items={collections}
      cardWidth={MIN_IRON_CARD_WIDTH}
      renderCard={({ id, name, emblem, recipeIds }) => (
        <IronCard
          key={id}
          title={name[language]}
          caption={formatRecipeCount(recipeIds.length, { t, language })}
          onPress={() => onShowResults({ collectionId: id })}
        >
          <Emblem collectionEmblem={emblem} size={IRON_CARD_PICTURE_SIZE} />
        </IronCard>
      )}
    />
  )
}

export default observer(CollectionCarousel)
