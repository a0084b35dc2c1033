import { Table } from './Table'

export const recipeTable = new Table({
  name: 'recipe',
  columns: [
    'id',
    'source',
    'chapter',
    'chefCollectionId',
    'baseYield',
    'yieldUnit',
    'totalMinutes',
    'textLanguage',
    'ingredientNames',
    'createdAt',
    'updatedAt',
  ],
  jsonColumns: ['title', 'foodIds'],
})

export const ingredientTable = new Table({
  name: 'ingredient',
  keyColumn: 'recipeId',
  columns: ['recipeId', 'order', 'id', 'amount', 'maxAmount', 'unit', 'unitLabel', 'foodId', 'aisle', 'sourceLine'],
  jsonColumns: ['name', 'note', 'group'],
})

export const stepTable = new Table({
  name: 'step',
  keyColumn: 'recipeId',
  columns: ['recipeId', 'order', 'id'],
  jsonColumns: ['text', 'durations', 'ingredientIds'],
})

export const chefCollectionTable = new Table({
  name: 'chefCollection',
  columns: ['id', 'emblem'],
  jsonColumns: ['name', 'description', 'recipeIds'],
})

export const favoriteTable = new Table({
  name: 'favorite',
  keyColumn: 'recipeId',
  columns: ['recipeId', 'updatedAt'],
  booleanColumns: ['isFavorite'],
})

export const noteTable = new Table({ name: 'note', keyColumn: 'recipeId', columns: ['recipeId', 'text', 'updatedAt'] })

export const cookSessionTable = new Table({
  name: 'cookSession',
  keyColumn: 'recipeId',
  columns: ['recipeId', 'ratio', 'onHandIngredientId', 'units', 'currentStep', 'startedAt'],
  jsonColumns: ['checkedIngredientIds'],
})

export const timerTable = new Table({
  name: 'timer',
  columns: [
    'id',
    'label',
    'color',
    'durationSec',
    'endsAt',
    'remainingSec',
    'state',
    'recipeId',
    'stepId',
    'stepNumber',
    'chipKey',
    'createdAt',
  ],
})

export const shoppingItemTable = new Table({
  name: 'shoppingItem',
  columns: [
    'id',
    'name',
    'nameKey',
    'foodId',
    'amount',
    'maxAmount',
    'unit',
    'unitLabel',
    'aisle',
    'order',
    'recipeId',
  ],
  jsonColumns: ['contributions'],
  booleanColumns: ['isTyped', 'checked'],
})

export const aislePreferenceTable = new Table({
  name: 'aislePreference',
  keyColumn: 'nameKey',
  columns: ['nameKey', 'aisle', 'updatedAt'],
})

export const settingsTable = new Table({
  name: 'settings',
  columns: ['id', 'language', 'voiceLanguage', 'defaultUnits', 'updatedAt'],
  booleanColumns: ['voiceEnabled', 'chime', 'haptics'],
})

export const propertyTable = new Table({
  name: 'property',
  keyColumn: 'name',
  columns: ['name'],
  jsonColumns: ['value'],
})
