import { getRowLimits } from '../../../app/domain/layout/getRowLimits'

// The first section ends at 600, and the second at 760.
const SECTIONS = [
  { headerHeight: 100, rowHeight: 50, rowCount: 10 },
  { headerHeight: 40, rowHeight: 40, rowCount: 3 },
]

test.each([
  [60, [0], false],
  [210, [3], false],
  [600, [10], false],
  [620, [10, 0], false],
  [760, [10, 3], false],
  [761, [10, 3], true],
  [Infinity, [10, 3], true],
])('a length of %d mounts %j rows, and the end: %s', (mountLength, rowLimits, hasEnd) => {
  expect(getRowLimits(SECTIONS, mountLength)).toEqual({ rowLimits, hasEnd })
})
