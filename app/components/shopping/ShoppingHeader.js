import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { useComputed } from '../../hooks/useComputed'
import { MIN_TARGET_SIZE } from '../../style/tokens'
import AppText from '../core/AppText'
import IconButton from '../core/IconButton'
import ListRow from '../core/ListRow'
import SectionHeading from '../core/SectionHeading'
import Sheet from '../core/Sheet'
import Touchable from '../core/Touchable'
import ListedRecipes from './ListedRecipes'

const RemainingCount = observer(function RemainingCount() {
  const { t } = useTranslation()
  const { shopping } = useAppStores()
  const count = useComputed(() => shopping.uncheckedItems.length)
  return (
    <AppText tone='secondaryText'>{count > 0 ? t('shopping.remaining', { count }) : t('shopping.nothingLeft')}</AppText>
  )
})

function ShoppingHeader() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { recipes, shopping } = useAppStores()
  const [openSheet, setOpenSheet] = useState(null)
  const isEmpty = useComputed(() => shopping.items.length === 0)
  const recipeCount = useComputed(() => recipes.getSummaries(shopping.recipeIds).length)
  const closeSheet = () => setOpenSheet(null)
  const closeSheetBefore = action => value => {
    closeSheet()
    action(value)
  }

  return (
    <View>
      <SectionHeading variant='display' title={t('tabs.Shopping')}>
        {!isEmpty && (
          <IconButton icon='dots-vertical' label={t('shopping.listActions')} onPress={() => setOpenSheet('menu')} />
        )}
      </SectionHeading>
      {!isEmpty && (
        <View style={styles.summary}>
          <RemainingCount />
          {recipeCount > 0 && (
            <Touchable
              aria-label={t('shopping.forRecipes', { count: recipeCount })}
              onPress={() => setOpenSheet('recipes')}
              style={styles.recipesButton}
            >
              <AppText tone='secondaryText'>
                {'· '}
                <AppText tone='secondaryText' style={styles.link}>
                  {t('shopping.forRecipes', { count: recipeCount })}
                </AppText>
              </AppText>
            </Touchable>
          )}
        </View>
      )}
      {openSheet === 'recipes' && (
        <Sheet title={t('shopping.recipes')} onDismiss={closeSheet}>
          <ListedRecipes
            recipeIds={shopping.recipeIds}
            onOpen={closeSheetBefore(({ id }) => navigation.navigate('RecipeDetail', { recipeId: id }))}
            onRemove={recipeCount > 1 ? shopping.removeRecipe : closeSheetBefore(shopping.removeRecipe)}
          />
        </Sheet>
      )}
      {openSheet === 'menu' && (
        <Sheet title={t('shopping.listActions')} onDismiss={closeSheet}>
          <ListRow
            icon='share-variant-outline'
            label={t('shopping.share')}
            onPress={closeSheetBefore(shopping.shareList)}
          />
          <ListRow
            icon='check-all'
            label={t('shopping.clearChecked')}
            disabled={!shopping.items.some(item => item.checked)}
            onPress={closeSheetBefore(shopping.clearCheckedItems)}
          />
          <ListRow
            icon='trash-can-outline'
            tone='error'
            label={t('shopping.clearAll')}
            onPress={closeSheetBefore(shopping.clearList)}
          />
        </Sheet>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 5,
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -8,
    marginRight: MIN_TARGET_SIZE,
  },
  recipesButton: { justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
})

export default observer(ShoppingHeader)
