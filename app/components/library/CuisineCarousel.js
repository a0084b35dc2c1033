import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { formatCuisine, formatRecipeCount } from '../../i18n/formatters'
import { chipRow } from '../../style/tokens'
import Chip from '../core/Chip'
import Sheet from '../core/Sheet'
import CardCarousel from './CardCarousel'
import { sortCuisineIds } from './filterLabels'
import PictureTile, { useTileSize } from './PictureTile'

const MAX_TILE_COUNT = 14
const MIN_TILE_SIZE = 100

function CuisineChips({ cuisines, onSelect }) {
  const { t, i18n } = useTranslation()
  return (
    <View style={chipRow}>
      {sortCuisineIds(cuisines, { t, language: i18n.language }).map(id => (
        <Chip key={id} label={formatCuisine(id, t)} onPress={() => onSelect(id)} />
      ))}
    </View>
  )
}

function CuisineCarousel({ onShowResults }) {
  const { t, i18n } = useTranslation()
  const { cuisines } = useAppStores().browse
  const size = useTileSize(MIN_TILE_SIZE)
  const [isSheetOpen, setSheetOpen] = useState(false)
  if (cuisines.length === 0) return null

  function showCuisine(cuisine) {
    setSheetOpen(false)
    onShowResults({ cuisine })
  }

  return (
    <>
      <CardCarousel
        title={t('library.cuisines')}
        items={cuisines.slice(0, MAX_TILE_COUNT)}
        cardWidth={size}
        onAction={() => setSheetOpen(true)}
        renderCard={({ id, recipeCount, cover }) => (
          <PictureTile
            key={id}
            recipe={cover}
            size={size}
            title={formatCuisine(id, t)}
            caption={formatRecipeCount(recipeCount, { t, language: i18n.language })}
            onPress={() => showCuisine(id)}
          />
        )}
      />
      {isSheetOpen && (
        <Sheet title={t('library.cuisines')} onDismiss={() => setSheetOpen(false)}>
          <CuisineChips cuisines={cuisines} onSelect={showCuisine} />
        </Sheet>
      )}
    </>
  )
}

export default observer(CuisineCarousel)
