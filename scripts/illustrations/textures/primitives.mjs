import { darkenColor, lightenColor } from '../colors.mjs'
import { drawSolid } from '../drawSolid.mjs'
import { createList, getRegionPoint, transformPoint } from '../geometry.mjs'
import { formatOutline } from '../marks.mjs'
import { createStroke, formatCurve, formatElement } from '../svg.mjs'

export function drawSolidPath({ definitions, region }, pathData, { color, depth, finishes = [] }) {
  const shape = { name: 'path', geometry: { d: pathData }, depth, finishes }
  return drawSolid(shape, color, { definitions, rotation: region.rotation, scale: 1 })
}

/** Covers the region with `color`: below the rim of a walled vessel, and otherwise as a mound of `depth`. */
export function drawBase(context, { color = context.color, depth = 2, roughness, finishes } = {}) {
  const signedDepth = context.region.isWalled ? -Math.min(context.region.width / 22, 2.6) : depth
  return drawSolidPath(context, formatOutline(context, roughness), { color, depth: signedDepth, finishes })
}

/** Strokes `pathData` as a raised line, with a shadow on one side and a highlight on the other. */
export function drawRaisedStroke(
  { definitions, region },
  pathData,
  { color, width, contrast = 0.5, hasHighlight = true },
) {
  const href = definitions.getReference(Symbol('stroke'), id => formatElement('path', { id, d: pathData }))
  const drawCopy = (offset, stroke) => {
    const [x, y] = transformPoint([offset, offset], { rotation: -region.rotation })
    return formatElement('use', { href, x, y, ...stroke })
  }
  const offset = Math.min(width * 0.13, 0.4)
  const body =
    drawCopy(offset, createStroke(darkenColor(color, contrast), width + 0.4, 0.7)) +
    drawCopy(0, createStroke(color, width))
  return hasHighlight ? body + drawCopy(-offset, createStroke(lightenColor(color, 0.45), width * 0.32, 0.7)) : body
}

export function clipToRegion(context, content) {
  return context.definitions.clipContent(formatElement('path', { d: formatOutline(context, 0) }), content)
}

/** Returns path data for an arc or spiral around the region's center. `from` and `to` are fractions of its radius. */
export function formatSpiral(
  { region, random },
  { from, to = from, sweep, startAngle = random(0, 360), jitter = 0.012 },
) {
  const stepCount = Math.ceil(sweep / 24)
  const getPoint = index => {
    const progress = index / stepCount
    return getRegionPoint(
      region,
      startAngle + sweep * progress,
      from + (to - from) * progress + random(-jitter, jitter),
    )
  }
  return formatCurve(createList(stepCount + 1, getPoint))
}
