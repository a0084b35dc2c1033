import { compareItems } from '../../app/domain/shopping/shoppingSections'
import { createPickedFile } from './createPickedFile'
import { createTestServices } from './createTestServices'
import { advanceTime, launchStores } from './launchStores'
import { OMELET, SOUP } from './recipeBuilders'

/** Test services whose catalog holds only `recipes`. */
export function createSampleServices({ recipes = [SOUP, OMELET], collections = [], ...overrides } = {}) {
  return createTestServices({ seed: { recipes, collections }, ...overrides })
}

export function launchSampleStores(options) {
  return launchStores(createSampleServices(options))
}

/** Returns the id of the new timer. */
export function startTimer({ timers }, durationSec, fields) {
  timers.startTimer({ label: `${durationSec} s`, durationSec, ...fields })
  return timers.visibleTimers.at(-1).id
}

export function startSixTimers(stores) {
  return [600, 660, 720, 780, 840, 900].map(durationSec => startTimer(stores, durationSec))
}

export async function suspendApp({ services }, durationMs) {
  await advanceTime()
  services.device.setForeground(false)
  await advanceTime(durationMs)
  services.device.setForeground(true)
  await advanceTime()
}

/** Sets the photo of `recipeId` as if the user had picked `source`, a URI or bytes. */
export function pickPhoto({ photos, services }, recipeId, source) {
  services.photos = { pickPhoto: async () => source, deletePickedPhoto: jest.fn() }
  return photos.pickPhoto(recipeId)
}

export function getMessageText({ messages }) {
  return messages.message?.text ?? null
}

export function getShoppingLines({ shopping }) {
  return [...shopping.items].sort(compareItems).map(item => shopping.describeItem(item).text)
}

/** Resolves to the bytes of the saved backup file. */
export async function saveBackup({ transfer, services }) {
  await advanceTime()
  await transfer.saveBackup()
  return services.fileSystem.writtenFiles.at(-1).bytes
}

/** Resolves to the outcome that the user is shown. */
export async function restoreBackup({ transfer, services }, content) {
  services.fileSystem.pickFile.mockResolvedValueOnce(createPickedFile('backup', content))
  await transfer.restoreBackup()
  return transfer.outcome
}

/** Launches with voice on and Cook Mode showing the second step of `SOUP`. */
export async function launchListeningStores() {
  const stores = await launchSampleStores()
  await stores.voice.requestPermission()
  stores.sessions.getSession(SOUP.id).moveStep(SOUP, 1)
  stores.voice.setRecipe(SOUP)
  await advanceTime()
  return stores
}
