export const CREATE_PLAN_TABLES = `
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
