import { FlashList } from '@shopify/flash-list'
import { reaction } from 'mobx'
import { observer } from 'mobx-react-lite'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { useComputed } from '../../hooks/useComputed'
import { GUTTER } from '../../style/tokens'
import AppText from '../core/AppText'
import RecipeRow, { MIN_ROW_HEIGHT } from './RecipeRow'
import { HiddenRecipesButton, ResultHeader } from './ResultStatus'

// FlashList would otherwise scroll to keep a previously visible row in view when the ranking changes.
const CONTENT_POSITION_OPTIONS = { disabled: true }

// The screen's header, chips and count are taller than this, so the first rows always reach past the window.
const CONTROLS_HEIGHT = 120
// Enough for one fling. Without a limit, every change of the count would re-render the list.
const MAX_RESERVED_ROW_COUNT = 30

// FlashList takes its scroll offset for 0 when it first has data, so it needs an item before it is scrolled.
const PLACEHOLDER_ITEMS = [{ id: 'placeholder' }]
const renderNothing = () => null

const isHeading = item => 'usedCount' in item
const getItemType = item => (isHeading(item) ? 'heading' : 'recipe')
const getItemKey = item => (isHeading(item) ? `heading ${item.usedCount}` : item.id)

function PartialMatchHeading({ usedCount, foodCount }) {
  const { t } = useTranslation()
  return (
    <AppText role='heading' variant='label' tone='secondaryText' style={styles.heading}>
      {t('search.usesFoods', { usedCount, foodCount })}
    </AppText>
  )
}

// Keyed by index, so that a keystroke updates the mounted rows instead of replacing them.
const FirstItems = observer(function FirstItems({ list, rowCount, renderItem }) {
  return list.items.slice(0, list.countItems(rowCount)).map((item, index) => renderItem({ item, key: index }))
})

/**
 * FlashList finds the rows that fill the window in several passes of rendering and measuring, and measures again at
 * every keystroke. So those rows are part of its header, and it receives the others once the list is scrolled.
 */
function ResultList({ list, selectedId, onOpenRecipe }) {
  const { layout, library } = useAppStores()
  const listRef = useRef(null)
  const [hasScrolled, setScrolled] = useState(false)
  const firstRowCount = Math.ceil((layout.windowSize.height - CONTROLS_HEIGHT) / MIN_ROW_HEIGHT)
  const reservedRowCount = useComputed(() => Math.min(list.results.recipeCount, MAX_RESERVED_ROW_COUNT))

  useEffect(() => {
    function scrollToStart() {
      listRef.current.scrollToOffset({ offset: 0, animated: false })
      setScrolled(false)
    }
    return reaction(() => ({ ...list.criteria, filters: library.filters }), scrollToStart)
  }, [list, library])

  const renderItem = ({ item, key }) =>
    isHeading(item) ? (
      <PartialMatchHeading key={key} {...item} />
    ) : (
      <RecipeRow
        key={key}
        summary={item}
        detail={list.describePartialMatch(item)}
        isSelected={item.id === selectedId}
        onPress={onOpenRecipe}
      />
    )

  return (
    <FlashList
      ref={listRef}
      data={hasScrolled ? list.items.slice(list.countItems(firstRowCount)) : PLACEHOLDER_ITEMS}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={hasScrolled ? renderItem : renderNothing}
      ListHeaderComponent={
        <>
          <ResultHeader list={list} />
          <FirstItems list={list} rowCount={firstRowCount} renderItem={renderItem} />
        </>
      }
      ListFooterComponent={<HiddenRecipesButton list={list} />}
      onScroll={event => event.nativeEvent.contentOffset.y > 0 && setScrolled(true)}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      contentContainerStyle={{ ...styles.content, minHeight: reservedRowCount * MIN_ROW_HEIGHT }}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  heading: { paddingTop: 10, paddingBottom: 4 },
})

export default observer(ResultList)
