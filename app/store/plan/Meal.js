import { computedStruct } from 'mobx'

import { floorToMinute, toClockMinute, toTimeMs } from '../../domain/plan/calendar'
import { MS_PER_MINUTE } from '../../domain/records/calendarDates'
import { upsertVersions } from '../../domain/records/versioning'
import { applyProgress } from '../../domain/timeline/applyProgress'
import { findEarliestServeTime } from '../../domain/timeline/findEarliestServeTime'
import { scheduleMeal } from '../../domain/timeline/scheduleMeal'
import { applyTimers, updateStepTimes } from '../../domain/timeline/stepProgress'
import { listEvents } from '../../domain/timeline/timelineEvents'
import { makeStoreObservable } from '../core/makeStoreObservable'

export const COOK_MODE_MEAL_ID = 'cookMode'

const DEFAULT_RECORD = { date: null, serveMinute: 19 * 60, hasReminders: false, progress: null }
// A meal whose last dish is never finished stops counting as cooking this long after its time.
const EXPIRY_MS = 4 * 60 * MS_PER_MINUTE

/** The timeline of a day's dishes, where `id` is the date, or of those in Cook Mode. */
export class Meal {
  #dependencies

  constructor(id, dependencies) {
    this.id = id
    this.#dependencies = dependencies
    makeStoreObservable(this, { id: false, recipeIds: computedStruct })
  }

  get record() {
    return this.#dependencies.records.value.find(record => record.id === this.id) ?? DEFAULT_RECORD
  }

  get isPlanned() {
    return this.id !== COOK_MODE_MEAL_ID
  }

