import { runInNewContext } from 'node:vm'
import * as components from '@expo/ui/swift-ui'
import * as modifiers from '@expo/ui/swift-ui/modifiers'
import { Children, isValidElement } from 'react'
import { jsx, jsxs } from 'react/jsx-runtime'
import { renderTimerActivity } from '../../app/services/renderTimerActivity'
import { buildSixTimers, PAUSED_TIMER, RUNNING_TIMER } from './support/liveActivityFixtures'

const { Image, ProgressView, Text } = components

// The widget extension evaluates the compiled string with only these globals.
function renderLayout(timers, { isStale = false } = {}) {
  const layout = runInNewContext(`(${renderTimerActivity})`, { ...components, ...modifiers, _jsx: jsx, _jsxs: jsxs })
  return layout({ timers, pausedText: 'Paused', doneText: 'Done', staleAt: timers[0].endsAt }, { isStale })
}

function findProps(element, type) {
  if (element.type === type) return [element.props]
  const children = Children.toArray(element.props.children).filter(isValidElement)
  return children.flatMap(child => findProps(child, type))
}

function findModifier(element, type) {
  return element.props.modifiers.find(modifier => modifier.$type === type)
}

function getTexts(element) {
  return findProps(element, Text).map(props => props.children ?? props.timerInterval.upper.getTime())
}

test('Babel compiles the layout to a string', () => {
  expect(typeof renderTimerActivity).toBe('string')
})

test('a running timer has a system-driven countdown and a filling bar', () => {
  const timerInterval = { lower: new Date(100_000), upper: new Date(700_000) }

  const { banner } = renderLayout([RUNNING_TIMER])

  expect(findProps(banner, Text)).toMatchObject([{ children: 'Risotto · Step 2' }, { timerInterval, countsDown: true }])
  expect(findProps(banner, ProgressView)).toMatchObject([{ timerInterval, countsDown: false }])
})

test('a paused timer has a pause icon, a fixed time and a fixed bar', () => {
  const { banner } = renderLayout([{ ...PAUSED_TIMER, remainingText: '01:15' }])

  expect(findProps(banner, Image)).toMatchObject([{ systemName: 'pause.circle', modifiers: [{ label: 'Paused' }] }])
  expect(getTexts(banner)).toEqual(['Soup · Step 1', '01:15'])
  expect(findProps(banner, ProgressView)).toMatchObject([{ value: 0.75 }])
})

test('a stale activity shows only the nearest timer as done', () => {
  const laterTimer = { ...RUNNING_TIMER, id: 't3', label: 'Bread', endsAt: 900_000 }

  const { banner } = renderLayout([RUNNING_TIMER, laterTimer], { isStale: true })

  expect(getTexts(banner)).toEqual(['Risotto · Step 2', 'Done', 'Bread', 900_000])
})

test.each([1, 2, 3, 4, 5, 6])('%d timers fit the 160 pt Lock Screen height', timerCount => {
  const { banner } = renderLayout(buildSixTimers().slice(0, timerCount))

  const { children: rows, spacing } = banner.props
  const rowsHeight = rows.reduce((total, row) => total + findModifier(row, 'frame').height, 0)
  const paddingHeight = 2 * findModifier(banner, 'padding').vertical
  expect(rows).toHaveLength(timerCount)
  expect(rowsHeight + spacing * (timerCount - 1) + paddingHeight).toBeLessThanOrEqual(160)
})

test('the compact Dynamic Island shows the nearest timer', () => {
  expect(getTexts(renderLayout(buildSixTimers()).compactTrailing)).toEqual([1_800_000_000_000])
})

test('the expanded Dynamic Island shows four timers', () => {
  expect(findProps(renderLayout(buildSixTimers()).expandedBottom, ProgressView)).toHaveLength(4)
})
