import { advanceTime } from './launchStores'
import { SOUP } from './recipeBuilders'
import { launchSampleStores } from './sampleStores'
import { formatClock, parseTime, ROAST, SALAD } from './timedRecipes'

export const MEAL_DATE = '2027-01-16'

/** Launches at 17:00 on MEAL_DATE, with `recipes` planned for 19:00. Adds that day's `meal` to the stores. */
export async function launchMealStores(recipes = [ROAST, SALAD]) {
  jest.setSystemTime(parseTime('17:00'))
  const stores = await launchSampleStores({ recipes: [...recipes, SOUP] })
  for (const { id } of recipes) {
    await stores.plan.addEntry(MEAL_DATE, { recipeId: id })
    await stores.recipes.loadRecipe(id)
  }
  return { ...stores, meal: stores.meals.getMeal(MEAL_DATE) }
}

export const advanceToTime = (clockText, day) => advanceTime(parseTime(clockText, day) - Date.now())

export async function listReminders({ services }) {
  await advanceTime()
  return services.notifications
    .getScheduledRequests()
    .filter(request => request.triggerAtMs)
    .sort((first, second) => first.triggerAtMs - second.triggerAtMs)
    .map(({ triggerAtMs, title, body }) => `${formatClock(triggerAtMs)} ${title}: ${body}`)
}
