// A region is { x, y, width, height, rotation, isRectangle, isWalled }, in percent of the frame from its center.
import { transformPoint } from './geometry.mjs'

/** `[x, y, width, height]` as fractions of the parent area's width and height. */
export const NAMED_REGIONS = {
  center: [0, 0, 0.52, 0.52],
  left: [-0.24, 0, 0.54, 0.8],
  right: [0.24, 0, 0.54, 0.8],
  top: [0, -0.24, 0.8, 0.54],
  bottom: [0, 0.24, 0.8, 0.54],
  top_left: [-0.21, -0.21, 0.48, 0.48],
  top_right: [0.21, -0.21, 0.48, 0.48],
  bottom_left: [-0.21, 0.21, 0.48, 0.48],
  bottom_right: [0.21, 0.21, 0.48, 0.48],
}

/** Returns the regions of `piece` that hold food or toppings. */
export function getPieceAreas(piece) {
  return piece.part.areas.map(area => {
    const [x, y] = transformPoint([area.x, area.y], piece)
    return {
      ...area,
      x,
      y,
      width: area.width * piece.scale,
      height: area.height * piece.scale,
      rotation: piece.rotation,
    }
  })
}

/** Returns the region that `layer` covers within `area`. */
export function resolveRegion(layer, area) {
  const [xRatio, yRatio, widthRatio, heightRatio] = NAMED_REGIONS[layer.region] ?? [0, 0, 1, 1]
  const [x, y] = transformPoint([layer.x ?? xRatio * area.width, layer.y ?? yRatio * area.height], area)
  const spread = layer.spread ?? 1
  const width = (layer.width ?? widthRatio * area.width) * spread
  const height = (layer.height ?? layer.width ?? heightRatio * area.height) * spread
  return {
    x,
    y,
    width,
    height,
    rotation: area.rotation + (layer.rotation ?? 0),
    isRectangle: layer.shape ? layer.shape === 'rectangle' : Boolean(area.isRectangle && !layer.region && !layer.width),
    isWalled: Boolean(area.isWalled) && width === area.width && height === area.height,
  }
}
