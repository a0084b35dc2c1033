import { connectDatabase } from '../../app/database/connectDatabase'
import { ENTITIES } from '../../app/database/entities/index'
import * as otherTables from '../../app/database/tables'
import { createTestDatabase } from '../support/createTestDatabase'

const TABLES = [...ENTITIES, ...Object.values(otherTables)]
const { connection, engine } = createTestDatabase()
const getNames = rows => new Set(rows.map(row => row.name))

beforeAll(() => connectDatabase(() => connection, {}))

test('every table of the database is declared', () => {
  expect(getNames(engine.all("SELECT name FROM sqlite_schema WHERE type = 'table'"))).toEqual(getNames(TABLES))
})

test.each(TABLES)('the schema of $name has exactly the columns of its table', ({ name, schema }) => {
  expect(new Set(Object.keys(schema.shape))).toEqual(getNames(engine.all(`PRAGMA table_info(${name})`)))
})

test('only recipes, the catalog, properties and timers are outside the entities that are backed up', () => {
  const tableNames = getNames(TABLES.filter(table => !table.isBackedUp))

  expect(tableNames).toEqual(new Set(['recipe', 'ingredient', 'step', 'chefCollection', 'property', 'timer']))
})

test.each(ENTITIES.filter(entity => entity.schema.shape.recipeId))('$name declares its link to a recipe', entity => {
  expect(entity.recipeLink).not.toEqual({})
})
