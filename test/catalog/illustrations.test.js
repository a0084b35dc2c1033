import { composeIllustration } from '../../scripts/illustrations/composeIllustration.mjs'
import { createPieces } from '../../scripts/illustrations/createPieces.mjs'
import { illustrationSchema } from '../../scripts/illustrations/illustrationSchema.mjs'
import { findPart, getLibrary, getPaletteColor } from '../../scripts/illustrations/library.mjs'
import { parsePart } from '../../scripts/illustrations/parsePart.mjs'
import { createRandom } from '../../scripts/illustrations/random.mjs'
import { resolveRegion } from '../../scripts/illustrations/regions.mjs'
import { TEXTURES } from '../../scripts/illustrations/textures/index.mjs'

const AREA = { x: 0, y: 0, width: 80, height: 80, rotation: 0 }
const { parts, vessels } = getLibrary()
const partNames = [...parts.keys(), ...vessels.keys(), ...Object.keys(TEXTURES)]

const composeLayers = (layers, id = 'dish') => composeIllustration({ id, illustration: { vessel: 'none', layers } })
const getDistance = (piece, otherPiece) => Math.hypot(piece.x - otherPiece.x, piece.y - otherPiece.y)

/** Returns the position of each piece or texture, without the vessel's. */
const readPositions = svgText =>
  [...svgText.matchAll(/<g transform="translate\((.*?)\)/g)].map(match => match[1]).slice(1)

function createLayerPieces(layer, earlierPieces = []) {
  return createPieces(layer, findPart(layer.part), { region: AREA, random: createRandom('dish'), earlierPieces })
}

describe('library', () => {
  test('every part, vessel and texture draws with its defaults', () => {
    expect(partNames.filter(part => /NaN|undefined|Infinity|var\(/.test(composeLayers([{ part }])))).toEqual([])
  })

  test('every texture draws in a region of the minimum width', () => {
    const isInvalid = part => /NaN|undefined|Infinity/.test(composeLayers([{ part, width: 0.3 }]))
    expect(Object.keys(TEXTURES).filter(isInvalid)).toEqual([])
  })

  test('parts, vessels and textures have distinct names', () => {
    expect(partNames.filter((name, index) => partNames.indexOf(name) !== index)).toEqual([])
  })

  test.each([
    ['<svg viewBox="0 0 100 100" data-size="10"></svg>', 'is not centered'],
    ['<svg viewBox="-50 -50 100 100"></svg>', 'data-size is missing'],
    ['<svg viewBox="-50 -50 100 100" data-size="10"><g></g></svg>', 'unsupported element <g>'],
  ])('the part file %s is rejected', (svgText, expectedMessage) => {
    expect(() => parsePart(svgText)).toThrow(expectedMessage)
  })
})

describe('composition', () => {
  test('the same recipe gives the same SVG text', () => {
    const layers = [{ part: 'rice' }, { part: 'pea' }]
    expect(composeLayers(layers)).toBe(composeLayers(layers))
  })

  test('the recipe id seeds the positions', () => {
    const layers = [{ part: 'pea' }]
    expect(readPositions(composeLayers(layers, 'first'))).not.toEqual(readPositions(composeLayers(layers, 'second')))
  })

  test('a topping is centered on each piece of the layer that it names', () => {
    const positions = readPositions(
      composeLayers([
        { part: 'bun', count: 3 },
        { part: 'cherry', on: 'bun', count: 1 },
      ]),
    )
    expect(positions).toHaveLength(6)
    expect(positions.slice(3)).toEqual(positions.slice(0, 3))
  })

  test('x and y are frame coordinates when the vessel is moved and rotated', () => {
    const illustration = { vessel: 'plate', x: -8, rotation: 40, layers: [{ part: 'lemon', x: 20, y: 30 }] }
    expect(readPositions(composeIllustration({ id: 'dish', illustration }))).toEqual(['20 30'])
  })

  test('a region smaller than a walled area is not walled', () => {
    expect(resolveRegion({ spread: 0.5 }, { ...AREA, isWalled: true })).toMatchObject({ width: 40, isWalled: false })
  })
})

describe('pieces', () => {
  test.each(['scatter', 'pile', 'pack', 'ring', 'radial', 'row', 'column', 'grid'])(
    'arrangement %s keeps the centers of all pieces in the region',
    arrangement => {
      const pieces = createLayerPieces({ part: 'meatball', count: 12, arrangement })
      expect(pieces.filter(piece => getDistance(piece, AREA) < AREA.width / 2)).toHaveLength(12)
    },
  )

  test('arrangement fill uses more pieces of a smaller size', () => {
    const countPieces = size => createLayerPieces({ part: 'gnocchi', size }).length
    expect(countPieces(12)).toBeGreaterThan(countPieces(24) * 3)
  })

  test('scattered pieces avoid the positions of earlier pieces', () => {
    const layer = { part: 'meatball', count: 5, arrangement: 'scatter' }
    const earlierPieces = createLayerPieces(layer)
    const distances = createLayerPieces(layer, earlierPieces).flatMap(piece =>
      earlierPieces.map(other => getDistance(piece, other)),
    )
    expect(Math.min(...distances)).toBeGreaterThan(8)
  })

  test('a list of colors alternates between pieces', () => {
    const pieces = createLayerPieces({ part: 'cookie', count: 3, color2: ['pea', 'corn'] })
    expect(pieces.map(({ colors }) => colors.color2)).toEqual(['pea', 'corn', 'pea'].map(getPaletteColor))
  })
})

describe('schema', () => {
  test.each([
    [{ vessel: 'bucket' }, 'unknown vessel "bucket"'],
    [{ layers: [{ part: 'constructor' }] }, 'unknown part "constructor"'],
    [{ layers: [{ part: 'pea', color: ['pea', 'neon'] }] }, 'unknown color "neon"'],
    [{ layers: [{ part: 'pea', color2: 'corn' }] }, 'part "pea" has no color2'],
    [{ layers: [{ part: 'pea', on: 'bun' }, { part: 'bun' }] }, 'on: no earlier layer has part "bun"'],
    [{ layers: [{ part: 'rice', arrangement: 'ring' }] }, 'arrangement does not apply to the texture "rice"'],
    [{ layers: [{ part: 'pea', submerged: true }] }, 'submerged requires an earlier liquid layer'],
  ])('rejects %j', (fields, expectedMessage) => {
    const { error } = illustrationSchema.safeParse({ vessel: 'plate', layers: [{ part: 'pea' }], ...fields })
    expect(error.issues.map(({ message }) => message)).toEqual([expectedMessage])
  })
})
