import { createTimeScale } from '../../../app/domain/timeline/createTimeScale'
import { toMs } from '../../support/timedRecipes'

test('createTimeScale shortens a long interval and marks it', () => {
  const times = [0, 60, 660, 780].map(toMs)
  const scale = createTimeScale(times)

  expect([times.map(scale.getPosition), scale.breakPositions]).toEqual([[0, 0.25, 0.5, 1], [0.375]])
})
