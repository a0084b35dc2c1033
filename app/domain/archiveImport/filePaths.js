const EXTENSION = /\.(\w+)$/

export const getFileName = path => path.slice(path.lastIndexOf('/') + 1)

export const getExtension = path => EXTENSION.exec(path)?.[1].toLowerCase() ?? ''

export const removeExtension = path => path.replace(EXTENSION, '')

/** Returns the path that `relativePath` means in the file `basePath`. */
export function resolvePath(basePath, relativePath) {
  const segments = basePath.split('/').slice(0, -1)
  for (const segment of relativePath.split('/')) {
    if (segment === '..') segments.pop()
    else if (segment !== '.') segments.push(segment)
  }
  return segments.join('/')
}
