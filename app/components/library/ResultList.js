import { FlashList } from '@shopify/flash-list'
import { reaction } from 'mobx'
import { observer } from 'mobx-react-lite'
import { useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { GUTTER } from '../../style/tokens'
import AppText from '../core/AppText'
import RecipeRow from './RecipeRow'
import { HiddenRecipesButton, NoResults, ResultHeader } from './ResultStatus'

// FlashList would otherwise scroll to keep a previously visible row in view when the ranking changes.
const CONTENT_POSITION_OPTIONS = { disabled: true }

// Every drawn row renders at each keystroke, so a list that rests at its start draws only one beyond the window.
const RESTING_DRAW_DISTANCE = 40
const SCROLLED_DRAW_DISTANCE = 250

// FlashList would otherwise fill the window two rows at a time, and measure after each step.
const FIRST_DRAW_OPTIONS = { initialDrawBatchSize: 8 }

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

/** `onOpenRecipe` must keep its identity while the query changes. */
function ResultList({ list, selectedId, onOpenRecipe }) {
  const { library } = useAppStores()
  const listRef = useRef(null)
  const [isScrolled, setScrolled] = useState(false)
  const handleScroll = useCallback(event => setScrolled(event.nativeEvent.contentOffset.y > 0), [])

  useEffect(() => {
    const scrollToStart = () => listRef.current.scrollToOffset({ offset: 0, animated: false })
    return reaction(() => ({ ...list.criteria, filters: library.filters }), scrollToStart)
  }, [list, library])

  const renderItem = useCallback(
    ({ item }) =>
      isHeading(item) ? (
        <PartialMatchHeading {...item} />
      ) : (
        <RecipeRow
          summary={item}
          detail={list.describePartialMatch(item)}
          isSelected={item.id === selectedId}
          onPress={onOpenRecipe}
        />
      ),
    [list, selectedId, onOpenRecipe],
  )
  const statusProps = useMemo(
    () => ({
      ListHeaderComponent: <ResultHeader list={list} />,
      ListEmptyComponent: <NoResults list={list} />,
      ListFooterComponent: <HiddenRecipesButton list={list} />,
    }),
    [list],
  )

  return (
    <FlashList
      ref={listRef}
      data={list.items}
      // The detail of a row depends on the query only where there are partial matches.
      extraData={list.results.foodCount > 0 && list.results}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      {...statusProps}
      drawDistance={isScrolled ? SCROLLED_DRAW_DISTANCE : RESTING_DRAW_DISTANCE}
      overrideProps={FIRST_DRAW_OPTIONS}
      onScroll={handleScroll}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  heading: { paddingTop: 10, paddingBottom: 4 },
})

export default observer(ResultList)
