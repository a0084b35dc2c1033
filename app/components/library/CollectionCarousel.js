import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { formatRecipeCount } from '../../i18n/formatters'
import { RADIUS } from '../../style/tokens'
import AppText from '../core/AppText'
import Emblem from '../core/Emblem'
import Material from '../core/Material'
import Touchable from '../core/Touchable'
import CardCarousel from './CardCarousel'

function CollectionCarousel({ onOpenCollection }) {
  const { t, i18n } = useTranslation()
  const { language } = i18n
  const { collections } = useAppStores().catalog
  if (collections.length === 0) return null

  return (
    <CardCarousel title={t('library.collections')}>
      {collections.map(({ id, name, emblem, recipeIds }) => (
        <Touchable key={id} aria-label={name[language]} onPress={() => onOpenCollection(id)}>
          <Material kind='iron' style={styles.card}>
            <Emblem collectionEmblem={emblem} size={52} />
            <View>
              <AppText variant='subtitle'>{name[language]}</AppText>
              <AppText variant='caption' tone='secondaryText'>
                {formatRecipeCount(recipeIds.length, { t, language })}
              </AppText>
            </View>
          </Material>
        </Touchable>
      ))}
    </CardCarousel>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10, paddingRight: 16, borderRadius: RADIUS },
})

export default observer(CollectionCarousel)
