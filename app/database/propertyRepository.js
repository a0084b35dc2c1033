import { propertyTable } from './tables'

export async function readProperty(connection, name) {
  const [property] = await propertyTable.selectRecords(connection, 'WHERE name = ?', [name])
  return property?.value ?? null
}

export function writeProperty(connection, name, value) {
  return propertyTable.upsertRecords(connection, [{ name, value }])
}
