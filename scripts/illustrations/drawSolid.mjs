import { darkenColor, lightenColor } from './colors.mjs'
import { drawFinish } from './finishes.mjs'
import { createList, getPolarPoint } from './geometry.mjs'
import { createStroke, formatElement, formatStop } from './svg.mjs'

// The light comes from the top left.
const LIGHT_ANGLE = 230
const ANGLE_STEP = 30
const SHADOW_COLOR = '#2b1405'
// These lengths are in percent of the frame.
const OUTLINE_WIDTH = 0.24
const MAXIMUM_SHADOW_LENGTH = 1.1
const MINIMUM_BEVEL_DEPTH = 1.1
const BEVEL_STEP_DEPTH = 0.9

function getBodyPaint(definitions, color, lightAngle) {
  const createGradient = id => {
    const [cx, cy] = getPolarPoint(lightAngle, 0.22, [0.5, 0.5])
    const stops =
      formatStop(0, lightenColor(color, 0.17)) + formatStop(0.55, color) + formatStop(1, darkenColor(color, 0.14))
    return formatElement('radialGradient', { id, cx, cy, r: 0.75 }, stops)
  }
  return `url(${definitions.getReference(`${color} ${lightAngle}`, createGradient)})`
}

function getHighlightPaint(definitions, lightAngle) {
  const createGradient = id => {
    const [cx, cy] = getPolarPoint(lightAngle, 0.5, [0.5, 0.5])
    const stops = formatStop(0.2, '#fffdf2', 1) + formatStop(1, '#fffdf2', 0)
    return formatElement('radialGradient', { id, cx, cy, r: 0.42 }, stops)
  }
  return `url(${definitions.getReference(`highlight ${lightAngle}`, createGradient)})`
}

// Clipped to the shape, nested translucent strokes form a soft inner shadow that follows any contour.
function drawBevel(drawCopy, color, depth, scale) {
  const stepCount = Math.min(Math.ceil((depth * scale) / BEVEL_STEP_DEPTH), 5)
  const shadowColor = darkenColor(color, 0.6)
  return createList(stepCount, index => {
    const width = (depth * (index + 1)) / stepCount
    return drawCopy(width * 0.42, createStroke(shadowColor, width * 1.25, 0.5 / (stepCount + 0.5)))
  }).join('')
}

/**
 * Draws `shape` with a cast shadow, an outline, shading and its finishes. `shape.depth` is the width of its rounded
 * edge, and negative for a hollow. `rotation` and `scale` are those of the enclosing group, which the light ignores.
 */
export function drawSolid(shape, color, { definitions, rotation, scale, liquidColor }) {
  const isHollow = shape.depth < 0
  const depth = Math.abs(shape.depth)
  const lightAngle = Math.round((LIGHT_ANGLE - rotation + (isHollow ? 180 : 0)) / ANGLE_STEP) * ANGLE_STEP
  const href = definitions.getReference(shape, id => formatElement(shape.name, { id, ...shape.geometry }))
  const drawCopy = (offsetToLight, paint) => {
    const [x, y] = getPolarPoint(lightAngle, offsetToLight)
    return formatElement('use', { href, x, y, ...paint })
  }

  const shadowLength = Math.min(depth * 0.3 + 0.15 / scale, MAXIMUM_SHADOW_LENGTH / scale)
  const hasBevel = depth * scale >= MINIMUM_BEVEL_DEPTH
  const shadowColor = liquidColor ? darkenColor(liquidColor, 0.9) : SHADOW_COLOR
  const penumbra = hasBevel ? createStroke(shadowColor, shadowLength * 1.2, 0.07) : {}
  const shadow = isHollow ? '' : drawCopy(-shadowLength, { ...penumbra, fill: shadowColor, 'fill-opacity': 0.2 })
  const outline = createStroke(darkenColor(color, 0.7), OUTLINE_WIDTH / scale, 0.55)
  const body = drawCopy(0, { ...outline, fill: getBodyPaint(definitions, color, lightAngle) })

  let surface = shape.finishes.map(name => drawFinish(name, { definitions, scale })).join('')
  if (hasBevel) surface += drawBevel(drawCopy, color, depth, scale)
  if (shape.finishes.includes('glossy')) {
    const width = Math.min(depth * 0.42, 1.3 / scale)
    surface += drawCopy(-depth * 0.75, createStroke(getHighlightPaint(definitions, lightAngle), width, 0.62))
  }
  if (liquidColor && !isHollow) surface += drawCopy(0.5 / scale, createStroke(liquidColor, 1.7 / scale, 0.6))
  return shadow + body + (surface && definitions.clipContent(`<use href="${href}"/>`, surface))
}
