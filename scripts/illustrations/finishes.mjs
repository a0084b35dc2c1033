import { drawPatches, drawSpecks, drawSpots, formatHatching } from './marks.mjs'
import { createRandom } from './random.mjs'
import { drawStroke, formatElement } from './svg.mjs'

const BROWN = '#8a3d0c'
const CHAR = '#2e1206'
const PALE = '#fff3cf'
const WHITE = '#ffffff'

// `count` is per 100 by 100 units.
const defineMarks = (draw, options) => context => draw(context, { ...options, count: options.count * context.coverage })
const defineSpecks = options => defineMarks(drawSpecks, options)
const defineSpots = options => defineMarks(drawSpots, options)
const definePatches = options => defineMarks(drawPatches, options)
const defineLines = (angle, spacing, color, width, opacity) => () =>
  drawStroke(formatHatching(angle, spacing), color, width, opacity)

/** Surface marks that a shape requests with `data-finish`. They are translucent, so that they suit any fill. */
const FINISHES = {
  blistered: [
    definePatches({ count: 26, color: '#bd700c', radius: 8, opacity: 0.6 }),
    defineSpots({ count: 30, color: '#7a3508', radius: 1.5, opacity: 0.36 }),
  ],
  breaded: [
    definePatches({ count: 9, color: '#a8520f', radius: 14, opacity: 0.3 }),
    defineSpecks({ count: 210, color: BROWN, width: 1.7, opacity: 0.36 }),
    defineSpecks({ count: 190, color: PALE, width: 1.6, opacity: 0.48 }),
  ],
  browned: [definePatches({ count: 13, color: '#c27806', radius: 17, opacity: 0.46 })],
  floured: [
    definePatches({ count: 11, color: WHITE, radius: 18, opacity: 0.42 }),
    defineSpecks({ count: 330, color: WHITE, width: 1.1, opacity: 0.75 }),
  ],
  glossy: [],
  grilled: [defineLines(60, 15, CHAR, 6.5, 0.16), defineLines(60, 15, CHAR, 3, 0.55)],
  herbed: [defineSpecks({ count: 85, color: '#3f7a2c', width: 1.7, length: 2, opacity: 0.85 })],
  porous: [
    defineSpecks({ count: 130, color: BROWN, width: 1.3, opacity: 0.22 }),
    defineSpecks({ count: 45, color: BROWN, width: 2.5, opacity: 0.16 }),
    defineSpecks({ count: 70, color: PALE, width: 1.4, opacity: 0.22 }),
  ],
  seared: [
    definePatches({ count: 17, color: '#571c04', radius: 12, opacity: 0.42 }),
    defineSpecks({ count: 70, color: CHAR, width: 1.3, opacity: 0.42 }),
    defineSpecks({ count: 50, color: PALE, width: 1.2, length: 1.8, opacity: 0.28 }),
  ],
  seeded: [
    defineSpecks({ count: 110, color: BROWN, width: 1.7, length: 2, opacity: 0.4 }),
    defineSpecks({ count: 220, color: PALE, width: 1.7, length: 2, opacity: 0.95 }),
  ],
}

/** Covers a part with the marks of the finish `name`. A piece at a small `scale` gets fewer and larger marks. */
export function drawFinish(name, { definitions, scale }) {
  if (!Object.hasOwn(FINISHES, name)) throw new Error(`unknown data-finish "${name}"`)
  const zoom = scale < 0.2 ? 2.2 : scale < 0.42 ? 1.35 : 1
  const createMarks = id => {
    const region = { width: 104 / zoom, height: 104 / zoom, isRectangle: true }
    const context = { definitions, region, random: createRandom(name), coverage: 1 / zoom ** 2 }
    return formatElement('g', { id, transform: `scale(${zoom})` }, FINISHES[name].map(draw => draw(context)).join(''))
  }
  return formatElement('use', { href: definitions.getReference(`${name} ${zoom}`, createMarks) })
}
