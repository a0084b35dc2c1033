import { readFileSync, writeFileSync } from 'node:fs'

import { LaunchStore } from '../../app/store/LaunchStore'
import { createTestDatabase } from '../support/createTestDatabase'
import { blockStatement, createTemporaryDatabasePath, failStatements } from '../support/databaseFaults'
import { advanceTime } from '../support/launchStores'
import { createSampleServices } from '../support/sampleStores'
import { suppressWarnings } from '../support/suppressWarnings'

const DATABASE_BYTES = readFileSync('test/fixtures/database-v1.db')
const PAGE_SIZE = DATABASE_BYTES.readUInt16BE(16)

beforeEach(suppressWarnings)

function openDatabaseCopy(bytes = DATABASE_BYTES) {
  const filePath = createTemporaryDatabasePath()
  writeFileSync(filePath, bytes)
  return { filePath, testDatabase: createTestDatabase(filePath) }
}

async function launchApp(serviceOverrides) {
  const services = createSampleServices(serviceOverrides)
  const launch = new LaunchStore(services)
  await launch.launchApp()
  await advanceTime()
  return { launch, services }
}

test.each([
  ['an overwritten header', Buffer.from(DATABASE_BYTES).fill(0xff, 0, 100)],
  ['overwritten pages', Buffer.from(DATABASE_BYTES).fill(0xff, PAGE_SIZE)],
  ['a missing second half', DATABASE_BYTES.subarray(0, DATABASE_BYTES.length / 2)],
])('a file with %s is reported as damaged and left as it is', async (_, bytes) => {
  const { filePath, testDatabase } = openDatabaseCopy(bytes)

  const { launch, services } = await launchApp({ testDatabase })

  expect(launch.errorCode).toBe('damaged')
  expect(readFileSync(filePath).equals(bytes)).toBe(true)
  expect(services.fileSystem.renameCorruptDatabase).not.toHaveBeenCalled()
})

test('a row with damaged JSON is reported as damaged', async () => {
  const { testDatabase } = openDatabaseCopy()
  testDatabase.engine.exec('UPDATE recipe SET title = substr(title, 2)')

  expect((await launchApp({ testDatabase })).launch.errorCode).toBe('damaged')
})

test('a double tap on Start fresh moves the damaged file aside once and launches', async () => {
  const { launch, services } = await launchApp(openDatabaseCopy(Buffer.alloc(PAGE_SIZE, 0xff)))
  services.fileSystem.renameCorruptDatabase.mockImplementation(async () => {
    services.openDatabase = async () => createTestDatabase().connection
  })

  await Promise.all([launch.replaceDamagedDatabase(), launch.replaceDamagedDatabase()])
  await advanceTime()

  expect(services.fileSystem.renameCorruptDatabase).toHaveBeenCalledTimes(1)
  expect(launch.errorCode).toBeNull()
})

test('a newer schema is reported and left as it is', async () => {
  const { filePath, testDatabase } = openDatabaseCopy()
  testDatabase.engine.exec('PRAGMA user_version = 99')
  const initialBytes = readFileSync(filePath)

  const { launch } = await launchApp({ testDatabase })

  expect(launch.errorCode).toBe('newerSchema')
  expect(readFileSync(filePath).equals(initialBytes)).toBe(true)
})

test("a full disk at the first launch is reported in the device's language", async () => {
  const testDatabase = createTestDatabase()
  testDatabase.engine.exec('PRAGMA max_page_count = 2')

  const { launch } = await launchApp({ testDatabase, language: 'de' })

  expect([launch.errorCode, launch.i18n.language]).toEqual(['diskFull', 'de'])
})

test('Try again launches after a transient read error', async () => {
  const testDatabase = createTestDatabase()
  failStatements(testDatabase, sql => sql.includes('FROM timer'))
  const { launch } = await launchApp({ testDatabase })
  expect(launch.errorCode).toBe('unknown')
  testDatabase.setInterceptor(null)

  await launch.launchApp()
  await advanceTime()

  expect(launch.errorCode).toBeNull()
})

test('a move to the foreground while the stores load is not missed', async () => {
  const services = createSampleServices()
  const launch = new LaunchStore(services)
  const releaseStatement = blockStatement(services.testDatabase, /FROM timer/)
  services.device.setForeground(false)
  launch.launchApp()
  await advanceTime()

  services.device.setForeground(true)
  releaseStatement()
  await advanceTime()

  expect(launch.stores.device.isInForeground).toBe(true)
})

test('a remount closes the old connection before it opens a new one', async () => {
  const { launch, services } = await launchApp()
  const closeConnection = jest.spyOn(services.testDatabase.connection, 'closeAsync')
  const openDatabase = jest.spyOn(services, 'openDatabase')

  await Promise.all([launch.closeApp(), new LaunchStore(services).launchApp()])
  await advanceTime()

  expect(closeConnection.mock.invocationCallOrder[0]).toBeLessThan(openDatabase.mock.invocationCallOrder[0])
})

test.each([
  ['renameCorruptDatabase', 'replaceDamagedDatabase'],
  ['shareDatabaseFile', 'shareDatabaseFile'],
])('a failure of fileSystem.%s leaves the damaged file reported', async (methodName, actionName) => {
  const { launch, services } = await launchApp(openDatabaseCopy(Buffer.alloc(PAGE_SIZE, 0xff)))
  services.fileSystem[methodName].mockRejectedValue(new Error('Permission denied'))

  await launch[actionName]()

  expect(launch.errorCode).toBe('damaged')
})

test('a failure of openDatabase is reported', async () => {
  const openDatabase = jest.fn().mockRejectedValue(new Error('unable to open database file'))

  expect((await launchApp({ openDatabase })).launch.errorCode).toBe('unknown')
})
