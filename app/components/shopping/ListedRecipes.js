import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import AppText from '../core/AppText'
import Emblem from '../core/Emblem'
import IconButton from '../core/IconButton'
import SectionHeading from '../core/SectionHeading'

function ListedRecipes() {
  const { t, i18n } = useTranslation()
  const { recipes, shopping } = useAppStores()
  const summaries = recipes.getSummaries(shopping.recipeIds)
  if (summaries.length === 0) return null

  return (
    <View>
      <SectionHeading title={t('shopping.recipes')} />
      {summaries.map(({ id, chapter, title }) => (
        <View key={id} style={styles.row}>
          <Emblem chapter={chapter} size={34} />
          <AppText style={styles.title}>{title[i18n.language]}</AppText>
          <IconButton
            icon='basket-remove-outline'
            tone='secondaryText'
            label={t('shopping.removeRecipe', { title: title[i18n.language] })}
            onPress={() => shopping.removeRecipe(id)}
          />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
})

export default observer(ListedRecipes)
