import { darkenColor, lightenColor, mixColors } from '../colors.mjs'
import { createList, getPolarPoint, getRegionArea, insetRegion, scatterPoints } from '../geometry.mjs'
import { drawPatches, drawSpecks, drawSpots, formatBlob } from '../marks.mjs'
import { createStroke, drawStroke, formatCurve, formatElement, formatPoint } from '../svg.mjs'
import { clipToRegion, drawBase, drawSolidPath, formatSpiral } from './primitives.mjs'

const GOLD = '#eda01e'
const WHITE = '#fffdf4'

/** Draws soft spots over about `coverage` of the region. */
function drawMottling(context, color, { radius, opacity, coverage = 0.25 }) {
  const region = insetRegion(context.region, radius * 1.7)
  const count = Math.min((getRegionArea(region) * coverage) / (radius * radius * 2.4), 60)
  return drawSpots({ ...context, region }, { count, color, radius, opacity })
}

/** Draws a cloudy tint of `color` over the region. */
function drawTint(context, color, { radius, opacity }) {
  const region = insetRegion(context.region, radius)
  return drawPatches(
    { ...context, region },
    { count: 2 + getRegionArea(region) / (radius * radius * 2.4), color, radius, opacity },
  )
}

function drawGlints(context) {
  const region = insetRegion(context.region, 4)
  return drawSpecks(
    { ...context, region },
    { count: getRegionArea(region) / 150, color: WHITE, width: 0.5, length: 1, opacity: 0.45 },
  )
}

function drawSheen(context, opacity) {
  const startAngle = 196 - context.region.rotation
  const formatArc = (offset, sweep) =>
    formatSpiral(context, { from: 0.82, sweep, startAngle: startAngle + offset, jitter: 0 })
  return drawStroke(formatArc(0, 49) + formatArc(57, 6), WHITE, context.region.width / 50, opacity)
}

// Translucent strokes, so that the shading of the base shows through the ridge.
function drawRidge({ color }, pathData, width, opacity = 1) {
  const drawSide = (offset, sideColor, widthRatio, sideOpacity) =>
    formatElement('path', {
      d: pathData,
      transform: `translate(${(offset * width).toFixed(2)} ${(offset * width).toFixed(2)})`,
      ...createStroke(sideColor, width * widthRatio, sideOpacity * opacity),
    })
  const shadowColor = darkenColor(color, 0.5)
  return (
    drawSide(0.26, shadowColor, 1.35, 0.16) +
    drawSide(0.18, shadowColor, 1, 0.32) +
    drawSide(0, color, 1, 0.95) +
    drawSide(-0.16, lightenColor(color, 0.5), 0.4, 0.6)
  )
}

function drawSoup(context) {
  const { color, region } = context
  const ripple = formatSpiral(context, { from: 0.18, to: 0.76, sweep: 620, jitter: 0.025 })
  const specks = drawMottling(context, darkenColor(color, 0.5), { radius: 0.5, opacity: 0.25 })
  return drawBase(context) + drawRidge(context, ripple, region.width / 22, 0.32) + specks + drawSheen(context, 0.3)
}

function drawBroth(context) {
  const { color, color2, region, random } = context
  const fatColor = mixColors(color2, color, 0.3)
  const paint = { ...createStroke(lightenColor(fatColor, 0.6), 0.22, 0.7), fill: fatColor, 'fill-opacity': 0.55 }
  const points = scatterPoints(insetRegion(region, 3), context.count ?? getRegionArea(region) / 85, random)
  const beads = points.map(([cx, cy]) => formatElement('circle', { cx, cy, r: 0.4 + random(0, 1.2) ** 3, ...paint }))
  const clouds = drawTint(context, darkenColor(color, 0.5), { radius: region.height / 6, opacity: 0.3 })
  return drawBase(context, { depth: 1 }) + clouds + beads.join('') + drawSheen(context, 0.42)
}

function drawSauce(context) {
  const { color } = context
  return [
    drawBase(context, { roughness: 0.12 }),
    drawTint(context, darkenColor(color, 0.55), { radius: 6, opacity: 0.42 }),
    drawMottling(context, darkenColor(color, 0.6), { radius: 0.9, opacity: 0.3, coverage: 0.03 }),
    drawMottling(context, lightenColor(color, 0.4), { radius: 1.4, opacity: 0.3, coverage: 0.04 }),
    drawGlints(context),
  ].join('')
}

const drawGravy = context =>
  drawBase(context, { roughness: 0.17, depth: 2.2, finishes: ['glossy'] }) + drawGlints(context)
const drawGlaze = context => drawBase(context, { roughness: 0, depth: 1.4 }) + drawSheen(context, 0.45)
const drawCrust = context => drawBase(context, { roughness: 0, depth: 3, finishes: ['browned', 'porous'] })

