import { z } from 'zod'
import { ARRANGEMENTS } from './arrangements.mjs'
import { COLOR_OPTIONS } from './createPieces.mjs'
import { findPart, getLibrary } from './library.mjs'
import { NAMED_REGIONS } from './regions.mjs'
import { TEXTURES } from './textures/index.mjs'

const PIECE_OPTIONS = ['arrangement', 'columns', 'pieceRotation', 'coat', 'submerged']

const isTexture = name => Object.hasOwn(TEXTURES, name)
const defineName = (kind, isKnown) => z.string().refine(isKnown, { error: ({ input }) => `unknown ${kind} "${input}"` })

const colorName = defineName('color', name => getLibrary().palette.has(name))
const colorNames = z.preprocess(value => [value].flat(), z.array(colorName).min(1)).optional()
const coordinate = z.number().min(-50).max(50).optional()
const length = z.number().min(0.3).max(130).optional()
const angle = z.number().min(-360).max(360).optional()

const sharedOptions = {
  color: colorNames,
  color2: colorNames,
  color3: colorNames,
  size: length,
  x: coordinate,
  y: coordinate,
  rotation: angle,
}

const layerSchema = z.strictObject({
  part: defineName('part', name => isTexture(name) || findPart(name) !== undefined),
  ...sharedOptions,
  on: z.string().optional(),
  region: z.enum(Object.keys(NAMED_REGIONS)).optional(),
  width: length,
  height: length,
  spread: z.number().min(0.05).max(2).optional(),
  shape: z.enum(['round', 'rectangle']).optional(),
  count: z.int().min(1).max(600).optional(),
  arrangement: z.enum(Object.keys(ARRANGEMENTS)).optional(),
  columns: z.int().positive().optional(),
  pieceRotation: angle,
  coat: colorName.optional(),
  submerged: z.literal(true).optional(),
})

function findLayerError(layer, earlierLayers) {
  if (layer.on && !earlierLayers.some(({ part }) => part === layer.on))
    return `on: no earlier layer has part "${layer.on}"`
  const pieceOption = PIECE_OPTIONS.find(option => option in layer)
  if (isTexture(layer.part) && pieceOption) return `${pieceOption} does not apply to the texture "${layer.part}"`
  const colorCount = (isTexture(layer.part) ? TEXTURES[layer.part] : findPart(layer.part))?.colors.length
  const unusedOption = COLOR_OPTIONS.find((option, index) => layer[option] && index >= colorCount)
  if (unusedOption) return `part "${layer.part}" has no ${unusedOption}`
  if (layer.submerged && !earlierLayers.some(({ part }) => TEXTURES[part]?.isLiquid))
    return 'submerged requires an earlier liquid layer'
  return null
}

function checkLayers(layers, context) {
  layers.forEach((layer, index) => {
    const message = findLayerError(layer, layers.slice(0, index))
    if (message) context.addIssue({ code: 'custom', path: [index], message })
  })
}

export const illustrationSchema = z.strictObject({
  vessel: defineName('vessel', name => getLibrary().vessels.has(name)),
  ...sharedOptions,
  layers: z.array(layerSchema).min(1).superRefine(checkLayers),
})
