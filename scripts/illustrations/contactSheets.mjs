import { mkdirSync } from 'node:fs'
import sharp from 'sharp'
import { composeIllustration } from './composeIllustration.mjs'
import { createList } from './geometry.mjs'
import { getLibrary } from './library.mjs'
import { formatElement } from './svg.mjs'
import { TEXTURES } from './textures/index.mjs'

const SHEET_DIRECTORY = 'screenshots/illustrations'
const GAP = 6
const LABEL_HEIGHT = 20
const LAYOUTS = {
  regular: { columnCount: 5, rowCount: 4, tileSize: 264 },
  small: { columnCount: 10, rowCount: 6, tileSize: 144 },
}
const THEMES = {
  light: {
    page: '#fafaf7',
    text: '#292521',
    tints: ['#f0e2cf', '#e3e7d5', '#f0dcd3', '#dee4e6', '#f0e8c8', '#e8dce4'],
  },
  dark: { page: '#171513', text: '#f4f1e8', tints: ['#382e22', '#2a3024', '#3a2923', '#252d31', '#28241f', '#32272f'] },
}

function touchesFrame({ input: pixels, raw: { width } }) {
  const isOpaque = (x, y) => pixels[(y * width + x) * 4 + 3] > 160
  const last = width - 1
  return createList(
    width,
    index => isOpaque(index, 0) || isOpaque(index, last) || isOpaque(0, index) || isOpaque(last, index),
  ).includes(true)
}

async function writeSheet(path, recipes, { columnCount, tileSize }, theme) {
  const width = GAP + Math.min(columnCount, recipes.length) * (tileSize + GAP)
  const height = GAP + Math.ceil(recipes.length / columnCount) * (tileSize + LABEL_HEIGHT)
  const createTile = async (recipe, index) => ({
    input: await sharp(Buffer.from(composeIllustration(recipe)))
      .resize(tileSize)
      .raw()
      .toBuffer(),
    raw: { width: tileSize, height: tileSize, channels: 4 },
    left: GAP + (index % columnCount) * (tileSize + GAP),
    top: GAP + Math.floor(index / columnCount) * (tileSize + LABEL_HEIGHT),
  })
  const tiles = await Promise.all(recipes.map(createTile))
  const croppedIds = recipes.filter((recipe, index) => touchesFrame(tiles[index])).map(({ id }) => id)
  if (croppedIds.length > 0) console.warn(`Cropped by the frame: ${croppedIds.join(' ')}`)

  const cells = tiles.map(({ left, top }, index) => {
    const tint = {
      x: left,
      y: top,
      width: tileSize,
      height: tileSize,
      rx: 12,
      fill: theme.tints[index % theme.tints.length],
    }
    const label = {
      x: left + 2,
      y: top + tileSize + 14,
      fill: theme.text,
      'font-size': 13,
      'font-family': 'sans-serif',
    }
    return formatElement('rect', tint) + formatElement('text', label, recipes[index].id.slice(0, tileSize / 7))
  })
  const page = formatElement('rect', { width, height, fill: theme.page }) + cells.join('')
  await sharp(Buffer.from(formatElement('svg', { width, height }, page)))
    .composite(tiles)
    .png({ compressionLevel: 1 })
    .toFile(path)
}

/** Writes `recipes` to as many labelled sheets as they need, and returns the paths. */
export async function writeContactSheets(recipes, { name, isDark, isSmall }) {
  mkdirSync(SHEET_DIRECTORY, { recursive: true })
  const layout = isSmall ? LAYOUTS.small : LAYOUTS.regular
  const pageSize = layout.columnCount * layout.rowCount
  const paths = []
  for (let startIndex = 0; startIndex < recipes.length; startIndex += pageSize) {
    const path = `${SHEET_DIRECTORY}/${name}${isDark ? '-dark' : ''}-${paths.length + 1}.png`
    await writeSheet(
      path,
      recipes.slice(startIndex, startIndex + pageSize),
      layout,
      isDark ? THEMES.dark : THEMES.light,
    )
    paths.push(path)
  }
  return paths
}

/** Returns `{ id, illustration }` for each vessel, texture and part, drawn alone. */
export function createPartSamples() {
  const { parts, vessels } = getLibrary()
  const createSample = (id, vessel, layers) => ({ id, illustration: { vessel, layers } })
  return [
    ...[...vessels.keys()].map(name => createSample(name, name, [])),
    ...Object.keys(TEXTURES).map(name => createSample(name, 'glazed_bowl', [{ part: name }])),
    ...[...parts].map(([name, { aspectRatio }]) =>
      createSample(name, 'none', [{ part: name, count: 1, size: 86 / Math.max(aspectRatio, 1) }]),
    ),
  ]
}
