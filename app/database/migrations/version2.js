import { migrateShoppingRecords, migrateShoppingTables } from './version2Shopping'

const ADD_RECIPE_FIELDS = `
  ALTER TABLE recipe ADD COLUMN description TEXT;
  ALTER TABLE recipe ADD COLUMN attribution TEXT;
  ALTER TABLE recipe ADD COLUMN hasImportedDetails INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE recipe ADD COLUMN aliases TEXT NOT NULL DEFAULT '{}';
  ALTER TABLE recipe ADD COLUMN cuisine TEXT;
  ALTER TABLE recipe ADD COLUMN kinds TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE recipe ADD COLUMN everydayIn TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE recipe ADD COLUMN goesWithIds TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE recipe ADD COLUMN holdMinutes INTEGER;
  ALTER TABLE recipe ADD COLUMN pan TEXT;
  ALTER TABLE step ADD COLUMN timing TEXT;`

// A recipe whose steps have no durations is analyzed when it is read, which also finds its spans.
const ADD_AMOUNT_SPANS = `
  ALTER TABLE ingredient ADD COLUMN noteSpans TEXT;
  ALTER TABLE step ADD COLUMN amountSpans TEXT;
  UPDATE step SET durations = 'null';`

// These have no foreign key, because a backup can be restored before the catalog has loaded.
const CREATE_ANNOTATION_TABLES = `
  CREATE TABLE rating (recipeId TEXT PRIMARY KEY, starCount INTEGER, updatedAt INTEGER NOT NULL);
  CREATE TABLE photo (recipeId TEXT PRIMARY KEY, fileName TEXT, updatedAt INTEGER NOT NULL);
  CREATE TABLE tag (
    id TEXT PRIMARY KEY,
    recipeId TEXT NOT NULL,
    name TEXT NOT NULL,
    isAssigned INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );
  CREATE TABLE cookedDate (
    id TEXT PRIMARY KEY,
    recipeId TEXT NOT NULL,
    date TEXT NOT NULL,
    isCooked INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );`

const CREATE_PLAN_TABLES = `
  CREATE TABLE planEntry (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    recipeId TEXT,
    ratio REAL NOT NULL,
    text TEXT,
    isPlanned INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );
  CREATE TABLE meal (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    serveMinute INTEGER NOT NULL,
    hasReminders INTEGER NOT NULL,
    progress TEXT,
    updatedAt INTEGER NOT NULL
  );`

// The step table still holds the catalog that currentStep indexes. A chosen scale gets updatedAt 1, and a default 0.
const REBUILD_COOK_SESSIONS = `
  CREATE TABLE newCookSession (
    recipeId TEXT PRIMARY KEY,
    ratio REAL NOT NULL,
    onHandIngredientId TEXT,
    pan TEXT,
    units TEXT,
    updatedAt INTEGER NOT NULL,
    currentStepId TEXT,
    checkedIngredientIds TEXT NOT NULL,
    startedAt INTEGER
  );
  INSERT INTO newCookSession
    (recipeId, ratio, onHandIngredientId, units, checkedIngredientIds, startedAt, updatedAt, currentStepId)
  SELECT recipeId, ratio, onHandIngredientId, units, checkedIngredientIds, startedAt, ratio != 1 OR units IS NOT NULL, (
    SELECT id FROM step
    WHERE step.recipeId = cookSession.recipeId AND "order" BETWEEN 1 AND currentStep
    ORDER BY "order" DESC LIMIT 1
  )
  FROM cookSession;
  DROP TABLE cookSession;
  ALTER TABLE newCookSession RENAME TO cookSession;`

// A chipKey was "index:seconds"; its index now counts only the chips with those seconds.
const ADD_TIMER_FIELDS = `
  ALTER TABLE timer ADD COLUMN recipeTitle TEXT;
  ALTER TABLE timer ADD COLUMN activity TEXT;
  ALTER TABLE timer ADD COLUMN initialSec INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE timer ADD COLUMN ordinal INTEGER NOT NULL DEFAULT 1;
  UPDATE timer SET initialSec = durationSec, chipKey = (
    SELECT count(*) FROM step, json_each(step.durations, '$.en') AS duration
    WHERE step.id = stepId AND duration.key < CAST(chipKey AS INTEGER)
      AND chipKey LIKE '%:' || json_extract(duration.value, '$.seconds')
  ) || substr(chipKey, instr(chipKey, ':'));`

const REPLACE_SETTINGS_TABLE = `
  DROP TABLE settings;
  CREATE TABLE setting (name TEXT PRIMARY KEY, value TEXT, updatedAt INTEGER NOT NULL);`

const BOOLEAN_SETTINGS = ['voiceEnabled', 'chime', 'haptics']

function splitSettings({ id, updatedAt, ...values }) {
  return Object.entries(values).map(([name, value]) => ({ name, value, updatedAt }))
}

async function migrateSettings(transaction) {
  const rows = await transaction.getAllAsync('SELECT * FROM settings', [])
  await transaction.execAsync(REPLACE_SETTINGS_TABLE)
  for (const { name, value, updatedAt } of rows.flatMap(splitSettings)) {
    const json = JSON.stringify(BOOLEAN_SETTINGS.includes(name) ? value === 1 : value)
    await transaction.runAsync('INSERT INTO setting VALUES (?, ?, ?)', [name, json, updatedAt])
  }
}

// Version 1 gave an imported note or favorite the createdAt of its recipe, which overrode earlier edits in a restore.
const getResetImportTimesSql = tableName => `
  UPDATE ${tableName} SET updatedAt = 0
  WHERE (recipeId LIKE 'mela:%' OR recipeId LIKE 'paprika:%')
    AND updatedAt = (SELECT createdAt FROM recipe WHERE id = recipeId);`

function resetImportTimes(records, recipes) {
  const importedRecipes = recipes.filter(recipe => /^(mela|paprika):/.test(recipe.id))
  const importTimesById = new Map(importedRecipes.map(recipe => [recipe.id, recipe.createdAt]))
  const isUnedited = record => record.updatedAt === importTimesById.get(record.recipeId)
  return records.map(record => (isUnedited(record) ? { ...record, updatedAt: 0 } : record))
}

export async function migrateDatabase(transaction) {
  await transaction.execAsync(ADD_RECIPE_FIELDS)
  await transaction.execAsync(CREATE_ANNOTATION_TABLES)
  await transaction.execAsync(CREATE_PLAN_TABLES)
  await transaction.execAsync(REBUILD_COOK_SESSIONS)
  // ADD_TIMER_FIELDS reads the durations that ADD_AMOUNT_SPANS clears.
  await transaction.execAsync(ADD_TIMER_FIELDS)
  await transaction.execAsync(ADD_AMOUNT_SPANS)
  await transaction.execAsync(getResetImportTimesSql('favorite') + getResetImportTimesSql('note'))
  await migrateSettings(transaction)
  await migrateShoppingTables(transaction)
}

export function migrateBackupPart({ recipes, favorites, notes, shoppingItems, aislePreferences, settings }, context) {
  return {
    recipe: recipes,
    favorite: resetImportTimes(favorites, recipes),
    note: resetImportTimes(notes, recipes),
    ...migrateShoppingRecords({ shoppingItems, aislePreferences }, context),
    setting: settings.flatMap(splitSettings),
  }
}

export function migrateDraft(draft) {
  return {
    ...draft,
    initial: {},
    inputLanguage: draft.language,
    description: '',
    attribution: '',
    note: '',
    stepRows: draft.stepRows.map(row => ({ ...row, kind: 'step' })),
    entryTexts: { ingredientRows: '', stepRows: '' },
  }
}
