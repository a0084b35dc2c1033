import { propertyTable } from './tables'

export const DRAFT_PROPERTY = 'editorDraft'

export async function readProperty(connection, name) {
  const [property] = await propertyTable.selectRecords(connection, 'WHERE name = ?', [name])
  return property?.value ?? null
}

export function writeProperty(connection, name, value) {
  return propertyTable.upsertRecords(connection, [{ name, value }])
}

export function deleteProperty(transaction, name) {
  return propertyTable.updateRecords(transaction, records => records.filter(record => record.name !== name), [name])
}
