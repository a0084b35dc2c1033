// App code follows Metro's conventions: ES modules in .js files, imported without an extension.
import { extname } from 'node:path'

export async function resolve(specifier, context, nextResolve) {
  const isProjectImport = specifier.startsWith('.') && !context.parentURL?.includes('/node_modules/')
  if (!isProjectImport) return nextResolve(specifier, context)

  const resolution = await nextResolve(extname(specifier) ? specifier : `${specifier}.js`, context)
  if (resolution.url.endsWith('.json')) return { ...resolution, importAttributes: { type: 'json' } }
  return { ...resolution, format: 'module' }
}
