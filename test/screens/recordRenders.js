import { screen } from '@testing-library/react-native'
import { spy } from 'mobx'

/**
 * Runs `performAction`. Resolves to the render count of each observer component that MobX invalidated, and to the host
 * elements that received new props for any reason, on hidden screens too.
 */
export async function recordRenders(performAction) {
  const getElements = () => screen.container.queryAll(() => true)
  const previousProps = new Set(getElements().map(element => element.props))
  const countsByObserver = {}
  const stopSpying = spy(({ type, name }) => {
    const observerName = type === 'reaction' && name.match(/^observer(.+)/)?.[1]
    if (observerName) countsByObserver[observerName] = (countsByObserver[observerName] ?? 0) + 1
  })

  await performAction()
  stopSpying()

  return { countsByObserver, updatedElements: getElements().filter(element => !previousProps.has(element.props)) }
}
