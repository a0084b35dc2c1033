import { connectDatabase } from '../database/connectDatabase'
import { createFoodIndex } from '../domain/food/createFoodIndex'
import { AlarmStore } from './timer/AlarmStore'
import { AnnotationStore } from './recipe/AnnotationStore'
import { CatalogStore } from './recipe/CatalogStore'
import { CountdownStore } from './timer/CountdownStore'
import { CoverStore } from './cook/CoverStore'
import { DeviceStore } from './core/DeviceStore'
import { EditorStore } from './import/EditorStore'
import { ImportStore } from './import/ImportStore'
import { LayoutStore } from './core/LayoutStore'
import { LibraryStore } from './library/LibraryStore'
import { LiveActivityPublisher } from './timer/LiveActivityPublisher'
import { MessageStore } from './core/MessageStore'
import { NotificationScheduler } from './timer/NotificationScheduler'
import { NotificationStore } from './timer/NotificationStore'
import { PurchaseStore } from './settings/PurchaseStore'
import { RecipeStore } from './recipe/RecipeStore'
import { SessionStore } from './cook/SessionStore'
import { SettingsStore } from './settings/SettingsStore'
import { ShoppingStore } from './shopping/ShoppingStore'
import { TimerStore } from './timer/TimerStore'
import { TransferStore } from './transfer/TransferStore'
import { VoiceStore } from './voice/VoiceStore'

// A store receives only the stores listed before it, which rules out cycles. Effects start in this order too.
const STORE_CLASSES = {
  messages: MessageStore,
  settings: SettingsStore,
  device: DeviceStore,
  purchase: PurchaseStore,
  layout: LayoutStore,
  annotations: AnnotationStore,
  sessions: SessionStore,
  shopping: ShoppingStore,
  timers: TimerStore,
  recipes: RecipeStore,
  catalog: CatalogStore,
  library: LibraryStore,
  editor: EditorStore,
  importer: ImportStore,
  transfer: TransferStore,
  notifications: NotificationStore,
  alarm: AlarmStore,
  countdown: CountdownStore,
  notificationScheduler: NotificationScheduler,
  liveActivityPublisher: LiveActivityPublisher,
  cover: CoverStore,
  voice: VoiceStore,
}

/**
 * Opens the database and resolves to the loaded stores. A store may define `loadState()`, which reads what it
 * persists, and `startEffects()`, which starts its reactions and returns their disposers.
 */
export async function createStores(services, i18n) {
  const database = await connectDatabase(services.openDatabase)
  const stores = { services, foodIndex: createFoodIndex(services.foods) }
  for (const [name, StoreClass] of Object.entries(STORE_CLASSES)) {
    stores[name] = new StoreClass({ ...stores, database, i18n })
  }

  const instances = Object.keys(STORE_CLASSES).map(name => stores[name])
  try {
    await Promise.all(instances.map(store => store.loadState?.()))
  } catch (error) {
    await database.close()
    throw error
  }

  const disposers = instances.flatMap(store => store.startEffects?.() ?? [])
  function disposeStores() {
    disposers.forEach(dispose => dispose())
    return database.close()
  }
  return { ...stores, disposeStores }
}
