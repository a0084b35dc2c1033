import { connectDatabase } from '../database/connectDatabase'
import { planEntryEntity } from '../database/entities/plan'
import { SHOPPING_ENTITIES } from '../database/entities/shopping'
import { createFoodIndex } from '../domain/food/createFoodIndex'
import { CoverStore } from './cook/CoverStore'
import { SessionStore } from './cook/SessionStore'
import { DeviceStore } from './core/DeviceStore'
import { LayoutStore } from './core/LayoutStore'
import { MessageStore } from './core/MessageStore'
import { persistTables } from './core/PersistedValue'
import { EditorStore } from './import/EditorStore'
import { ImportStore } from './import/ImportStore'
import { BrowseStore } from './library/BrowseStore'
import { LibraryStore } from './library/LibraryStore'
import { SearchIndexStore } from './library/SearchIndexStore'
import { ClockStore } from './plan/ClockStore'
import { MealStore } from './plan/MealStore'
import { PlanStore } from './plan/PlanStore'
import { AnnotationStore } from './recipe/AnnotationStore'
import { CatalogStore } from './recipe/CatalogStore'
import { HistoryStore } from './recipe/HistoryStore'
import { PhotoStore } from './recipe/PhotoStore'
import { RecipeStore } from './recipe/RecipeStore'
import { TagStore } from './recipe/TagStore'
import { PurchaseStore } from './settings/PurchaseStore'
import { SettingsStore } from './settings/SettingsStore'
import { ShoppingStore } from './shopping/ShoppingStore'
import { AlarmStore } from './timer/AlarmStore'
import { CountdownStore } from './timer/CountdownStore'
import { LiveActivityPublisher } from './timer/LiveActivityPublisher'
import { NotificationScheduler } from './timer/NotificationScheduler'
import { NotificationStore } from './timer/NotificationStore'
import { TimerStore } from './timer/TimerStore'
import { TransferStore } from './transfer/TransferStore'
import { VoiceStore } from './voice/VoiceStore'

// A store receives only stores constructed before it, which rules out cycles. Effects start in the returned order.
function constructStores({ services, database, i18n, foodIndex }) {
  const messages = new MessageStore({ services, i18n })
  const settings = new SettingsStore({ services, database, i18n, messages })
  const device = new DeviceStore({ services, messages, settings })
  const clock = new ClockStore({ services, device })
  const purchase = new PurchaseStore({ services, database, messages })
  const layout = new LayoutStore({ services })

  const annotations = new AnnotationStore({ database, messages })
  const tags = new TagStore({ database, messages })
  const history = new HistoryStore({ database, i18n, messages })
  const photos = new PhotoStore({ services, database, messages })
  const sessions = new SessionStore({ database, messages, settings, history })
  // One value, loaded by ShoppingStore, so that a plan entry and its shopping source are written in one transaction.
  const listAndPlan = persistTables({ database, messages }, { ...SHOPPING_ENTITIES, planEntries: planEntryEntity })
  const shopping = new ShoppingStore({ services, listAndPlan, i18n, foodIndex, messages, settings, device })
  const timers = new TimerStore({ services, database, i18n, messages })

  const recipes = new RecipeStore({ database, messages, photos })
  const catalog = new CatalogStore({ services, database, recipes })
  const recipeStores = { recipes, catalog, annotations, tags, history }
  const searchIndex = new SearchIndexStore({ services, i18n, settings, ...recipeStores })
  const library = new LibraryStore({ services, foodIndex, messages, settings, searchIndex, ...recipeStores })
  const browse = new BrowseStore({ settings, clock, recipes, history, library })
  const editor = new EditorStore({ services, database, i18n, foodIndex, messages, settings, recipes })
  const importer = new ImportStore({ services, database, messages, editor })
  const transfer = new TransferStore({ services, database, i18n, foodIndex, messages, settings, photos, recipes })

  const plan = new PlanStore({ services, listAndPlan, i18n, messages, clock, recipes, history, sessions, shopping })
  const meals = new MealStore({ database, i18n, foodIndex, messages, settings, clock, recipes, sessions, timers, plan })

  const notifications = new NotificationStore({ services, database, messages, device, timers, meals })
  const alarm = new AlarmStore({ services, i18n, settings, device, timers, notifications })
  const countdown = new CountdownStore({ device, timers })
  const notificationScheduler = new NotificationScheduler({
    services,
    i18n,
    settings,
    device,
    timers,
    meals,
    notifications,
  })
  const liveActivityPublisher = new LiveActivityPublisher({ services, i18n, settings, device, timers })
  const cover = new CoverStore({ layout, timers })
  const voice = new VoiceStore({ services, i18n, messages, settings, device, sessions, recipes, timers, alarm, cover })

  return {
    messages,
    settings,
    device,
    purchase,
    layout,
    annotations,
    tags,
    history,
    photos,
    sessions,
    shopping,
    timers,
    recipes,
    catalog,
    searchIndex,
    library,
    browse,
    editor,
    importer,
    transfer,
    clock,
    plan,
    meals,
    notifications,
    alarm,
    countdown,
    notificationScheduler,
    liveActivityPublisher,
    cover,
    voice,
  }
}

/**
 * Opens the database and resolves to the loaded stores. A store may define `loadState()`, which reads what it
 * persists, and `startEffects()`, which starts its reactions and returns their disposers.
 */
export async function createStores(services, i18n) {
  const foodIndex = createFoodIndex(services.foods)
  const database = await connectDatabase(services.openDatabase, { foodIndex, createId: services.device.createId })
  const stores = constructStores({ services, database, i18n, foodIndex })

  const instances = Object.values(stores)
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
  return { ...stores, services, foodIndex, disposeStores }
}
