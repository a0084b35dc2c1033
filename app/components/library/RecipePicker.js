import { observer } from 'mobx-react-lite'
import { useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import AppText from '../core/AppText'
import TextField from '../core/TextField'
import RecipeRow from './RecipeRow'

const MAX_ROW_COUNT = 8

/** A search field with its best matches, for a sheet. Without a query it lists `suggestions`, or the favorites. */
function RecipePicker({ label, excludedIds = [], suggestions, onSelect }) {
  const { t } = useTranslation()
  const { library } = useAppStores()
  const [text, setText] = useState('')
  const query = useDeferredValue(text.trim())
  const matches = query === '' ? (suggestions ?? library.favoriteSummaries) : library.findRecipes({ query })
  const summaries = matches.filter(({ id }) => !excludedIds.includes(id)).slice(0, MAX_ROW_COUNT)

  return (
    <>
      <TextField
        label={label}
        placeholder={t('library.searchPlaceholder')}
        value={text}
        onChangeText={setText}
        autoCorrect={false}
      />
      {summaries.map(summary => (
        <RecipeRow key={summary.id} summary={summary} onPress={onSelect} />
      ))}
      {query !== '' && summaries.length === 0 && <AppText tone='secondaryText'>{t('library.noFilterMatch')}</AppText>}
    </>
  )
}

export default observer(RecipePicker)
