import { mixColors, shadeColor } from './colors.mjs'
import { drawSolid } from './drawSolid.mjs'
import { getPaletteColor } from './library.mjs'
import { formatElement, formatGroup } from './svg.mjs'

const SHADE_AMOUNTS = { darker: -0.75, dark: -0.35, light: 0.35, lighter: 0.85 }
const VARIABLE_PATTERN = /^var\(--(\w+)(?:-(darker|dark|light|lighter))?\)$/

function resolvePaint(paint, { colors, coatColor, coatRatio }) {
  if (paint === undefined || paint === 'none') return paint
  const match = VARIABLE_PATTERN.exec(paint)
  if (!match) throw new Error(`unsupported paint "${paint}"; expected none, var(--NAME) or var(--NAME-SHADE)`)

  const [, name, shade] = match
  const baseColor = colors[name] ?? getPaletteColor(name)
  const color = coatColor ? mixColors(baseColor, coatColor, coatRatio) : baseColor
  return shade ? shadeColor(color, SHADE_AMOUNTS[shade]) : color
}

/** `piece` is `{ part, x, y, rotation, scale, colors }`, with optional `coatColor`, `coatRatio` and `liquidColor`. */
export function drawPiece(piece, definitions) {
  const context = { ...piece, definitions }
  const drawShape = shape => {
    const fill = resolvePaint(shape.fill, piece)
    if (shape.depth !== 0) return drawSolid(shape, fill, context)
    return formatElement(shape.name, { ...shape.geometry, fill, stroke: resolvePaint(shape.stroke, piece) })
  }
  return formatGroup(piece, piece.part.shapes.map(drawShape).join(''))
}
