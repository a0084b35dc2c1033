import { cookedDateEntity, favoriteEntity, noteEntity, photoEntity, ratingEntity, tagEntity } from './annotations'
import { cookSessionEntity } from './cookSession'
import { mealEntity, planEntryEntity } from './plan'
import { settingEntity } from './setting'
import { SHOPPING_ENTITIES } from './shopping'
import { timerEntity } from './timer'

/** Backup, restore, and the replacement, deletion and retention of recipes all iterate over this list. */
export const ENTITIES = [
  settingEntity,
  favoriteEntity,
  noteEntity,
  ratingEntity,
  photoEntity,
  tagEntity,
  cookedDateEntity,
  cookSessionEntity,
  timerEntity,
  planEntryEntity,
  mealEntity,
  ...Object.values(SHOPPING_ENTITIES),
]
