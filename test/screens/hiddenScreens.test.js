import { screen } from '@testing-library/react-native'
import { getAnimatedStyle } from 'react-native-reanimated'

import { advanceTime, renderApp } from '../support/renderApp'
import { pressButton, selectTab, startPresetTimers } from '../support/userActions'
import { recordRenders } from './recordRenders'

const HIDDEN = { includeHiddenElements: true }

describe('with six timers on the hidden Timers tab', () => {
  const getFillStyles = () => screen.getAllByTestId(/^heat-fill/, HIDDEN).map(fill => getAnimatedStyle(fill).transform)

  beforeEach(async () => {
    await renderApp()
    await startPresetTimers(...new Array(6).fill('5 min'))
    await selectTab('Library')
    await advanceTime(1000)
  })

  test('a tick re-renders only the digits of the timer strip', async () => {
    const { countsByObserver } = await recordRenders(() => advanceTime(1000))

    expect(countsByObserver).toEqual({ CountdownText: 1 })
  })

  test('no heat bar moves', async () => {
    const initialStyles = getFillStyles()

    await advanceTime(2000)

    expect(getFillStyles()).toEqual(initialStyles)
  })

  test('the digits are current when the tab is shown again', async () => {
    await advanceTime(2000)

    await selectTab('Timers')

    expect(screen.getAllByText('04:57')).toHaveLength(6)
  })

  test('the heat bars are current when the tab is shown again', async () => {
    await advanceTime(2000)

    await selectTab('Timers')
    await advanceTime(100)

    expect(getFillStyles()).toEqual(new Array(6).fill([{ translateX: '-99%' }]))
  })
})

test('opening a recipe re-renders no row of the results behind it', async () => {
  const getRowProps = () => screen.getAllByTestId('recipe-row', HIDDEN).map(row => row.props)
  await renderApp()
  await pressButton('Search recipes')
  const initialProps = getRowProps()

  await pressButton(initialProps[0].accessibilityLabel)

  expect(getRowProps().filter(props => !initialProps.includes(props))).toHaveLength(0)
})
