import { createList, getPolarPoint, getRegionPoint, scatterPoints } from './geometry.mjs'
import { createStroke, drawStroke, formatClosedCurve, formatElement, formatLine, formatStop } from './svg.mjs'

/** Returns path data for `count` dashes. With round caps they are dots, seeds or grains. */
export function formatDashes({ region, random }, count, length) {
  const formatDash = point => {
    const angle = random(0, 360)
    const radius = length * random(0.35, 0.6)
    return formatLine(getPolarPoint(angle, -radius, point), getPolarPoint(angle, radius, point))
  }
  return scatterPoints(region, count, random).map(formatDash).join('')
}

export function drawSpecks(context, { count, color, width, length = width * 0.4, opacity }) {
  return drawStroke(formatDashes(context, count, length), color, width, opacity)
}

export function formatBlob(center, radius, random) {
  const startAngle = random(0, 60)
  return formatClosedCurve(
    createList(6, index => getPolarPoint(startAngle + index * 60, radius * random(0.55, 1.4), center)),
  )
}

/** Draws irregular spots. A translucent stroke softens their edges in place of a blur filter. */
export function drawSpots({ region, random }, { count, color, radius, opacity }) {
  const blobs = scatterPoints(region, count, random).map(point => formatBlob(point, radius * random(0.4, 1.3), random))
  const paint = { ...createStroke(color, radius * 0.9, opacity * 0.35), fill: color, 'fill-opacity': opacity }
  return formatElement('path', { d: blobs.join(''), ...paint })
}

/** Draws ellipses that fade out toward their edge, for browning and other gradual changes of color. */
export function drawPatches({ definitions, region, random }, { count, color, radius, opacity }) {
  const stops = formatStop(0, color, opacity) + formatStop(0.45, color, opacity * 0.62) + formatStop(1, color, 0)
  const gradient = definitions.getReference(stops, id => formatElement('radialGradient', { id }, stops))
  const drawPatch = ([cx, cy]) =>
    formatElement('ellipse', { cx, cy, rx: radius * random(0.7, 1.5), ry: radius * random(0.55, 1.1) })
  return formatElement('g', { fill: `url(${gradient})` }, scatterPoints(region, count, random).map(drawPatch).join(''))
}

/** Returns path data for the edge of `region`: exact against a wall, and otherwise uneven by `roughness`. */
export function formatOutline({ region, random }, roughness = 0.06) {
  const pointCount = region.isRectangle ? 64 : 36
  const amplitude = region.isWalled ? 0 : roughness / (region.isRectangle ? 14 : 4.5)
  const waves = (region.isRectangle ? [7, 11, 17] : [3, 5, 8]).map(frequency => ({ frequency, phase: random(0, 360) }))
  const getPoint = index => {
    const angle = (index * 360) / pointCount
    const addWave = (sum, { frequency, phase }) => sum + getPolarPoint(angle * frequency + phase, amplitude)[0]
    return getRegionPoint(region, angle, waves.reduce(addWave, 1.004))
  }
  return formatClosedCurve(createList(pointCount, getPoint))
}

/** Returns path data for parallel lines at `angle` that cover the frame. The caller clips them. */
export function formatHatching(angle, spacing) {
  const sideCount = Math.floor(60 / spacing)
  return createList(sideCount * 2 + 1, index => {
    const center = getPolarPoint(angle + 90, (index - sideCount) * spacing)
    return formatLine(getPolarPoint(angle, -60, center), getPolarPoint(angle, 60, center))
  }).join('')
}
