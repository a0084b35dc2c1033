import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

export const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url))

export function runExpo(args, workingDirectory) {
  execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin/expo'), args, {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'inherit', 'inherit'],
  })
}

/** Creates a directory that is removed when the process exits. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'simmerfold-'))
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }))
  return directory
}
