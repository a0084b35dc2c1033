import { observer } from 'mobx-react-lite'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { useMeasuredSize } from '../../hooks/useMeasuredSize'
import { useRecipe } from '../../hooks/useRecipe'
import { GUTTER, LARGE_TARGET_SIZE } from '../../style/tokens'
import AppText from '../core/AppText'
import Touchable from '../core/Touchable'

const MIN_TITLE_WIDTH = 64
const TAB_WIDTH_WITHOUT_TITLE = 76

const DishTab = observer(function DishTab({ recipeId, isSelected, maxTitleWidth, onSelect, onLayout }) {
  const { t, i18n } = useTranslation()
  const palette = usePalette()
  const session = useAppStores().sessions.getSession(recipeId)
  const { recipe } = useRecipe(recipeId)
  if (!recipe) return null

  const title = recipe.title[i18n.language]
  const position = { number: session.getStepIndex(recipe) + 1, total: recipe.steps.length }
  const textProps = {
    variant: 'label',
    tone: isSelected ? 'onSelected' : 'text',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.4,
  }
  return (
    <Touchable
      role='tab'
      aria-selected={isSelected}
      aria-label={`${title}, ${t('cook.stepPosition', position)}`}
      onPress={() => onSelect(recipeId)}
      onLayout={onLayout}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: isSelected ? palette.selectedFill : palette.page }]}>
        <AppText {...textProps} style={{ maxWidth: maxTitleWidth }}>
          {title}
        </AppText>
        <AppText {...textProps}>{`· ${position.number}/${position.total}`}</AppText>
      </View>
    </Touchable>
  )
})

function DishSwitcher({ selectedId, onSelect }) {
  const { cookingRecipeIds } = useAppStores().sessions
  const [{ width }, handleLayout] = useMeasuredSize()
  const scrollRef = useRef(null)
  const revealTab = ({ nativeEvent }) =>
    scrollRef.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - LARGE_TARGET_SIZE), animated: false })

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role='tablist'
      onLayout={handleLayout}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tabs}
    >
      {cookingRecipeIds.map(recipeId => (
        <DishTab
          key={recipeId}
          recipeId={recipeId}
          isSelected={recipeId === selectedId}
          maxTitleWidth={Math.max(MIN_TITLE_WIDTH, width / cookingRecipeIds.length - TAB_WIDTH_WITHOUT_TITLE)}
          onSelect={onSelect}
          onLayout={recipeId === selectedId ? revealTab : undefined}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  tabs: { gap: 6, paddingRight: GUTTER },
  target: { justifyContent: 'center', minHeight: LARGE_TARGET_SIZE },
  pill: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 42, paddingHorizontal: 12, borderRadius: 21 },
})

export default observer(DishSwitcher)