  get date() {
    return this.isPlanned ? this.id : (this.record.date ?? this.#dependencies.clock.today)
  }

  get hasServeTime() {
    return this.record !== DEFAULT_RECORD
  }

  get serveAtMs() {
    return this.#dependencies.clock.getTimeMs(this.date, this.record.serveMinute)
  }

  get isExpired() {
    return this.#dependencies.clock.nowMs > this.serveAtMs + EXPIRY_MS
  }

  /** A session that started after the meal is another use of its recipe. */
  get isCooking() {
    const { progress } = this.record
    const isMealSession = session => session.isCooking && session.record.startedAt <= progress.startedAt
    return (
      progress !== null &&
      progress.recipeIds.map(this.#dependencies.sessions.getSession).some(isMealSession) &&
      !this.isExpired
    )
  }

  get hasReminders() {
    return this.record.hasReminders && (this.record.progress === null ? !this.isExpired : this.isCooking)
  }

  /** Finished dishes stay in the schedule, so that the times of the others do not change. */
  get recipeIds() {
    const { plan, sessions } = this.#dependencies
    if (this.isPlanned) return [...new Set(plan.getDishEntries(this.date).map(entry => entry.recipeId))]
    return [...new Set([...(this.isCooking ? this.record.progress.recipeIds : []), ...sessions.cookingRecipeIds])]
  }

  get isLoaded() {
    return this.recipeIds.every(recipeId => this.#dependencies.recipes.recipesById.has(recipeId))
  }

  /** The recipes that have steps, once all are loaded. */
  get recipes() {
    const { recipesById } = this.#dependencies.recipes
    return this.isLoaded ? this.recipeIds.map(id => recipesById.get(id)).filter(recipe => recipe?.steps.length > 0) : []
  }

  get schedule() {
    const { recipes, serveAtMs } = this
    return { ...scheduleMeal({ recipes, serveAtMs }), serveAtMs }
  }

  get openRecipes() {
    const { sessions } = this.#dependencies
    const wasStarted = ({ id }) => (this.isCooking && this.record.progress.recipeIds.includes(id)) || this.isCooked(id)
    return this.recipes.filter(recipe => sessions.getSession(recipe.id).isCooking || !wasStarted(recipe))
  }

  get openEntries() {
    return this.#dependencies.plan.getDishEntries(this.date).filter(entry => !this.isCooked(entry.recipeId))
  }

  get progress() {
    const { nowMs } = this.#dependencies.clock
    const entries = this.openRecipes.map(recipe => [recipe.id, this.#getDishProgress(recipe, nowMs)])
    return { progressByRecipeId: new Map(entries), nowMs }
  }

  get forecast() {
    return applyProgress(this.schedule, this.progress)
  }

  get delayMs() {
    return this.forecast.readyAtMs - this.serveAtMs
  }

  get earliestServeAtMs() {
    return findEarliestServeTime({ recipes: this.recipes, readyAtMs: this.forecast.readyAtMs }, this.progress)
  }

  /** A late meal that is not being cooked keeps its planned times, for a cook who works from the list. */
  get followsForecast() {
    return this.isCooking || this.delayMs === 0
  }

  get tasks() {
    if (this.followsForecast) return this.forecast.tasks
    return this.schedule.tasks.filter(task => this.progress.progressByRecipeId.has(task.recipeId))
  }

  get readyAtMs() {
    return this.isCooking ? this.forecast.readyAtMs : this.serveAtMs
  }

  get events() {
    return listEvents(this.tasks, this.followsForecast ? this.#dependencies.clock.nowMs : -Infinity)
  }

  getRecipe(recipeId) {
    return this.recipes.find(recipe => recipe.id === recipeId)
  }

  /** Returns when a dish starts if that is before the meal's date, or else null. */
  getAdvanceStartMs(recipeId) {
    const startMs = this.schedule.tasks.find(task => task.recipeId === recipeId)?.startMs
    return startMs < toTimeMs(this.date, 0) ? startMs : null
  }

  isCooked(recipeId) {
    return this.#dependencies.plan.isCooked({ recipeId, date: this.date })
  }

  setServeTime(serveAtMs) {
    return this.#updateRecord({ serveMinute: toClockMinute(this.date, serveAtMs) })
  }

  /** Replaces the time of an earlier meal in Cook Mode by the earliest one for today's dishes. */
  resetServeTime() {
    const { today, nowMs } = this.#dependencies.clock
    this.#updateRecord({ ...DEFAULT_RECORD, date: today, serveMinute: toClockMinute(today, nowMs) })
    return this.setServeTime(this.earliestServeAtMs)
  }

  setReminders(hasReminders) {
    return this.#updateRecord({ hasReminders, progress: this.isCooking ? this.record.progress : null })
  }

  /** Starts every open dish, for the earliest time if it is too late. Returns the id of the dish that is due first. */
  startCooking() {
    const { isCooking, recipes, openRecipes, date } = this
    const stepTimes = isCooking ? this.record.progress.stepTimes : {}
    if (!isCooking && this.delayMs > 0) this.setServeTime(this.earliestServeAtMs)
    for (const recipe of openRecipes) this.#dependencies.plan.startCooking({ date, recipeId: recipe.id })
    this.#updateRecord({ progress: { startedAt: Date.now(), recipeIds: recipes.map(recipe => recipe.id), stepTimes } })
    return (this.tasks.find(task => !task.isDone) ?? this.tasks[0]).recipeId
  }

  recordStepTimes(stepId, times) {
    const { progress } = this.record
    this.#updateRecord({ progress: { ...progress, stepTimes: updateStepTimes(progress.stepTimes, stepId, times) } })
  }

  #getDishProgress(recipe, nowMs) {
    const { clock, sessions, timers } = this.#dependencies
    const session = sessions.getSession(recipe.id)
    const isMealSession = session.isCooking && (this.isCooking || !this.isPlanned || this.date === clock.today)
    if (!isMealSession) return { stepIndex: 0, startedAtMs: nowMs, stepTimes: {} }

    const recordedTimes = this.isCooking ? this.record.progress.stepTimes : {}
    return {
      stepIndex: session.getStepIndex(recipe),
      startedAtMs: Math.min(nowMs, floorToMinute(session.record.startedAt)),
      stepTimes: applyTimers(recordedTimes, { recipe, timers: timers.visibleTimers, nowMs }),
    }
  }

  #updateRecord(changes) {
    const { records } = this.#dependencies
    const record = { ...this.record, id: this.id, date: this.date, ...changes }
    return records.setValue(upsertVersions(records.value, [record], { keyField: 'id', nowMs: Date.now() }))
  }
}
