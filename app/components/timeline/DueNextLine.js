import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { useTimeFormatter } from '../../hooks/useTimeFormatter'
import { joinCaption } from '../../i18n/formatters'
import { LARGE_TARGET_SIZE, RADIUS } from '../../style/tokens'
import AppText from '../core/AppText'
import Icon from '../core/Icon'
import Touchable from '../core/Touchable'

/** What is due next in the meal being cooked, if there is one. Cook Mode passes the dish and step that it shows. */
function DueNextLine({ recipeId, visibleStepId, style }) {
  const { t, i18n } = useTranslation()
  const { clock, meals } = useAppStores()
  const palette = usePalette()
  const formatTime = useTimeFormatter()
  const { meal, event } = meals.findDueEvent({ recipeId, visibleStepId }) ?? {}
  if (!event) return null

  const isDue = event.startMs <= clock.nowMs
  const time = isDue ? t('timeline.now') : t('timeline.aboutTime', { time: formatTime(event.startMs, clock.today) })
  const heading = joinCaption([time, meal.getRecipe(event.recipeId).title[i18n.language]])
  const title = meals.getEventTitle(meal, event)
  const textProps = { tone: isDue ? 'onSelected' : 'text', numberOfLines: 1, maxFontSizeMultiplier: 1.2 }

  return (
    <Touchable
      testID='due-next'
      aria-label={`${t('timeline.dueNext')}: ${heading}`}
      accessibilityHint={title}
      onPress={() => meals.openEvent(meal, event)}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, { borderColor: palette.border }, isDue && { backgroundColor: palette.selectedFill }]}>
        <Icon
          name={event.type === 'step' ? 'clock-outline' : 'stove'}
          size={20}
          tone={isDue ? 'onSelected' : 'accent'}
        />
        <View style={styles.texts}>
          <AppText variant='label' {...textProps}>
            {heading}
          </AppText>
          <AppText variant='caption' {...textProps}>
            {title}
          </AppText>
        </View>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: LARGE_TARGET_SIZE },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  texts: { flex: 1 },
})

export default observer(DueNextLine)
