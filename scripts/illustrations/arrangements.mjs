// An arrangement maps { region, part, count, size, columns, obstacles, random } to positions ({ point, rotation })
// around the region's center. Its optional getMaximumSize shrinks a part's default size until `count` pieces fit.
import { createList, getRegionArea, getRegionPoint, insetRegion, scatterPoints } from './geometry.mjs'

const FILL_OVERLAP = 1.75
const MAXIMUM_FILL_COUNT = 150
const MAXIMUM_GAP_SEARCH_COUNT = 40
const GAP_SEARCH_SPIRAL_COUNT = 9

const getMeanSize = ({ part, size }) => (size * (1 + part.aspectRatio)) / 2
const getOffset = (index, count, extent) => (count === 1 ? 0 : (index / (count - 1) - 0.5) * Math.max(extent, 0))

function scatterPieces(context) {
  const { region, part, count, random } = context
  if (count === 1) return [{ point: [0, 0], rotation: 0 }]
  const points = scatterPoints(insetRegion(region, getMeanSize(context) * 0.42), count, random)
  return points.map(point => ({ point, rotation: part.isUpright ? random(-14, 14) : random(0, 360) }))
}

function sumOverlaps([x, y], diameter, obstacles) {
  const getOverlap = ({ point, size }) => (diameter + size) / 2 - Math.sqrt((point[0] - x) ** 2 + (point[1] - y) ** 2)
  return obstacles.reduce((sum, obstacle) => sum + Math.max(getOverlap(obstacle), 0) ** 2, 0)
}

// Each piece takes its position from the one of several spirals in which it overlaps the other pieces least.
function scatterIntoGaps(context) {
  if (context.count > MAXIMUM_GAP_SEARCH_COUNT || context.obstacles.length === 0) return scatterPieces(context)
  const size = getMeanSize(context)
  const spirals = createList(GAP_SEARCH_SPIRAL_COUNT, () => scatterPieces(context))
  const obstacles = [...context.obstacles]
  return createList(context.count, index => {
    const overlaps = spirals.map(positions => sumOverlaps(positions[index].point, size, obstacles))
    const position = spirals[overlaps.indexOf(Math.min(...overlaps))][index]
    obstacles.push({ point: position.point, size: size * 1.5 })
    return position
  })
}

function pilePieces(context) {
  const { region, count } = context
  const diameter = getMeanSize(context) * (0.84 + Math.sqrt(count) * 0.85)
  const pileRegion = { width: Math.min(diameter, region.width), height: Math.min(diameter, region.height) }
  return scatterPieces({ ...context, region: pileRegion })
}

function createRing(region, count, getRotation) {
  if (count === 1) return [{ point: [0, 0], rotation: 0 }]
  return createList(count, index => {
    const angle = (index * 360) / count - (count === 2 ? 150 : 110)
    return { point: getRegionPoint(region, angle), rotation: getRotation(angle) }
  })
}

function arrangeRing({ region, part, count, size }) {
  const ringRegion = insetRegion(region, (size * Math.max(part.aspectRatio, 0.6)) / 2 + 1)
  return createRing(ringRegion, count, angle => (part.isUpright ? 0 : angle + 90))
}

function arrangeRadially({ region, count, size }) {
  return createRing(insetRegion(region, size / 2), count, angle => angle)
}

// Concentric rings approximate the densest packing of equal circles.
function packPieces(context) {
  const { region, part, count, random } = context
  if (count === 1) return [{ point: [0, 0], rotation: 0 }]
  const innerCount = count < 6 ? 0 : Math.max(Math.round((count - 7) * 0.56), 1)
  const meanSize = getMeanSize(context)
  const getRotation = () => (part.isUpright ? random(-6, 6) : random(-50, 10))
  const outerRing = createRing(insetRegion(region, meanSize / 2), count - innerCount, getRotation)
  if (innerCount === 0) return outerRing
  return [...outerRing, ...packPieces({ ...context, region: insetRegion(region, meanSize * 0.9), count: innerCount })]
}

function getPackedSize({ region, part, count }) {
  if (count === 1) return Infinity
  return (Math.sqrt((getRegionArea(region) * 1.02) / Math.max(count, 2.6)) * 2) / (1 + part.aspectRatio)
}

// Long pieces stand across the row, like slices of a loaf.
function arrangeRow({ region, part, count, size, random }) {
  const isTurned = part.aspectRatio < 0.9 && !part.isUpright && count > 1
  const pieceWidth = isTurned ? size * part.aspectRatio : size
  const extent = Math.min(region.width * 0.96 - pieceWidth, pieceWidth * 1.12 * (count - 1))
  return createList(count, index => ({
    point: [getOffset(index, count, extent), random(-0.8, 0.8)],
    rotation: (isTurned ? -90 : 0) + random(-3, 3),
  }))
}

function arrangeColumn({ region, part, count, size, random }) {
  const pieceHeight = size * part.aspectRatio
  const availableHeight = region.height * (region.isRectangle ? 0.98 : 0.9)
  const extent = Math.min(availableHeight - pieceHeight, pieceHeight * 1.15 * (count - 1))
  return createList(count, index => ({
    point: [random(-1.5, 1.5), getOffset(index, count, extent)],
    rotation: random(-2.5, 2.5),
  }))
}

function getGridSize({ region, part, count, columns }) {
  const idealRowCount = Math.sqrt((count * region.height) / region.width / part.aspectRatio)
  const columnCount = columns ?? Math.ceil(count / Math.max(Math.round(idealRowCount), 1))
  const rowCount = Math.ceil(count / columnCount)
  const ratio = region.isRectangle ? 1 : 0.84
  return {
    columnCount,
    rowCount,
    cellWidth: (region.width * ratio) / columnCount,
    cellHeight: (region.height * ratio) / rowCount,
  }
}

function arrangeGrid(context) {
  const { count, random } = context
  const { columnCount, rowCount, cellWidth, cellHeight } = getGridSize(context)
  return createList(count, index => {
    const rowIndex = Math.floor(index / columnCount)
    const rowLength = Math.min(columnCount, count - rowIndex * columnCount)
    const x = ((index % columnCount) - (rowLength - 1) / 2) * cellWidth
    return { point: [x, (rowIndex - (rowCount - 1) / 2) * cellHeight], rotation: random(-4, 4) }
  })
}

function getCellSize(context) {
  const { cellWidth, cellHeight } = getGridSize(context)
  return Math.min(cellWidth, cellHeight / context.part.aspectRatio) * 0.97
}

export const ARRANGEMENTS = {
  scatter: { getPositions: scatterIntoGaps },
  fill: { getPositions: scatterPieces },
  pile: { getPositions: pilePieces },
  pack: { getPositions: packPieces, getMaximumSize: getPackedSize },
  ring: { getPositions: arrangeRing },
  radial: { getPositions: arrangeRadially },
  row: { getPositions: arrangeRow },
  column: { getPositions: arrangeColumn },
  grid: { getPositions: arrangeGrid, getMaximumSize: getCellSize },
}

/** Returns the number of pieces of `size` that hide the vessel in `region`. */
export function getFillCount({ region, part, size }) {
  const count = (getRegionArea(region) * FILL_OVERLAP) / (size * size * part.aspectRatio)
  return Math.min(Math.ceil(count), MAXIMUM_FILL_COUNT)
}
