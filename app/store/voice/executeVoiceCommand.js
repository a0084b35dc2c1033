import { getStepChips, getStepTimerFields } from '../../domain/timer/getStepChips'
import { findNamedTitleIndex, readSpokenSeconds } from '../../domain/voice/matchVoiceCommand'
import { findRecentlyDoneTimer, selectTargetTimer } from '../../domain/voice/selectTargetTimer'
import { formatDuration, formatTimerLabel } from '../../i18n/formatters'

function moveStep({ recipe, sessions }, offset, boundaryKey) {
  const session = sessions.getSession(recipe.id)
  if (!session.moveStep(recipe, offset)) return { translationKey: boundaryKey }
  const values = { number: session.getStepIndex(recipe) + 1, total: recipe.steps.length }
  return { translationKey: 'cook.stepPosition', values }
}

function changeTimer({ i18n }, timer, applyChange, translationKey) {
  if (!timer) return { translationKey: 'voice.noTimer' }
  if (!applyChange(timer.id)) return { translationKey: 'timers.limitReached' }
  return { translationKey, values: { label: formatTimerLabel(timer, i18n) } }
}

function startTimer(context) {
  const { recipe, i18n, sessions, timers } = context
  const chips = getStepChips(recipe, sessions.getSession(recipe.id).getStepIndex(recipe), i18n.language)
  if (chips.length === 0) return { translationKey: 'voice.noDuration' }

  const chip = timers.findUnusedChip(chips)
  if (!chip) return { translationKey: 'voice.alreadyStarted' }
  return changeTimer(context, chip, () => timers.startTimer(chip), 'voice.timerStarted')
}

function startSpokenTimer({ recipe, utterance, i18n, sessions, settings, timers }) {
  const durationSec = readSpokenSeconds(utterance, settings.values.voiceLanguage)
  const fields = getStepTimerFields(recipe, sessions.getSession(recipe.id).getStepIndex(recipe))
  if (!timers.startTimer({ ...fields, durationSec })) return { translationKey: 'timers.limitReached' }
  return { translationKey: 'voice.timerStarted', values: { label: formatDuration(durationSec, i18n.t) } }
}

function dismissDoneTimers(timers) {
  if (timers.doneTimers.length === 0) return { translationKey: 'voice.noAlarm' }
  timers.doneTimers.forEach(timer => timers.dismissTimer(timer.id))
  return { translationKey: 'voice.timersDismissed' }
}

function stopAlarm({ alarm, timers }) {
  if (alarm.ringingTimers.length === 0) return dismissDoneTimers(timers)
  alarm.silenceAlarm()
  return { translationKey: 'voice.alarmStopped' }
}

function pauseTimer(context) {
  const { recipe, alarm, timers } = context
  if (alarm.ringingTimers.length > 0) return stopAlarm(context)
  const timer = selectTargetTimer(timers.visibleTimers, ['running'], recipe.id)
  return changeTimer(context, timer, timers.pauseTimer, 'voice.timerPaused')
}

function resumeTimer(context) {
  const { recipe, timers } = context
  const timer = selectTargetTimer(timers.visibleTimers, ['paused'], recipe.id)
  return changeTimer(context, timer, timers.resumeTimer, 'voice.timerResumed')
}

function addMinute(context) {
  const { recipe, timers } = context
  const timer =
    findRecentlyDoneTimer(timers.doneTimers, Date.now()) ??
    selectTargetTimer(timers.visibleTimers, ['running', 'paused', 'done'], recipe.id)
  return changeTimer(context, timer, timers.extendTimer, 'voice.minuteAdded')
}

function showDish({ recipes, settings, selectRecipe }, recipeId) {
  selectRecipe(recipeId)
  const [{ title }] = recipes.getSummaries([recipeId])
  return { translationKey: 'voice.dishSelected', values: { title: title[settings.language] } }
}

function moveDish(context, offset) {
  const recipeIds = context.sessions.cookingRecipeIds
  if (recipeIds.length < 2) return { translationKey: 'voice.noOtherDish' }
  return showDish(context, recipeIds.at((recipeIds.indexOf(context.recipe.id) + offset) % recipeIds.length))
}

function selectNamedDish(context) {
  const { utterance, recipes, sessions, settings } = context
  const { voiceLanguage } = settings.values
  const summaries = recipes.getSummaries(sessions.cookingRecipeIds)
  const titles = summaries.map(({ title }) => `${title[voiceLanguage]} ${title[settings.language]}`)
  const summary = summaries[findNamedTitleIndex(utterance, titles, voiceLanguage)]
  return summary ? showDish(context, summary.id) : { translationKey: 'voice.unknownDish' }
}

const HANDLERS_BY_COMMAND = {
  nextStep: context => moveStep(context, 1, 'voice.lastStep'),
  previousStep: context => moveStep(context, -1, 'voice.firstStep'),
  startTimer,
  pauseTimer,
  resumeTimer,
  addMinute,
  stopAlarm,
  stopTimer: context => (context.timers.doneTimers.length > 0 ? stopAlarm(context) : pauseTimer(context)),
  startSpokenTimer,
  nextDish: context => moveDish(context, 1),
  previousDish: context => moveDish(context, -1),
  selectNamedDish,
}

/**
 * `context` holds the stores, the `utterance`, the `recipe` being cooked and `selectRecipe`. Returns the
 * `{ translationKey, values }` of the outcome.
 */
export function executeVoiceCommand(command, context) {
  return HANDLERS_BY_COMMAND[command](context)
}
