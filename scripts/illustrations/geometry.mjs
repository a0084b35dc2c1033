// A point is [x, y]. Angles are degrees, clockwise from the x axis.
const GOLDEN_ANGLE = 137.508
const RECTANGLE_EXPONENT = 14

export function createList(length, createItem) {
  const items = []
  for (let index = 0; index < Math.round(length); index++) items.push(createItem(index))
  return items
}

export function getPolarPoint(angle, radius, [x, y] = [0, 0]) {
  const radians = (angle * Math.PI) / 180
  return [x + Math.cos(radians) * radius, y + Math.sin(radians) * radius]
}

/** Converts a point in the coordinates of a region or piece to the coordinates of its parent. */
export function transformPoint([pointX, pointY], { x = 0, y = 0, rotation = 0, scale = 1 }) {
  const [cosine, sine] = getPolarPoint(rotation, scale)
  return [x + pointX * cosine - pointY * sine, y + pointX * sine + pointY * cosine]
}

/** Returns the point at `fraction` of the way from the center of `region` to its edge. */
export function getRegionPoint({ width, height, isRectangle }, angle, fraction = 1) {
  const [x, y] = getPolarPoint(angle, 1)
  const norm = isRectangle ? (x ** RECTANGLE_EXPONENT + y ** RECTANGLE_EXPONENT) ** (1 / RECTANGLE_EXPONENT) : 1
  return [(x * width * fraction) / norm / 2, (y * height * fraction) / norm / 2]
}

export function getRegionArea({ width, height, isRectangle }) {
  return width * height * (isRectangle ? 1 : Math.PI / 4)
}

export function insetRegion(region, margin) {
  return { ...region, width: Math.max(region.width - 2 * margin, 0), height: Math.max(region.height - 2 * margin, 0) }
}

/** Returns `count` evenly spread points on a golden-angle spiral with jitter, from the edge of `region` inward. */
export function scatterPoints(region, count, random) {
  const startAngle = random(0, 360)
  const pointCount = Math.round(count)
  return createList(pointCount, index => {
    const rank = pointCount - index
    const angle = startAngle + index * GOLDEN_ANGLE + random(-28, 28) / Math.sqrt(rank)
    const radius = Math.sqrt(rank - 0.5) + random(-0.3, 0.3)
    return getRegionPoint(region, angle, Math.min(radius / Math.sqrt(pointCount), 1))
  })
}
