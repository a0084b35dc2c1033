import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { STAR_COUNTS } from '../../domain/recipe/annotations'
import Icon from '../core/Icon'
import IconButton from '../core/IconButton'
import Touchable from '../core/Touchable'

function RatingControl({ recipeId, isRemovable = false }) {
  const { t } = useTranslation()
  const { annotations } = useAppStores()
  const rating = annotations.getRating(recipeId)

  return (
    <View style={styles.row}>
      <View role='radiogroup' aria-label={t('review.rating')} style={styles.stars}>
        {STAR_COUNTS.map(count => (
          <Touchable
            key={count}
            role='radio'
            aria-label={t('review.stars', { count })}
            aria-checked={count === rating}
            onPress={() => annotations.setRating(recipeId, count)}
            style={styles.star}
          >
            <Icon name={count <= rating ? 'star' : 'star-outline'} size={32} tone='accent' />
          </Touchable>
        ))}
      </View>
      {isRemovable && rating !== null && (
        <IconButton
          icon='star-off-outline'
          tone='secondaryText'
          label={t('review.removeRating')}
          onPress={() => annotations.removeRating(recipeId)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -8 },
  stars: { flexDirection: 'row' },
  star: { alignItems: 'center', justifyContent: 'center' },
})

export default observer(RatingControl)
