import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { RecipeList } from '../../store/library/RecipeList'
import AppText from '../core/AppText'
import TextField from '../core/TextField'
import RecipeRow from './RecipeRow'
import { CorrectionNotice, HiddenRecipesButton } from './ResultStatus'

const MAX_ROW_COUNT = 8

/** A search field with its best matches, for a sheet. Without a query it lists `suggestions`, or the favorites. */
function RecipePicker({ label, excludedIds = [], suggestions, onSelect }) {
  const { t } = useTranslation()
  const { library, catalog, searchIndex } = useAppStores()
  const [list] = useState(() => new RecipeList({ library, catalog }))
  const hasQuery = list.criteria.query.trim() !== ''
  const matches = hasQuery
    ? list.results.sections.flatMap(section => section.summaries)
    : (suggestions ?? library.favoriteSummaries)
  const summaries = matches.filter(({ id }) => !excludedIds.includes(id)).slice(0, MAX_ROW_COUNT)

  return (
    <>
      <TextField
        label={label}
        placeholder={t('library.searchPlaceholder')}
        value={list.criteria.query}
        onChangeText={query => list.updateCriteria({ query })}
        onFocus={searchIndex.prepareIndexes}
        autoCorrect={false}
      />
      <CorrectionNotice list={list} />
      {summaries.length > 0 && (
        <View>
          {summaries.map(summary => (
            <RecipeRow
              key={summary.id}
              isCompact
              summary={summary}
              detail={list.describePartialMatch(summary)}
              onPress={onSelect}
            />
          ))}
        </View>
      )}
      {hasQuery && summaries.length === 0 && (
        <AppText tone='secondaryText'>
          {t(list.results.hiddenCount > 0 ? 'library.noFilterMatch' : 'search.noMatch')}
        </AppText>
      )}
      {hasQuery && <HiddenRecipesButton list={list} />}
    </>
  )
}

export default observer(RecipePicker)
