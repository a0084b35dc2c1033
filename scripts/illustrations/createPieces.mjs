import { ARRANGEMENTS, getFillCount } from './arrangements.mjs'
import { shadeColor } from './colors.mjs'
import { getRegionArea, transformPoint } from './geometry.mjs'
import { getPaletteColor } from './library.mjs'

export const COLOR_OPTIONS = ['color', 'color2', 'color3']
// Few distinct shades let the pieces share gradients.
const SHADE_VARIATIONS = [0, -0.08, 0.06, 0, -0.04]
// The default count of a part applies to a region of at least this area: about a bowl's.
const REFERENCE_AREA = 3600

/** Returns `{ color, color2, color3 }` as hex. A list of names in `options` alternates by `pieceIndex`. */
export function resolveColors(options, defaultNames, pieceIndex = 0) {
  const entries = defaultNames.map((defaultName, index) => {
    const names = [options[COLOR_OPTIONS[index]] ?? defaultName].flat()
    return [COLOR_OPTIONS[index], getPaletteColor(names[pieceIndex % names.length])]
  })
  return Object.fromEntries(entries)
}

function getDefaultCount(layer, { region, part, size, arrangementName }) {
  if (arrangementName === 'fill') return getFillCount({ region, part, size })
  const isAtPoint = (layer.x !== undefined || layer.y !== undefined) && !layer.width && !layer.spread && !layer.region
  if (isAtPoint) return 1
  return Math.max(Math.round(part.count * Math.min(getRegionArea(region) / REFERENCE_AREA, 1) ** 0.6), 1)
}

// Only pieces of a similar size compete for space: a garnish lies on top of larger pieces.
function findObstacles(earlierPieces, region, size) {
  return earlierPieces
    .filter(piece => Math.abs(Math.log2((piece.scale * piece.part.width) / size)) < 1.4)
    .map(({ x, y, scale, part }) => ({
      point: transformPoint([x - region.x, y - region.y], { rotation: -region.rotation }),
      size: (scale * part.width * (1 + part.aspectRatio)) / 2,
    }))
}

/** Returns the pieces of a `layer` that draws `part` in `region`, in drawing order. */
export function createPieces(layer, part, { region, random, liquidColor, earlierPieces }) {
  const arrangementName = layer.arrangement ?? part.arrangement
  const { getPositions, getMaximumSize } = ARRANGEMENTS[arrangementName]
  const count = layer.count ?? getDefaultCount(layer, { region, part, size: layer.size ?? part.size, arrangementName })
  const context = { region, part, count, columns: layer.columns, random }
  const size = layer.size ?? Math.min(part.size, getMaximumSize?.(context) ?? Infinity)
  const obstacles = findObstacles(earlierPieces, region, size)

  return getPositions({ ...context, size, obstacles }).map(({ point, rotation }, index) => {
    const [x, y] = transformPoint(point, region)
    const colors = resolveColors(layer, part.colors, index)
    colors.color &&= shadeColor(colors.color, SHADE_VARIATIONS[index % SHADE_VARIATIONS.length])
    const totalRotation = region.rotation + rotation + (layer.pieceRotation ?? 0)
    const piece = { part, x, y, rotation: totalRotation, scale: size / part.width, colors }
    if (layer.coat) return { ...piece, coatColor: getPaletteColor(layer.coat), coatRatio: 0.36 + (index % 3) * 0.1 }
    if (layer.submerged) return { ...piece, liquidColor, coatColor: liquidColor, coatRatio: 0.08 + (index % 3) * 0.13 }
    return piece
  })
}
