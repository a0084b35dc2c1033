const SHAPE_NAMES = ['path', 'circle', 'ellipse', 'rect', 'polygon']
const DEFAULT_AREA_RATIO = 0.66

// Part files are flat lists of shapes, so start tags are all there is to read.
function parseElements(svgText) {
  return [...svgText.matchAll(/<(\w+)([^>]*)>/g)].map(([, name, attributeText]) => ({
    name,
    attributes: Object.fromEntries([...attributeText.matchAll(/([\w-]+)="([^"]*)"/g)].map(match => match.slice(1))),
  }))
}

function parseShape({ name, attributes }) {
  if (!SHAPE_NAMES.includes(name)) throw new Error(`unsupported element <${name}>; expected ${SHAPE_NAMES.join(', ')}`)
  const { fill, stroke, 'data-depth': depth = 0, 'data-finish': finish, ...geometry } = attributes
  return { name, geometry, fill, stroke, depth: Number(depth), finishes: finish?.split(' ') ?? [] }
}

function parseArea({ name, attributes }) {
  const getNumbers = (...keys) => keys.map(key => Number(attributes[key] ?? 0))
  const isWalled = attributes['data-area'] === 'walled'
  if (name === 'ellipse') {
    const [x, y, radiusX, radiusY] = getNumbers('cx', 'cy', 'rx', 'ry')
    return { x, y, width: radiusX * 2, height: radiusY * 2, isWalled }
  }
  if (name !== 'rect') throw new Error(`data-area is on <${name}>; expected ellipse or rect`)
  const [left, top, width, height] = getNumbers('x', 'y', 'width', 'height')
  return { x: left + width / 2, y: top + height / 2, width, height, isWalled, isRectangle: true }
}

/** Parses the file of a part or vessel. docs/illustrations.md describes the format. */
export function parsePart(svgText) {
  const [{ attributes: root }, ...elements] = parseElements(svgText).filter(({ name }) => name !== 'title')
  const [left, top, width, height] = (root.viewBox ?? '').split(' ').map(Number)
  if (left !== -width / 2 || top !== -height / 2) throw new Error(`viewBox "${root.viewBox}" is not centered on 0 0`)
  if (!root['data-size']) throw new Error('data-size is missing')

  const isArea = ({ attributes }) => 'data-area' in attributes
  const defaultArea = { x: 0, y: 0, width: width * DEFAULT_AREA_RATIO, height: height * DEFAULT_AREA_RATIO }
  return {
    width,
    aspectRatio: height / width,
    size: Number(root['data-size']),
    rotation: Number(root['data-rotation'] ?? 0),
    count: Number(root['data-count'] ?? 1),
    arrangement: root['data-arrangement'] ?? 'pack',
    colors: root['data-colors']?.split(' ') ?? [],
    isUpright: root['data-upright'] === 'true',
    shapes: elements.filter(element => !isArea(element)).map(parseShape),
    areas: elements.some(isArea) ? elements.filter(isArea).map(parseArea) : [defaultArea],
  }
}
