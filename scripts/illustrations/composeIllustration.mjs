import { createPieces, resolveColors } from './createPieces.mjs'
import { drawPiece } from './drawPiece.mjs'
import { findPart, getLibrary, getPaletteColor } from './library.mjs'
import { createRandom } from './random.mjs'
import { getPieceAreas, resolveRegion } from './regions.mjs'
import { Definitions, formatElement, formatGroup } from './svg.mjs'
import { TEXTURES } from './textures/index.mjs'

const IMAGE_SIZE = 480

const ROOT_ATTRIBUTES = {
  xmlns: 'http://www.w3.org/2000/svg',
  width: IMAGE_SIZE,
  height: IMAGE_SIZE,
  viewBox: '-50 -50 100 100',
  'stroke-linecap': 'round',
  'stroke-linejoin': 'round',
}

function createVesselPiece(illustration) {
  const part = getLibrary().vessels.get(illustration.vessel)
  const { x = 0, y = 0, rotation = part.rotation, size = part.size } = illustration
  return { part, x, y, rotation, scale: size / part.width, colors: resolveColors(illustration, part.colors) }
}

function getParentAreas(layer, { vesselAreas, areasByPartName }) {
  if (layer.on) return areasByPartName.get(layer.on)
  // Without `on`, x and y are frame coordinates, wherever the vessel is.
  const hasPosition = layer.x !== undefined || layer.y !== undefined
  return hasPosition ? [{ ...vesselAreas[0], x: 0, y: 0, rotation: 0, isWalled: false }] : vesselAreas
}

function addTextureLayer(scene, layer, regions, random) {
  const { definitions } = scene
  const { draw, formatClipPath, isLiquid, colors: defaultColorNames, ...defaults } = TEXTURES[layer.part]
  const colorList = [layer.color ?? defaultColorNames[0]].flat().map(getPaletteColor)
  regions.forEach((region, index) => {
    const colors = resolveColors(layer, defaultColorNames, index)
    const context = { ...defaults, ...layer, ...colors, colorList, region, random, definitions }
    if (formatClipPath) scene.food = definitions.clipContent(formatClipPath(context), scene.food)
    if (isLiquid) scene.liquidColor = colors.color
    scene.food += formatGroup(region, draw(context))
  })
  scene.areasByPartName.set(layer.part, regions)
}

function addPartLayer(scene, layer, regions, random) {
  const { definitions, liquidColor, earlierPieces } = scene
  const pieces = regions.flatMap(region =>
    createPieces(layer, findPart(layer.part), { region, random, liquidColor, earlierPieces }),
  )
  earlierPieces.push(...pieces)
  scene.food += pieces.map(piece => drawPiece(piece, definitions)).join('')
  scene.areasByPartName.set(layer.part, pieces.flatMap(getPieceAreas))
}

/** Returns the SVG text of a valid `illustration`. The same `id` and `illustration` always give the same text. */
export function composeIllustration({ id, illustration }) {
  const definitions = new Definitions()
  const vesselPiece = createVesselPiece(illustration)
  const vessel = drawPiece(vesselPiece, definitions)
  const scene = {
    definitions,
    vesselAreas: getPieceAreas(vesselPiece),
    areasByPartName: new Map(),
    earlierPieces: [],
    food: '',
  }
  illustration.layers.forEach((layer, index) => {
    const regions = getParentAreas(layer, scene).map(area => resolveRegion(layer, area))
    const addLayer = Object.hasOwn(TEXTURES, layer.part) ? addTextureLayer : addPartLayer
    addLayer(scene, layer, regions, createRandom(`${id} ${index}`))
  })
  return formatElement('svg', ROOT_ATTRIBUTES, `<defs>${definitions.markup}</defs>${vessel}${scene.food}`)
}
