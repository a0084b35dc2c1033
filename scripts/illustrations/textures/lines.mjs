import { darkenColor, lightenColor } from '../colors.mjs'
import { createList, getPolarPoint, getRegionPoint, transformPoint } from '../geometry.mjs'
import { formatHatching } from '../marks.mjs'
import {
  drawStroke,
  formatClosedCurve,
  formatCurve,
  formatElement,
  formatGroup,
  formatLine,
  formatPoint,
} from '../svg.mjs'
import { clipToRegion, drawRaisedStroke } from './primitives.mjs'

// A poured spiral: a filled ribbon that swells and thins, and tapers at both ends.
function drawSwirl({ region, random, color, size, count }) {
  const startAngle = random(0, 360)
  const stepCount = count * 13
  const edgePairs = createList(stepCount + 1, index => {
    const progress = index / stepCount
    const angle = startAngle + index * 30
    const point = getRegionPoint(region, angle, 0.06 + progress * 0.66 + random(-0.02, 0.02))
    const halfWidth = size * Math.sqrt(progress * (1 - progress)) * random(0.5, 1.5)
    return [getPolarPoint(angle, halfWidth, point), getPolarPoint(angle, -halfWidth, point)]
  })
  const pathData = formatClosedCurve([
    ...edgePairs.map(([outer]) => outer),
    ...edgePairs.map(([, inner]) => inner).reverse(),
  ])
  return (
    drawStroke(pathData, color, 1.2, 0.25) + formatElement('path', { d: pathData, fill: color, 'fill-opacity': 0.94 })
  )
}

function drawDrizzle(context) {
  const { region, random, color, size, count } = context
  const points = createList(count + 2, index => {
    const position = (index / (count + 1) - 0.5) * 1.7
    const reach = (region.isRectangle ? 1 : Math.sqrt(1 - position ** 2)) * random(0.3, 0.47) * (index % 2 ? 1 : -1)
    return [-0.4, 0.4].map(shift => [
      (position / 2 + shift / (count + 1)) * region.width + reach * region.height * random(0.1, 0.3),
      reach * region.height,
    ])
  })
  return drawRaisedStroke(context, formatCurve(points.flat().slice(1, -1)), { color, width: size, contrast: 0.3 })
}

function drawLattice(context) {
  const { color, size } = context
  const drawStrips = angle =>
    drawRaisedStroke(context, formatHatching(angle, size * 2.2), { color, width: size, contrast: 0.8 })
  return clipToRegion(context, drawStrips(45) + drawStrips(135))
}

function drawStripes(context) {
  const { region, color, size, count } = context
  return clipToRegion(
    context,
    drawRaisedStroke(context, formatHatching(90, region.width / count), { color, width: size, contrast: 0.35 }),
  )
}

function drawWaves(context) {
  const { region, color, size, count } = context
  const formatWave = lineIndex =>
    formatCurve(
      createList(19, index => [
        index * 6 - 54,
        ((lineIndex + 0.5) / count - 0.5) * region.height + (index % 2 ? 2.4 : -2.4),
      ]),
    )
  return clipToRegion(
    context,
    drawRaisedStroke(context, createList(count, formatWave).join(''), { color, width: size, contrast: 0.4 }),
  )
}

function drawCuts(context, pathData) {
  const highlight = formatGroup({ x: 0.55, y: 0.55 }, drawStroke(pathData, lightenColor(context.color, 1), 0.6, 0.55))
  return clipToRegion(
    context,
    drawStroke(pathData, context.color, 2.6, 0.2) + highlight + drawStroke(pathData, context.color, 0.7, 0.9),
  )
}

const drawSquareCuts = context => drawCuts(context, formatHatching(0, context.size) + formatHatching(90, context.size))
const drawDiamondCuts = context =>
  drawCuts(context, formatHatching(35, context.size) + formatHatching(-35, context.size))

function drawRadialCuts(context) {
  const { region, count } = context
  return drawCuts(
    context,
    createList(count, index => formatLine([0, 0], getRegionPoint(region, 15 + (index * 360) / count))).join(''),
  )
}

/** Returns a shape, in frame coordinates, that covers everything except a wedge of `size` degrees on the right. */
function formatWedgeClipPath({ region, size }) {
  const points = [[0, 0], ...createList(7, index => getPolarPoint(size / 2 + (index * (360 - size)) / 6, 150))]
  return formatElement('polygon', { points: points.map(point => formatPoint(transformPoint(point, region))).join(' ') })
}

// The two cut faces lean into the gap, with one stripe for each color.
function drawWedgeFaces({ region, colorList, size }) {
  const faceLength = Math.min(4 + colorList.length * 2, 13)
  const drawFace = (angle, faceIndex) => {
    const getEdge = stripeIndex => {
      const offset = (faceLength * stripeIndex) / colorList.length
      const turn = -angle * (offset / region.width) * 1.9
      return [[offset, 0], getRegionPoint(region, angle + turn)]
    }
    const drawStripe = (color, index) => {
      const points = [...getEdge(index), ...getEdge(index + 1).reverse()].map(formatPoint).join(' ')
      return formatElement('polygon', { points, fill: darkenColor(color, 0.06 + faceIndex * 0.16) })
    }
    return (
      drawStroke(formatLine(...getEdge(colorList.length)), '#2b1405', 1.2, 0.2) + colorList.map(drawStripe).join('')
    )
  }
  return [-size / 2, size / 2].map(drawFace).join('')
}

export const LINE_TEXTURES = {
  swirl: { draw: drawSwirl, colors: ['cream'], size: 2.4, count: 2 },
  drizzle: { draw: drawDrizzle, colors: ['chocolate'], size: 1, count: 8 },
  lattice: { draw: drawLattice, colors: ['golden'], size: 6 },
  stripes: { draw: drawStripes, colors: ['crust'], size: 1, count: 8 },
  waves: { draw: drawWaves, colors: ['golden'], size: 1.2, count: 12 },
  square_cuts: { draw: drawSquareCuts, colors: ['roast'], size: 19 },
  diamond_cuts: { draw: drawDiamondCuts, colors: ['roast'], size: 15 },
  radial_cuts: { draw: drawRadialCuts, colors: ['roast'], count: 8 },
  wedge_cut: { draw: drawWedgeFaces, formatClipPath: formatWedgeClipPath, colors: ['sponge'], size: 64 },
}
