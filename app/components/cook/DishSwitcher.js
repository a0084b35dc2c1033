import { observer } from 'mobx-react-lite'
import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { abbreviateTitle } from '../../domain/text/abbreviateTitle'
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth'
import { useRecipe } from '../../hooks/useRecipe'
import { LARGE_TARGET_SIZE } from '../../style/tokens'
import AppText from '../core/AppText'
import IconButton from '../core/IconButton'
import Touchable from '../core/Touchable'

const TAB_GAP = 6
// The exit and menu buttons on either side of the tabs.
const BUTTONS_WIDTH = 2 * LARGE_TARGET_SIZE
// Three tabs fit a 320-point phone.
const MIN_TAB_WIDTH = 64
const MIN_SINGLE_LINE_TAB_WIDTH = 150
const LABEL_CHARACTER_WIDTH = 9
// The padding, the ellipsis and, on a single line, the step number.
const RESERVED_WIDTHS = { stacked: 24, singleLine: 75 }

const DishTab = observer(function DishTab({ recipeId, titles, isSelected, maxWidth, onSelect }) {
  const { t, i18n } = useTranslation()
  const palette = usePalette()
  const session = useAppStores().sessions.getSession(recipeId)
  const { recipe } = useRecipe(recipeId)
  if (!recipe) return null

  const title = recipe.title[i18n.language]
  const position = { number: session.getStepIndex(recipe) + 1, total: recipe.steps.length }
  const isStacked = maxWidth < MIN_SINGLE_LINE_TAB_WIDTH
  const titleWidth = maxWidth - RESERVED_WIDTHS[isStacked ? 'stacked' : 'singleLine']
  const textProps = {
    variant: 'label',
    tone: isSelected ? 'onSelected' : 'text',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.2,
  }
  return (
    <Touchable
      role='tab'
      aria-selected={isSelected}
      aria-label={`${title}, ${t('cook.stepPosition', position)}`}
      onPress={() => onSelect(recipeId)}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          isStacked ? styles.stacked : styles.singleLine,
          { maxWidth, backgroundColor: isSelected ? palette.selectedFill : palette.page },
        ]}
      >
        <AppText {...textProps} style={styles.title}>
          {abbreviateTitle(title, titles, Math.floor(titleWidth / LABEL_CHARACTER_WIDTH))}
        </AppText>
        <AppText
          {...textProps}
          style={styles.position}
        >{`${isStacked ? '' : '· '}${position.number}/${position.total}`}</AppText>
      </View>
    </Touchable>
  )
})

function DishSwitcher({ selectedId, onSelect, onOpenDishes }) {
  const { t, i18n } = useTranslation()
  const { layout, recipes, sessions } = useAppStores()
  const { cookingRecipeIds } = sessions
  const [width, handleLayout] = useMeasuredWidth(layout.windowSize.width - BUTTONS_WIDTH)
  const titles = recipes.getSummaries(cookingRecipeIds).map(({ title }) => title[i18n.language])
  const scrollRef = useRef(null)
  const maxTabWidth = Math.max(MIN_TAB_WIDTH, (width + TAB_GAP) / cookingRecipeIds.length - TAB_GAP)
  const selectedTabEnd = (cookingRecipeIds.indexOf(selectedId) + 1) * (maxTabWidth + TAB_GAP) - TAB_GAP

  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(0, selectedTabEnd - width), animated: false })
  }, [selectedTabEnd, width])

  return (
    <>
      <ScrollView
        ref={scrollRef}
        horizontal
        role='tablist'
        onLayout={handleLayout}
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.tabs}
      >
        {cookingRecipeIds.map(recipeId => (
          <DishTab
            key={recipeId}
            recipeId={recipeId}
            isSelected={recipeId === selectedId}
            maxWidth={maxTabWidth}
            titles={titles}
            onSelect={recipeId === selectedId ? onOpenDishes : onSelect}
          />
        ))}
      </ScrollView>
      <IconButton isLarge icon='playlist-edit' label={t('cook.dishes')} onPress={onOpenDishes} />
    </>
  )
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  tabs: { gap: TAB_GAP },
  target: { justifyContent: 'center', minHeight: LARGE_TARGET_SIZE },
  pill: { alignItems: 'center', justifyContent: 'center', minHeight: 42, borderRadius: 21 },
  singleLine: { flexDirection: 'row', gap: 4, paddingHorizontal: 12 },
  stacked: { paddingHorizontal: 7, paddingVertical: 4 },
  title: { flexShrink: 1, maxWidth: '100%' },
  position: { flexShrink: 0 },
})

export default observer(DishSwitcher)
