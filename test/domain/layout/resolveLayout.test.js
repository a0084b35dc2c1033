import * as fc from 'fast-check'

import { resolveLayout } from '../../../app/domain/layout/resolveLayout'
import { DEVICE_CASES } from '../../support/devices'

const HALF_OPEN_HINGE = { angle: 100, status: 'partiallyOpen' }
const OPEN_CASES = DEVICE_CASES.filter(({ hinge, expectedMode }) => hinge && expectedMode !== 'cover')

test.each(DEVICE_CASES)('$name resolves to $expectedMode', ({ expectedMode, ...posture }) => {
  expect(resolveLayout(posture).mode).toBe(expectedMode)
})

test.each(OPEN_CASES)('$name in split screen has a phone layout without a crease', ({ windowSize, hinge, fold }) => {
  const { width, height } = windowSize
  const isFoldVertical = fold ? fold.orientation === 'vertical' : width > height
  const halfSize = isFoldVertical ? { width: width / 2, height } : { width, height: height / 2 }
  // Android, which is the platform with fold geometry, reports "unknown" for a window that does not cross the fold.
  const status = fold ? 'unknown' : hinge.status

  const layout = resolveLayout({ windowSize: halfSize, hinge: { ...hinge, status }, fold: null })

  expect(layout).toMatchObject({ mode: expect.stringMatching(/^(compact|landscape)$/), crease: null })
})

test('a device without a hinge never gets the Cover Screen', () => {
  const length = fc.integer({ min: 0, max: 1400 })
  const property = fc.property(fc.record({ width: length, height: length }), windowSize => {
    expect(resolveLayout({ windowSize, hinge: null, fold: null }).mode).not.toBe('cover')
  })

  fc.assert(property, { seed: 5, numRuns: 500 })
})

test('a stale closed angle on the inner display does not give the Cover Screen', () => {
  const posture = { windowSize: { width: 707, height: 823 }, hinge: { angle: 0, status: 'unknown' }, fold: null }

  expect(resolveLayout(posture).mode).toBe('split')
})

test.each([
  [430, { mode: 'tabletop', direction: 'column', crease: { offset: 430, size: 20 } }],
  [100, { mode: 'compact', direction: 'column', crease: null }],
])('a horizontal fold at y = %i gives %j', (y, expected) => {
  const fold = { orientation: 'horizontal', bounds: { x: 0, y, width: 360, height: 20 } }

  expect(resolveLayout({ windowSize: { width: 360, height: 880 }, hinge: HALF_OPEN_HINGE, fold })).toEqual(expected)
})

test('without fold geometry, a 40 pt crease halves the longer side', () => {
  const layout = resolveLayout({ windowSize: { width: 951, height: 669 }, hinge: HALF_OPEN_HINGE, fold: null })

  expect(layout).toEqual({ mode: 'book', direction: 'row', crease: { offset: 455.5, size: 40 } })
})
