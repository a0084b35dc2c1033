import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import AppButton from '../components/core/AppButton'
import ButtonRow from '../components/core/ButtonRow'
import Chip from '../components/core/Chip'
import EmptyState from '../components/core/EmptyState'
import PageColumns from '../components/layout/PageColumns'
import ScreenFooter from '../components/layout/ScreenFooter'
import ScreenFrame from '../components/layout/ScreenFrame'
import ScreenHeader from '../components/layout/ScreenHeader'
import ServeTimeSheet from '../components/timeline/ServeTimeSheet'
import TimelineChart from '../components/timeline/TimelineChart'
import TimelineList from '../components/timeline/TimelineList'
import TimelineNotes from '../components/timeline/TimelineNotes'
import TimelineSummary from '../components/timeline/TimelineSummary'
import { useAppStores } from '../context/AppContext'
import { usePalette } from '../context/PaletteContext'
import { getDayPeriod } from '../domain/plan/calendar'
import { useMeal } from '../hooks/useMeal'
import { useTimeFormatter } from '../hooks/useTimeFormatter'
import { formatWeekday } from '../i18n/calendarFormatters'
import { GUTTER } from '../style/tokens'

// With larger text, the time would leave the title no room beside it.
const MAX_INLINE_FONT_SCALE = 1.3

function TimelineScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { layout, notifications, plan } = useAppStores()
  const palette = usePalette()
  const formatTime = useTimeFormatter()
  const meal = useMeal(route.params.mealId)
  const [isTimeSheetOpen, setTimeSheetOpen] = useState(false)
  const { date, period } = getDayPeriod(meal.serveAtMs)
  const time = formatTime(meal.serveAtMs)
  const isTimeInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE
  const hasTasks = meal.tasks.length > 0
  const openCookMode = recipeId => navigation.navigate('CookMode', { recipeId }, { pop: true })

  function toggleReminders() {
    meal.setReminders(!meal.hasReminders)
    if (meal.hasReminders && notifications.permissions.notifications === 'undetermined')
      notifications.requestPermissions()
  }

  // A tap on a later step must not count the steps before it as done, so only its dish opens.
  function openDish({ recipeId }) {
    if (meal.isCooking) meal.startCooking()
    if (meal.isCooking || !meal.isPlanned) return openCookMode(recipeId)
    plan.applyYield({ date: meal.date, recipeId })
    navigation.navigate('RecipeDetail', { recipeId })
  }

  const timeChip = (
    <View style={isTimeInline ? styles.inlineTime : styles.stackedTime}>
      <Chip
        isSelected
        icon='clock-outline'
        label={time}
        aria-label={`${t('timeline.servingTime')}: ${time}`}
        onPress={() => setTimeSheetOpen(true)}
      />
    </View>
  )

  return (
    <ScreenFrame>
      <ScreenHeader
        title={t(`timeline.titles.${period}`, { weekday: formatWeekday(date, t) })}
        onBack={navigation.goBack}
        actions={isTimeInline && timeChip}
      >
        {!isTimeInline && timeChip}
      </ScreenHeader>
      <ScrollView contentContainerStyle={styles.content}>
        {!meal.isLoaded && <ActivityIndicator size='large' color={palette.secondaryText} />}
        {hasTasks && (
          <PageColumns gap={12}>
            <>
              <TimelineSummary meal={meal} />
              <TimelineChart meal={meal} />
              <TimelineNotes meal={meal} />
            </>
            <TimelineList meal={meal} onOpenEvent={openDish} />
          </PageColumns>
        )}
        {!hasTasks && meal.isLoaded && (
          <EmptyState
            icon='silverware-fork-knife'
            title={t('timeline.emptyTitle')}
            message={t(meal.recipes.length > 0 ? 'timeline.allCooked' : 'timeline.emptyMessage')}
          >
            <AppButton
              variant='tonal'
              label={t('timeline.showPlan')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Plan' })}
            />
          </EmptyState>
        )}
      </ScrollView>
      <ScreenFooter leftInset={layout.rightPageOffset}>
        {hasTasks && (
          <ButtonRow>
            <AppButton
              variant='tonal'
              role='switch'
              aria-checked={meal.hasReminders}
              aria-label={t('timeline.remind')}
              icon={meal.hasReminders ? 'bell-check' : 'bell-outline'}
              label={t(meal.hasReminders ? 'timeline.remindersOn' : 'timeline.remind')}
              onPress={toggleReminders}
            />
            <AppButton
              label={t(meal.isCooking ? 'recipe.continueCooking' : 'timeline.cook')}
              onPress={() => openCookMode(meal.startCooking())}
            />
          </ButtonRow>
        )}
      </ScreenFooter>
      {isTimeSheetOpen && <ServeTimeSheet meal={meal} onDismiss={() => setTimeSheetOpen(false)} />}
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  inlineTime: { marginRight: 10 },
  stackedTime: { alignSelf: 'flex-start', marginLeft: GUTTER, marginBottom: 8 },
  content: { padding: GUTTER },
})

export default observer(TimelineScreen)
