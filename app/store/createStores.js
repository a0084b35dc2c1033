import { connectDatabase } from '../database/connectDatabase'
import { createFoodIndex } from '../domain/food/createFoodIndex'
import { AlarmStore } from './AlarmStore'
import { AnnotationStore } from './AnnotationStore'
import { CatalogStore } from './CatalogStore'
import { CountdownStore } from './CountdownStore'
import { CoverStore } from './CoverStore'
import { DeviceStore } from './DeviceStore'
import { EditorStore } from './EditorStore'
import { ImportStore } from './ImportStore'
import { LayoutStore } from './LayoutStore'
import { LibraryStore } from './LibraryStore'
import { LiveActivityPublisher } from './LiveActivityPublisher'
import { MessageStore } from './MessageStore'
import { NotificationScheduler } from './NotificationScheduler'
import { NotificationStore } from './NotificationStore'
import { PurchaseStore } from './PurchaseStore'
import { RecipeStore } from './RecipeStore'
import { SessionStore } from './SessionStore'
import { SettingsStore } from './SettingsStore'
import { ShoppingStore } from './ShoppingStore'
import { TimerStore } from './TimerStore'
import { TransferStore } from './TransferStore'
import { VoiceStore } from './VoiceStore'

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
