import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import { formatDay } from '../../i18n/calendarFormatters'
import ButtonRow from '../core/ButtonRow'
import Chip from '../core/Chip'
import SegmentedControl from '../core/SegmentedControl'
import Sheet from '../core/Sheet'
import RecipePicker from '../library/RecipePicker'
import EntryTextForm from './EntryTextForm'

function AddEntrySheet({ date, onDismiss }) {
  const { t } = useTranslation()
  const { browse, library, meals, plan, recipes } = useAppStores()
  const [kind, setKind] = useState('recipe')
  const plannedIds = plan.getDishEntries(date).map(entry => entry.recipeId)
  const companions = recipes.getSummaries(meals.getMeal(date).recipes.flatMap(recipe => recipe.goesWithIds))
  const suggestions = [...new Set([...companions, ...library.favoriteSummaries, ...browse.ideas])]

  function addEntry(fields) {
    onDismiss()
    plan.addEntry(date, fields)
  }

  return (
    <Sheet title={formatDay(date, t)} onDismiss={onDismiss}>
      <SegmentedControl
        label={t('plan.entryKind')}
        options={['recipe', 'text']}
        value={kind}
        getOptionLabel={option => t(`plan.kinds.${option}`)}
        onChange={setKind}
      />
      {kind === 'recipe' ? (
        <RecipePicker
          label={t('plan.addDish')}
          excludedIds={plannedIds}
          suggestions={suggestions}
          onSelect={recipeId => addEntry({ recipeId })}
        />
      ) : (
        <>
          <ButtonRow>
            {[t('plan.suggestions.leftovers'), t('plan.suggestions.eatingOut')].map(text => (
              <Chip key={text} icon='plus' label={text} onPress={() => addEntry({ text })} />
            ))}
          </ButtonRow>
          <EntryTextForm onSave={text => addEntry({ text })} />
        </>
      )}
    </Sheet>
  )
}

export default observer(AddEntrySheet)
