import { LINE_TEXTURES } from './lines.mjs'
import { PARTICLE_TEXTURES } from './particles.mjs'
import { SURFACE_TEXTURES } from './surfaces.mjs'

/**
 * Parts that a function draws to fit a region. `draw(context)` returns markup around the region's center; `context`
 * has the entry's defaults, the layer's options, its hex colors, `region`, `random` and `definitions`.
 * Later pieces can be submerged in a texture with `isLiquid`. `formatClipPath` cuts all earlier layers.
 */
export const TEXTURES = { ...SURFACE_TEXTURES, ...PARTICLE_TEXTURES, ...LINE_TEXTURES }
