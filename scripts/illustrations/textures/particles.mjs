import { darkenColor, shadeColor } from '../colors.mjs'
import { createList, getPolarPoint, getRegionArea, insetRegion, scatterPoints } from '../geometry.mjs'
import { drawPatches, drawSpecks, formatBlob, formatDashes } from '../marks.mjs'
import { formatCurve, formatGroup } from '../svg.mjs'
import { drawBase, drawRaisedStroke, drawSolidPath, formatSpiral } from './primitives.mjs'

// Particles are drawn in batches of one path each, from the darkest up, which is much faster than an element each.
const BATCH_SHADES = [-0.1, 0, 0.16]

function drawBatches({ colorList }, totalCount, drawBatch) {
  const batchCount = Math.max(BATCH_SHADES.length, colorList.length)
  return createList(batchCount, index => {
    const color = shadeColor(colorList[index % colorList.length], BATCH_SHADES[index] ?? 0)
    return drawBatch(Math.ceil(totalCount / batchCount), color)
  }).join('')
}

/** Without `count`, particles cover the region on an opaque base. With `count`, they are loose. */
function drawParticles(context, { areaPerParticle, maximumCount }, drawBatch) {
  if (context.count) return drawBatches(context, context.count, drawBatch)
  const { region } = context
  const baseRegion = region.isWalled ? region : insetRegion(region, 1)
  const base = drawBase(
    { ...context, region: baseRegion },
    { color: darkenColor(context.color, 0.24), depth: 3, roughness: 0.03 },
  )
  return base + drawBatches(context, Math.min(getRegionArea(region) / areaPerParticle, maximumCount), drawBatch)
}

function drawGrains(context) {
  const { size, widthRatio } = context
  const width = size * widthRatio
  const grainContext = { ...context, region: insetRegion(context.region, size * 0.4) }
  const drawBatch = (count, color) =>
    drawRaisedStroke(context, formatDashes(grainContext, count, size - width), {
      color,
      width,
      contrast: 0.4,
      hasHighlight: false,
    })
  return drawParticles(context, { areaPerParticle: size * width * 1.15, maximumCount: 780 }, drawBatch)
}

function drawLumps(context) {
  const { size, random } = context
  const region = insetRegion(context.region, size * 0.45)
  const formatLump = point => formatBlob(point, size * random(0.36, 0.68), random)
  const drawBatch = (count, color) =>
    drawSolidPath(context, scatterPoints(region, count, random).map(formatLump).join(''), {
      color,
      depth: Math.min(size / 5, 1),
    })
  return drawParticles(context, { areaPerParticle: size * size * 0.8, maximumCount: 270 }, drawBatch)
}

function drawShreds(context) {
  const { size, random } = context
  const length = Math.min(4 + size * 5, context.region.width / 3) * (context.count ? 0.6 : 1)
  const region = insetRegion(context.region, length * 0.4)
  const formatShred = center => {
    const angle = random(0, 360)
    const bend = getPolarPoint(angle + 90, length * random(0, 0.3), center)
    return formatCurve([getPolarPoint(angle, -length * 0.6, center), bend, getPolarPoint(angle, length * 0.6, center)])
  }
  const drawBatch = (count, color) =>
    drawRaisedStroke(context, scatterPoints(region, count, random).map(formatShred).join(''), {
      color,
      width: size,
      hasHighlight: size > 1,
    })
  return drawParticles(context, { areaPerParticle: length * size * 1.2, maximumCount: 420 }, drawBatch)
}

// Parallel strands around one center, as a fork leaves them.
function drawNoodleBundle(context, { center: [x, y], radius, color, sweep }) {
  const { size, random } = context
  const region = { width: radius * 2, height: radius * 2 * random(0.82, 1) }
  const startAngle = random(0, 360)
  const strands = createList(Math.min(Math.max(6 / size, 1), radius / size / 1.3), index => {
    const from = 1 - (index * (size + 0.35)) / radius
    return formatSpiral({ region, random }, { from, to: from - 0.1, sweep, startAngle: startAngle + random(-25, 25) })
  })
  return formatGroup({ x, y }, drawRaisedStroke(context, strands.join(''), { color, width: size, contrast: 0.85 }))
}

function drawNoodles(context) {
  const { region, random, colorList, size } = context
  const radius = Math.min(Math.min(region.width, region.height) * 0.27, 16)
  const count = context.count ?? Math.max(getRegionArea(region) / 165, 10)
  const bundles = scatterPoints(insetRegion(region, radius * 0.8 + size / 2), count, random).map((center, index) => {
    const color = shadeColor(colorList[index % colorList.length], (index / count) * 0.26 - 0.16)
    return drawNoodleBundle(context, { center, radius: radius * random(0.8, 1.05), color, sweep: random(200, 290) })
  })
  if (context.count) return bundles.join('')

  const color = darkenColor(context.color, 0.18)
  const base = drawBase(
    { ...context, region: { ...insetRegion(region, 3), isWalled: false } },
    { color: darkenColor(color, 0.25), roughness: 0.02 },
  )
  const rim = createList(9, index =>
    formatSpiral(context, { from: 0.8 + (index % 3) * 0.05, to: 0.93, sweep: 150, startAngle: index * 40 }),
  )
  return base + drawRaisedStroke(context, rim.join(''), { color, width: size, contrast: 0.85 }) + bundles.join('')
}

function drawDusting(context) {
  const { color, size } = context
  const dustContext = { ...context, region: insetRegion(context.region, context.region.height * 0.06) }
  const count = context.count ?? Math.min(getRegionArea(context.region) / 2.5, 420)
  const hazeContext = { ...context, region: insetRegion(dustContext.region, 3) }
  return [
    drawPatches(hazeContext, {
      count: 2 + count / 30,
      color,
      radius: Math.min(context.region.height / 4.5, 10),
      opacity: 0.42,
    }),
    drawSpecks(dustContext, { count: count * 0.7, color, width: size * 0.7, opacity: 0.75 }),
    drawSpecks(hazeContext, { count: count * 0.3, color, width: size * 1.2, opacity: 0.9 }),
  ].join('')
}

// A garnish is always loose, with a count that follows the size of its region.
function defineGarnish(draw, density) {
  return context => {
    const region = insetRegion(context.region, context.region.height * 0.07)
    return draw({ ...context, region, count: context.count ?? Math.ceil(Math.sqrt(getRegionArea(region)) * density) })
  }
}

export const PARTICLE_TEXTURES = {
  rice: { draw: drawGrains, colors: ['rice'], size: 3.8, widthRatio: 0.34 },
  grains: { draw: drawGrains, colors: ['bulgur'], size: 2.5, widthRatio: 0.68 },
  mince: { draw: drawLumps, colors: ['beef'], size: 3.6 },
  crumble: { draw: drawLumps, colors: ['pastry'], size: 5.5 },
  shreds: { draw: drawShreds, colors: ['cabbage'], size: 1.4 },
  noodles: { draw: drawNoodles, colors: ['pasta'], size: 1.5 },
  dusting: { draw: drawDusting, colors: ['white'], size: 0.6 },
  crumbs: { draw: defineGarnish(drawLumps, 1), colors: ['golden'], size: 2 },
  flakes: { draw: defineGarnish(drawLumps, 0.9), colors: ['chili'], size: 1.3 },
  seeds: { draw: defineGarnish(drawGrains, 1), colors: ['sesame'], size: 1.6, widthRatio: 0.48 },
  grated: { draw: defineGarnish(drawShreds, 0.9), colors: ['parmesan'], size: 0.8 },
}
