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

const TAB_GAP = 6
const MIN_TAB_WIDTH = 76
const MIN_SINGLE_LINE_TAB_WIDTH = 150

const DishTab = observer(function DishTab({ recipeId, isSelected, maxWidth, onSelect, onLayout }) {
  const { t, i18n } = useTranslation()
  const palette = usePalette()
  const session = useAppStores().sessions.getSession(recipeId)
  const { recipe } = useRecipe(recipeId)
  if (!recipe) return null

  const title = recipe.title[i18n.language]
  const position = { number: session.getStepIndex(recipe) + 1, total: recipe.steps.length }
  const isStacked = maxWidth < MIN_SINGLE_LINE_TAB_WIDTH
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
      onLayout={onLayout}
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
          {title}
        </AppText>
        <View>
          <AppText {...textProps}>{`${isStacked ? '' : '· '}${position.number}/${position.total}`}</AppText>
        </View>
      </View>
    </Touchable>
  )
})

function DishSwitcher({ selectedId, onSelect }) {
  const { layout, sessions } = useAppStores()
  const { cookingRecipeIds } = sessions
  const [{ width }, handleLayout] = useMeasuredSize(layout.windowSize)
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
          maxWidth={Math.max(MIN_TAB_WIDTH, (width - GUTTER + TAB_GAP) / cookingRecipeIds.length - TAB_GAP)}
          onSelect={onSelect}
          onLayout={recipeId === selectedId ? revealTab : undefined}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  tabs: { gap: TAB_GAP, paddingRight: GUTTER },
  target: { justifyContent: 'center', minHeight: LARGE_TARGET_SIZE },
  pill: { alignItems: 'center', justifyContent: 'center', minHeight: 42, borderRadius: 21 },
  singleLine: { flexDirection: 'row', gap: 4, paddingHorizontal: 12 },
  stacked: { paddingHorizontal: 10, paddingVertical: 4 },
  title: { flexShrink: 1, maxWidth: '100%' },
})

export default observer(DishSwitcher)
