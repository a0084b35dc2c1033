import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { formatCookedDate } from '../../i18n/formatters'
import { chipRow } from '../../style/tokens'
import Chip from '../core/Chip'
import IconButton from '../core/IconButton'
import ListRow from '../core/ListRow'
import SectionHeading from '../core/SectionHeading'
import CookedDatesSheet from './CookedDatesSheet'
import ReviewSheet from './ReviewSheet'
import TagSheet from './TagSheet'

/** The note, cooked dates and tags of a recipe. The recipe's menu adds the first date or tag. */
function AnnotationSection({ recipe, onOpenTag }) {
  const { t } = useTranslation()
  const { annotations, history, tags } = useAppStores()
  const [openSheet, setOpenSheet] = useState(null)
  const closeSheet = () => setOpenSheet(null)
  const note = annotations.getNote(recipe.id)
  const cookedDates = history.getCookedDates(recipe.id)
  const tagNames = tags.getTagNames(recipe.id)

  return (
    <View style={styles.section}>
      <SectionHeading title={t('recipe.notes')} style={styles.heading} />
      <ListRow
        icon='pencil-outline'
        label={note || t('recipe.addNote')}
        description={note ? undefined : t('review.hint')}
        onPress={() => setOpenSheet('review')}
      />
      {cookedDates.length > 0 && (
        <ListRow
          icon='calendar-check-outline'
          label={formatCookedDate(cookedDates[0], t)}
          description={t('history.count', { count: cookedDates.length })}
          onPress={() => setOpenSheet('dates')}
        />
      )}
      {tagNames.length > 0 && (
        <View style={chipRow}>
          {tagNames.map(name => (
            <Chip key={name} icon='tag-outline' label={name} onPress={() => onOpenTag(name)} />
          ))}
          <IconButton
            icon='tag-edit-outline'
            fill='control'
            label={t('tags.edit')}
            onPress={() => setOpenSheet('tags')}
          />
        </View>
      )}
      {openSheet === 'review' && <ReviewSheet focusesNote recipe={recipe} onClose={closeSheet} />}
      {openSheet === 'dates' && <CookedDatesSheet recipeId={recipe.id} onClose={closeSheet} />}
      {openSheet === 'tags' && <TagSheet recipeId={recipe.id} onClose={closeSheet} />}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  heading: { marginBottom: -4 },
})

export default observer(AnnotationSection)
