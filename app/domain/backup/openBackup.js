import * as z from 'zod'

import { listZipEntries, readZipEntry } from '../archiveImport/zipReader'
import { BACKUP_FORMAT, BackupError, getPartPath, getPhotoPath, MANIFEST_PATH } from './backupFormat'

const SIGNATURE_BYTES = 256
// The longest string that Hermes can create, and so more than any JSON that a phone has saved.
const MAX_JSON_BYTES = 256 * 1024 * 1024

const manifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
  partCount: z.int().positive().default(1),
  photoCount: z.int().nonnegative().default(0),
})

const decodeJson = bytes => JSON.parse(new TextDecoder().decode(bytes))

/** Resolves to the result of `readData()`, and turns its failure into a BackupError. */
export async function detectDamage(readData) {
  try {
    return await readData()
  } catch (error) {
    throw error instanceof BackupError ? error : new BackupError('damagedBackup', error.message)
  }
}

// A backup that was unpacked and compressed again has a root directory, and its entries can be in any order.
const isManifestPath = path => path.split('/').at(-1) === MANIFEST_PATH

async function hasManifestEntry(file) {
  const entries = await listZipEntries(file).catch(() => [])
  return entries.some(entry => isManifestPath(entry.path))
}

async function openZipFile(file) {
  const entriesByPath = new Map((await listZipEntries(file)).map(entry => [entry.path, entry]))
  const manifestPath = [...entriesByPath.keys()].find(isManifestPath)
  if (!manifestPath) throw new Error(`${file.name} has no ${MANIFEST_PATH}`)
  const findEntry = path => entriesByPath.get(manifestPath.slice(0, -MANIFEST_PATH.length) + path)

  async function readEntry(path) {
    const entry = findEntry(path)
    if (!entry) throw new Error(`${file.name} has no ${path}`)
    return readZipEntry(file, entry, MAX_JSON_BYTES)
  }

  return {
    manifest: decodeJson(await readEntry(MANIFEST_PATH)),
    readPart: async partIndex => decodeJson(await readEntry(getPartPath(partIndex))),
    hasPhoto: fileName => findEntry(getPhotoPath(fileName)) !== undefined,
    readPhoto: fileName => readEntry(getPhotoPath(fileName)),
  }
}

async function openJsonFile(file) {
  if (file.size > MAX_JSON_BYTES) throw new Error(`file.size is ${file.size}; the limit is ${MAX_JSON_BYTES}`)
  const content = decodeJson(await file.readBytes(0, file.size))
  if (content.partCount !== undefined) throw new Error(`${file.name} is a manifest without its parts`)
  return { manifest: content, readPart: async () => content, hasPhoto: () => false }
}

/**
 * Opens a picked `file` and resolves to { version, partCount, photoCount, readPart(index), hasPhoto(fileName),
 * readPhoto(fileName) }. Rejects with a BackupError.
 */
export async function openBackup(file, latestVersion) {
  const signature = new TextDecoder().decode(await file.readBytes(0, Math.min(file.size, SIGNATURE_BYTES)))
  const isZip = signature.startsWith('PK')
  const isBackup = signature.includes(BACKUP_FORMAT) || (isZip && (await hasManifestEntry(file)))
  if (!isBackup) throw new BackupError('notBackup', `${file.name} has no backup signature`)

  return detectDamage(async () => {
    const { manifest, ...readers } = await (isZip ? openZipFile(file) : openJsonFile(file))
    if (manifest.version > latestVersion) {
      throw new BackupError('newerBackup', `version ${manifest.version} exceeds latestVersion ${latestVersion}`)
    }
    return { ...manifestSchema.parse(manifest), ...readers }
  })
}
