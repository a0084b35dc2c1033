import { getDragLayout } from '../../../app/domain/layout/getDragLayout'

const HEIGHTS = [56, 56, 80, 56]

test.each([
  [39, { targetIndex: 1, offsets: [0, 39, 0, 0] }],
  [41, { targetIndex: 2, offsets: [0, 41, -56, 0] }],
  [500, { targetIndex: 3, offsets: [0, 136, -56, -56] }],
  [-30, { targetIndex: 0, offsets: [56, -30, 0, 0] }],
])('dragging the second row by %d gives %j', (distance, expected) => {
  expect(getDragLayout(HEIGHTS, 1, distance)).toEqual(expected)
})
