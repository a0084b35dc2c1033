import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'

const isJsonEntry = ([path]) => path.endsWith('.json')

/** Returns the records of all parts of a backup that belong to the table `name`. */
export function readBackupRecords(bytes, name) {
  const entries = Object.entries(unzipSync(bytes)).filter(isJsonEntry)
  return entries.flatMap(([, content]) => JSON.parse(strFromU8(content))[name] ?? [])
}

/** Returns an intact backup in which `replacement` stands for each `searchText` of the JSON entries. */
export function replaceInBackup(bytes, searchText, replacement) {
  const contentByPath = unzipSync(bytes)
  const jsonEntries = Object.entries(contentByPath).filter(isJsonEntry)
  if (!jsonEntries.some(([, content]) => strFromU8(content).includes(searchText))) {
    throw new Error(`No JSON entry of the backup contains searchText ${searchText}`)
  }
  for (const [path, content] of jsonEntries) {
    contentByPath[path] = strToU8(strFromU8(content).replaceAll(searchText, replacement))
  }
  return zipSync(contentByPath)
}