function drawDip(context) {
  const spiral = formatSpiral(context, { from: 0.06, to: 0.76, sweep: 800, jitter: 0.02 })
  const { width, height } = context.region
  return drawBase(context, { depth: 4 }) + drawRidge(context, spiral, Math.min(width, height) / 12)
}

// Spoon marks: tapered crescents, each a shadow beside a highlight.
function drawMash(context) {
  const { region, random, color } = context
  const radius = Math.min(context.size, region.height / 3.4)
  const centers = scatterPoints(
    insetRegion(region, radius * 0.7),
    getRegionArea(region) / (radius * radius * 1.7),
    random,
  )
  const marks = centers.map(center => ({
    center,
    angle: (Math.atan2(center[1], center[0]) * 180) / Math.PI + random(10, 50),
  }))
  const drawCrescents = (innerRatio, outerRatio, fill, opacity) => {
    const formatCrescent = ({ center, angle }) => {
      const formatOffset = (turn, ratio) => formatPoint(getPolarPoint(angle + turn, radius * ratio, center))
      const start = formatOffset(-105, 0.9)
      return `M${start}Q${formatOffset(15, outerRatio)} ${formatOffset(105, 0.9)}Q${formatOffset(15, innerRatio)} ${start}Z`
    }
    return formatElement('path', { d: marks.map(formatCrescent).join(''), fill, 'fill-opacity': opacity })
  }
  return [
    drawBase(context, { depth: 5, roughness: 0.11 }),
    drawTint(context, lightenColor(color, 0.6), { radius, opacity: 0.4 }),
    drawCrescents(0.75, 1.45, darkenColor(color, 0.45), 0.2),
    drawCrescents(0.75, 1.1, darkenColor(color, 0.45), 0.36),
    drawCrescents(0.35, 0.75, lightenColor(color, 0.5), 0.4),
  ].join('')
}

function drawBrowning(context, color = context.color) {
  const { region, size } = context
  return [
    drawTint(context, mixColors(color, GOLD, 0.45), { radius: Math.min(size * 2.4, region.height / 3), opacity: 0.6 }),
    drawTint(context, color, { radius: Math.min(size * 1.3, region.height / 5), opacity: 0.4 }),
    drawMottling(context, darkenColor(color, 0.3), { radius: size * 0.4, opacity: 0.45, coverage: 0.04 }),
  ].join('')
}

function drawMeltedCheese(context) {
  const region = { ...insetRegion(context.region, context.region.isWalled ? 2.5 : 0), isWalled: false }
  const cheeseContext = { ...context, region }
  const base = drawBase(cheeseContext, { roughness: region.isRectangle ? 0.26 : 0.1, finishes: ['glossy'] })
  return base + drawBrowning(cheeseContext, context.color2) + drawGlints(cheeseContext)
}

function drawDrops(context) {
  const { region, random, color, count, size } = context
  const drawDrop = point =>
    drawSolidPath(context, formatBlob(point, size * random(0.3, 0.7), random), {
      color,
      depth: -size * 0.2,
      finishes: ['glossy'],
    })
  return scatterPoints(insetRegion(region, size + 1), count, random)
    .map(drawDrop)
    .join('')
}

// The strata of a dessert in a glass, from the bottom up.
function drawBands(context) {
  const { region, random, colorList } = context
  const drawBand = (color, index) => {
    const top = region.height * (0.5 - (index + 1) / colorList.length)
    const edge = createList(11, step => [region.width * (step / 8 - 0.625), top + random(-0.6, 2.4)])
    return drawSolidPath(context, `${formatCurve(edge)}V60H-60Z`, { color, depth: 1 })
  }
  return clipToRegion(context, colorList.map(drawBand).reverse().join(''))
}

export const SURFACE_TEXTURES = {
  soup: { draw: drawSoup, colors: ['lentil'], isLiquid: true },
  broth: { draw: drawBroth, colors: ['broth', 'butter'], isLiquid: true },
  sauce: { draw: drawSauce, colors: ['tomato'], isLiquid: true },
  gravy: { draw: drawGravy, colors: ['gravy'], isLiquid: true },
  glaze: { draw: drawGlaze, colors: ['chocolate'], isLiquid: true },
  dip: { draw: drawDip, colors: ['hummus'], isLiquid: true },
  mash: { draw: drawMash, colors: ['potato'], size: 15, isLiquid: true },
  crust: { draw: drawCrust, colors: ['golden'] },
  melted_cheese: { draw: drawMeltedCheese, colors: ['cheese', 'crust'], size: 3.6 },
  browning: { draw: drawBrowning, colors: ['crust'], size: 4 },
  drops: { draw: drawDrops, colors: ['olive_oil'], size: 4.4, count: 10 },
  bands: { draw: drawBands, colors: ['cream'] },
}
