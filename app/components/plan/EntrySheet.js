import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import ListRow from '../core/ListRow'
import Sheet from '../core/Sheet'
import YieldStepper from '../recipe/YieldStepper'
import DaySheet from './DaySheet'
import EntryTextForm from './EntryTextForm'

function EntrySheet({ entry, onDismiss }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { meals, plan, recipes } = useAppStores()
  const [isMoving, setMoving] = useState(false)
  const { id, date, recipeId, ratio, text } = entry
  const runAndDismiss = action => value => {
    onDismiss()
    action(value)
  }

  function startCooking() {
    plan.startCooking(entry)
    navigation.navigate('CookMode', { recipeId })
  }

  if (isMoving) {
    return (
      <DaySheet
        title={t('plan.move')}
        currentDate={date}
        onSelect={newDate => plan.moveEntry(id, newDate)}
        onDismiss={onDismiss}
      />
    )
  }
  return (
    <Sheet title={plan.getEntryTitle(entry)} onDismiss={onDismiss}>
      {recipeId === null ? (
        <EntryTextForm initialText={text} onSave={runAndDismiss(newText => plan.setText(id, newText))} />
      ) : (
        <View style={styles.row}>
          <YieldStepper
            recipe={recipes.summariesById.get(recipeId)}
            session={{ ratio, setRatio: newRatio => plan.setRatio(id, newRatio) }}
          />
        </View>
      )}
      {meals.getMeal(date).getRecipe(recipeId) && (
        <ListRow icon='pot-steam-outline' label={t('recipe.startCooking')} onPress={runAndDismiss(startCooking)} />
      )}
      <ListRow icon='calendar-arrow-right' label={t('plan.move')} onPress={() => setMoving(true)} />
      <ListRow
        icon='calendar-remove-outline'
        tone='error'
        label={t('plan.remove')}
        onPress={runAndDismiss(() => plan.removeEntry(id))}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
})

export default observer(EntrySheet)
