import catalogVersion from '../../assets/generated/catalogVersion.json'
import foods from '../../assets/generated/foods.json'
import illustrations from '../../assets/generated/illustrations'
import { createChimePlayer } from './chimePlayer'
import { openDatabase } from './databaseFile'
import { device } from './device'
import { fileSystem } from './fileSystem'
import { haptics } from './haptics'
import { createLiveActivityService } from './liveActivity'
import { createNotifications } from './notifications'
import { photoFiles } from './photoFiles'
import { photos } from './photos'
import { createPosture } from './posture'
import { createPurchases } from './purchases'
import { readCatalogSeed } from './readCatalogSeed'
import { createSpeechRecognizer } from './speechRecognizer'
import { textRecognizer } from './textRecognizer'

export function createDeviceServices() {
  return {
    openDatabase,
    catalogHash: catalogVersion.hash,
    foods,
    illustrations,
    readCatalogSeed,
    device,
    haptics,
    chimePlayer: createChimePlayer(),
    notifications: createNotifications(),
    liveActivity: createLiveActivityService(),
    posture: createPosture(),
    speechRecognizer: createSpeechRecognizer(),
    photos,
    photoFiles,
    textRecognizer,
    fileSystem,
    purchases: createPurchases(),
  }
}
