import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join, resolve, sep } from 'node:path'

/** Returns `[{ file, text }]` for the YAML files under `directory`. `file` has forward slashes on every platform. */
export function readSourceFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter(path => /\.ya?ml$/.test(path))
    .map(path => join(directory, path).replaceAll(sep, '/'))
    .sort()
    .map(file => ({ file, text: readFileSync(file, 'utf8') }))
}

/** Returns the names of the `sourceFiles` that equal `path` or are under it. */
export function findFilesInPath(sourceFiles, path) {
  const prefix = join(resolve(path), sep)
  return sourceFiles.map(({ file }) => file).filter(file => join(resolve(file), sep).startsWith(prefix))
}

export function writeOutputFiles(outputDirectory, textByFileName) {
  mkdirSync(outputDirectory, { recursive: true })
  for (const [fileName, text] of Object.entries(textByFileName)) writeFileSync(join(outputDirectory, fileName), text)
}
