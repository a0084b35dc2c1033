import { createFakePurchases } from '../../dev/fakes/createFakePurchases'
import { advanceTime } from './launchStores'
import { createIdGenerator, SOUP, USER_STEW } from './recipeBuilders'
import { launchSampleStores, startTimer } from './sampleStores'

/**
 * Launches a locked app with a user recipe that is cooking and being edited, a shopping list and a running timer.
 * Ids are sequential, so two launches at the same time have identical databases.
 */
export async function launchPopulatedStores() {
  const stores = await launchSampleStores({ purchases: createFakePurchases('locked') })
  const { services, recipes, annotations, sessions, shopping, editor, messages } = stores
  services.device.createId = createIdGenerator()
  await recipes.saveRecipe(USER_STEW)
  annotations.toggleFavorite(USER_STEW.id)
  annotations.saveNote(USER_STEW.id, 'Good')
  sessions.getSession(USER_STEW.id).startCooking()
  await shopping.addRecipe(USER_STEW, 1)
  await shopping.addRecipe(SOUP, 1)
  shopping.toggleItem(shopping.items.at(-1).id)
  startTimer(stores, 600)
  editor.openExistingRecipe(USER_STEW)
  editor.updateDraft({ minutesText: '50' })
  await advanceTime()
  messages.dismissMessage()
  return stores
}
