export const formatNumber = value => Math.round(value * 100) / 100
export const formatPoint = ([x, y]) => `${formatNumber(x)} ${formatNumber(y)}`

/** Omits attributes whose value is undefined. */
export function formatElement(name, attributes, content) {
  let markup = `<${name}`
  for (const key in attributes) {
    const value = attributes[key]
    if (value !== undefined) markup += ` ${key}="${typeof value === 'number' ? formatNumber(value) : value}"`
  }
  return content === undefined ? `${markup}/>` : `${markup}>${content}</${name}>`
}

export function formatGroup({ x = 0, y = 0, rotation = 0, scale = 1 }, content) {
  const transform = `translate(${formatPoint([x, y])}) rotate(${formatNumber(rotation)}) scale(${scale.toFixed(4)})`
  return formatElement('g', { transform }, content)
}

export function formatStop(offset, color, opacity) {
  return formatElement('stop', { offset, 'stop-color': color, 'stop-opacity': opacity })
}

// The `opacity` attribute costs an offscreen buffer per element, so paint sets its own opacity.
export function createStroke(color, width, opacity) {
  return { fill: 'none', stroke: color, 'stroke-width': width, 'stroke-opacity': opacity }
}

export function drawStroke(pathData, color, width, opacity) {
  return formatElement('path', { d: pathData, ...createStroke(color, width, opacity) })
}

export const formatLine = (start, end) => `M${formatPoint(start)}L${formatPoint(end)}`

const formatMidpoint = (start, end) => formatPoint([(start[0] + end[0]) / 2, (start[1] + end[1]) / 2])
const formatSegment = (point, nextPoint) => `Q${formatPoint(point)} ${formatMidpoint(point, nextPoint)}`

/** Returns the path data of a smooth open curve with `points` as control points. */
export function formatCurve([start, ...points]) {
  const segments = points.map((point, index) => formatSegment(point, points[index + 1] ?? point))
  return `M${formatPoint(start)}${segments.join('')}`
}

export function formatClosedCurve(points) {
  const segments = points.map((point, index) => formatSegment(point, points[index + 1] ?? points[0]))
  return `M${formatMidpoint(points.at(-1), points[0])}${segments.join('')}Z`
}

/** The `<defs>` of one picture: shapes, gradients and clip paths that many pieces share. */
export class Definitions {
  idsByKey = new Map()
  markup = ''

  /** Returns `#id`. Calls `createElement(id)` only for the first use of `key`. */
  getReference(key, createElement) {
    if (!this.idsByKey.has(key)) {
      const id = `d${this.idsByKey.size}`
      this.idsByKey.set(key, id)
      const element = createElement(id)
      this.markup += element
    }
    return `#${this.idsByKey.get(key)}`
  }

  clipContent(clipElement, content) {
    const reference = this.getReference(clipElement, id => formatElement('clipPath', { id }, clipElement))
    return `<g clip-path="url(${reference})">${content}</g>`
  }
}
