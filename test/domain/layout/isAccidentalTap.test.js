import { isAccidentalTap } from '../../../app/domain/layout/isAccidentalTap'

const FIRST_TAP = { x: 100, y: 400, timeMs: 1000, repeatKey: 'next' }

test.each([
  ['on the same point after 250 ms', { timeMs: 1250, repeatKey: null }, true],
  ['after the finger slid 12 points', { x: 112, timeMs: 1180, repeatKey: null }, true],
  ['on another repeatable control', { timeMs: 1180, repeatKey: 'addMinute' }, true],
  ['after 350 ms', { timeMs: 1350, repeatKey: null }, false],
  ['on the next row', { y: 456, timeMs: 1180, repeatKey: null }, false],
  ['on the same repeatable control', { timeMs: 1100 }, false],
])('a second tap %s (%j) is accidental: %s', (_, changes, expected) => {
  expect(isAccidentalTap({ ...FIRST_TAP, ...changes }, FIRST_TAP)).toBe(expected)
})
