import debounce from 'lodash.debounce'
import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import { MAX_QUERY_LENGTH } from '../../domain/search/searchRecipes'
import IconButton from '../core/IconButton'
import InlineField from '../core/InlineField'

const SEARCH_DEBOUNCE_MS = 150

/** `onChange` receives `{ query }` and must keep its identity between renders. */
export default function SearchField({ autoFocus, onChange }) {
  const { t } = useTranslation()
  const { searchIndex } = useAppStores()
  const [text, setText] = useState('')
  const publishQuery = useMemo(() => debounce(query => onChange({ query }), SEARCH_DEBOUNCE_MS), [onChange])
  useEffect(() => publishQuery.cancel, [publishQuery])

  function handleTextChange(nextText) {
    setText(nextText)
    publishQuery(nextText)
  }

  return (
    <InlineField
      icon='magnify'
      label={t('library.searchPlaceholder')}
      value={text}
      onChangeText={handleTextChange}
      onFocus={searchIndex.prepareIndexes}
      autoFocus={autoFocus}
      autoCapitalize='none'
      autoCorrect={false}
      enterKeyHint='search'
      maxLength={MAX_QUERY_LENGTH}
    >
      {text !== '' && (
        <IconButton
          icon='close-circle'
          tone='secondaryText'
          label={t('library.clearSearch')}
          onPress={() => handleTextChange('')}
        />
      )}
    </InlineField>
  )
}
