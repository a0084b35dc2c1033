import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

function findExecutable() {
  const directories = process.env.PATH.split(delimiter)
  return EXECUTABLE_NAMES.flatMap(name => directories.map(directory => join(directory, name))).find(existsSync)
}

export const chromiumLaunchOptions = { executablePath: process.env.CHROMIUM_PATH ?? findExecutable() }
