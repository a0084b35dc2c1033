import { compareShallow, computed, observableRef, reaction } from 'mobx'

import { mealEntity } from '../../database/entities/plan'
import { sumRatios } from '../../domain/plan/planEntries'
import { excludeRecords } from '../../domain/records/recordLists'
import { createReminderId } from '../../domain/timeline/reminderIds'
import { getTimedStepEndMs } from '../../domain/timeline/stepProgress'
import { findDueEvent, groupReminderEvents } from '../../domain/timeline/timelineEvents'
import { formatEventTitle } from '../../i18n/timelineFormatters'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { persistTable } from '../core/PersistedValue'
import { COOK_MODE_MEAL_ID, Meal } from './Meal'

// iOS keeps 64 pending notifications and Android shows 50. The rest are left to the timers.
const MAX_REMINDER_COUNT = 30

/** Follows the cooking of each Meal, and says what is due across them. */
export class MealStore {
  /** `{ name, params }` of a screen that is requested from outside the navigator. */
  requestedRoute = null
  #mealsById = new Map()
  #dependencies

  constructor({ database, ...dependencies }) {
    // Like the cook sessions, a meal must go on when the disk is full.
    const records = persistTable({ database, messages: dependencies.messages }, mealEntity, { revertsOnFailure: false })
    this.#dependencies = { ...dependencies, records }
    makeStoreObservable(this, { activeMeals: computed({ equals: compareShallow }), requestedRoute: observableRef })
  }

  loadState() {
    return this.#dependencies.records.loadValue()
  }

  startEffects() {
    return [
      this.keepRecipesLoaded(() => this.activeMeals),
      reaction(() => this.#listDishPositions(), this.recordStepExits),
      reaction(() => this.#dependencies.timers.visibleTimers, this.recordRemovedTimers),
    ]
  }

  get activeMeals() {
    return this.#dependencies.records.value
      .filter(record => record.hasReminders || record.progress !== null)
      .map(record => this.getMeal(record.id))
      .filter(meal => meal.isCooking || meal.hasReminders)
  }

  get cookingMeals() {
    return this.activeMeals.filter(meal => meal.isCooking).sort((first, second) => first.serveAtMs - second.serveAtMs)
  }

  /** The day's meal that all dishes in Cook Mode belong to, or else the meal of just those dishes. */
  get cookModeMeal() {
    const { cookingRecipeIds } = this.#dependencies.sessions
    const hasAllDishes = meal => cookingRecipeIds.every(id => meal.recipeIds.includes(id))
    return this.cookingMeals.find(hasAllDishes) ?? this.getMeal(COOK_MODE_MEAL_ID)
  }

  /** The next reminders as `{ id, triggerAtMs, title, body }`. Later ones follow as these pass. */
  get reminders() {
    const { clock, settings } = this.#dependencies
    return this.activeMeals
      .filter(meal => meal.hasReminders)
      .flatMap(meal => groupReminderEvents(meal.events, clock.nowMs).map(events => ({ meal, events })))
      .sort((first, second) => first.events[0].startMs - second.events[0].startMs)
      .slice(0, MAX_REMINDER_COUNT)
      .map(({ meal, events }) => ({
        id: createReminderId(meal.id, `${meal.serveAtMs}:${events[0].key}`),
        triggerAtMs: events[0].startMs,
        title: [...new Set(events.map(event => meal.getRecipe(event.recipeId).title[settings.language]))].join(' · '),
        body: events.map(event => this.getEventTitle(meal, event)).join('\n'),
      }))
  }

  getMeal(mealId) {
    if (!this.#mealsById.has(mealId)) this.#mealsById.set(mealId, new Meal(mealId, this.#dependencies))
    return this.#mealsById.get(mealId)
  }

  /** Loads the recipes of `getMeals()` as they change. Returns a disposer. */
  keepRecipesLoaded(getMeals) {
    const { messages, recipes } = this.#dependencies
    return reaction(
      () => getMeals().flatMap(meal => meal.recipeIds.filter(id => !recipes.recipesById.has(id))),
      recipeIds =>
        messages.reportFailure('errors.unexpected', () => recipeIds.length > 0 && recipes.loadRecipe(recipeIds[0])),
      { equals: compareShallow, fireImmediately: true },
    )
  }

  /** Returns `{ meal, event }` for what is due next in the meal of `recipeId`, or in any meal without one; or null. */
  findDueEvent({ recipeId, visibleStepId } = {}) {
    const isCandidate = meal => meal.isCooking && (!recipeId || meal.recipeIds.includes(recipeId))
    const meal = [this.cookModeMeal, ...this.cookingMeals].find(isCandidate)
    const event = meal && findDueEvent(meal.events, { visibleStepId, nowMs: this.#dependencies.clock.nowMs })
    return event ? { meal, event } : null
  }

  /** Amounts in the title are those of the cook session, or else of the planned yield. */
  getEventTitle(meal, event) {
    const { i18n, foodIndex, plan, sessions } = this.#dependencies
    const { isCooking, displayOptions } = sessions.getSession(event.recipeId)
    const plannedScale = !isCooking && { ratio: sumRatios(plan.getEntries(meal.date), event.recipeId), pan: null }
    const t = i18n.getFixedT(displayOptions.language)
    return formatEventTitle(event, meal.getRecipe(event.recipeId), { ...displayOptions, ...plannedScale, foodIndex, t })
  }

  requestRoute(route) {
    this.requestedRoute = route
  }

  openTimeline(mealId) {
    this.requestRoute({ name: 'Timeline', params: { mealId } })
  }

  /** Opens Cook Mode at the step of `event`. Preheating has no step, and opens the timeline. */
  openEvent(meal, { type, recipeId, stepIndex }) {
    if (type === 'preheat') return this.openTimeline(meal.id)
    const session = this.#dependencies.sessions.getSession(recipeId)
    const recipe = meal.getRecipe(recipeId)
    if (!session.isCooking) meal.startCooking()
    session.moveStep(recipe, stepIndex - session.getStepIndex(recipe))
    this.requestRoute({ name: 'CookMode', params: { recipeId } })
  }

  recordStepExits(positions, previousPositions) {
    for (const { meal, recipe, stepIndex } of positions) {
      const previous = previousPositions.find(position => position.meal === meal && position.recipe === recipe)
      const exitedSteps = recipe.steps.slice(previous?.stepIndex ?? stepIndex, stepIndex)
      for (const step of exitedSteps) meal.recordStepTimes(step.id, { exitMs: this.#dependencies.clock.nowMs })
    }
  }

  /** A dismissed or cancelled timer is deleted, but still says when its step ended. */
  recordRemovedTimers(timers, previousTimers) {
    for (const timer of excludeRecords(previousTimers, timers)) {
      for (const { meal, recipe } of this.#listDishPositions()) {
        if (recipe.id !== timer.recipeId || timer.stepId === null) continue
        const timerEndMs = Math.min(timer.endsAt ?? Infinity, Date.now())
        meal.recordStepTimes(timer.stepId, { timedEndMs: getTimedStepEndMs(recipe, timer, timerEndMs) })
      }
    }
  }

  #listDishPositions() {
    const { sessions } = this.#dependencies
    return this.cookingMeals.flatMap(meal =>
      meal.recipes
        .filter(recipe => sessions.getSession(recipe.id).isCooking)
        .map(recipe => ({ meal, recipe, stepIndex: sessions.getSession(recipe.id).getStepIndex(recipe) })),
    )
  }
}
