const CREATE_TABLES = `
  CREATE TABLE recipe (
    id TEXT PRIMARY KEY,
    source TEXT NOT NULL,
    chapter TEXT,
    chefCollectionId TEXT,
    title TEXT NOT NULL,
    baseYield REAL NOT NULL,
    yieldUnit TEXT NOT NULL,
    totalMinutes INTEGER,
    textLanguage TEXT,
    foodIds TEXT NOT NULL,
    ingredientNames TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );
  CREATE TABLE ingredient (
    recipeId TEXT NOT NULL REFERENCES recipe ON DELETE CASCADE,
    "order" INTEGER NOT NULL,
    id TEXT NOT NULL,
    amount REAL,
    maxAmount REAL,
    unit TEXT,
    unitLabel TEXT,
    name TEXT NOT NULL,
    note TEXT,
    "group" TEXT,
    foodId TEXT,
    aisle TEXT NOT NULL,
    sourceLine TEXT,
    PRIMARY KEY (recipeId, "order")
  );
  CREATE TABLE step (
    recipeId TEXT NOT NULL REFERENCES recipe ON DELETE CASCADE,
    "order" INTEGER NOT NULL,
    id TEXT NOT NULL,
    text TEXT NOT NULL,
    durations TEXT NOT NULL,
    ingredientIds TEXT NOT NULL,
    PRIMARY KEY (recipeId, "order")
  );
  CREATE TABLE chefCollection (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    description TEXT NOT NULL,
    emblem TEXT NOT NULL,
    recipeIds TEXT NOT NULL
  );

  -- favorite and note have no foreign key: a backup can be restored before the catalog has loaded.
  CREATE TABLE favorite (recipeId TEXT PRIMARY KEY, isFavorite INTEGER NOT NULL, updatedAt INTEGER NOT NULL);
  CREATE TABLE note (recipeId TEXT PRIMARY KEY, text TEXT NOT NULL, updatedAt INTEGER NOT NULL);

  CREATE TABLE cookSession (
    recipeId TEXT PRIMARY KEY REFERENCES recipe ON DELETE CASCADE,
    ratio REAL NOT NULL,
    onHandIngredientId TEXT,
    units TEXT,
    currentStep INTEGER NOT NULL,
    checkedIngredientIds TEXT NOT NULL,
    startedAt INTEGER
  );
  CREATE TABLE timer (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL,
    color TEXT NOT NULL,
    durationSec INTEGER NOT NULL,
    endsAt INTEGER,
    remainingSec INTEGER NOT NULL,
    state TEXT NOT NULL,
    recipeId TEXT,
    stepId TEXT,
    stepNumber INTEGER,
    chipKey TEXT,
    createdAt INTEGER NOT NULL
  );
  CREATE TABLE shoppingItem (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    foodId TEXT,
    isTyped INTEGER NOT NULL,
    amount REAL,
    maxAmount REAL,
    unit TEXT,
    unitLabel TEXT,
    aisle TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    checked INTEGER NOT NULL,
    recipeId TEXT,
    contributions TEXT NOT NULL
  );
  CREATE TABLE aislePreference (nameKey TEXT PRIMARY KEY, aisle TEXT NOT NULL, updatedAt INTEGER NOT NULL);
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    language TEXT NOT NULL,
    voiceEnabled INTEGER NOT NULL,
    voiceLanguage TEXT NOT NULL,
    defaultUnits TEXT NOT NULL,
    chime INTEGER NOT NULL,
    haptics INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );
  CREATE TABLE property (name TEXT PRIMARY KEY, value TEXT);`

export function migrateDatabase(transaction) {
  return transaction.execAsync(CREATE_TABLES)
}
