import { formatCatalogSeed } from '../../app/domain/catalog/catalogSeed'
import { createFakeServices } from './createFakeServices'
import { createTestDatabase } from './createTestDatabase'

/** The services that the stores use. `testDatabase` is the database behind `openDatabase`, and `seed` the catalog. */
export function createTestServices({
  language,
  measurementSystem,
  testDatabase = createTestDatabase(),
  seed,
  ...overrides
} = {}) {
  return {
    ...createFakeServices({ language, measurementSystem }),
    testDatabase,
    openDatabase: async () => testDatabase.connection,
    readCatalogSeed: jest.fn(async () => formatCatalogSeed(seed)),
    ...overrides,
  }
}
