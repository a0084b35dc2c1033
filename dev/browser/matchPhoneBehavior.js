import { BackHandler } from 'react-native'

/** Removes three differences between react-native-web and a phone. */
export function matchPhoneBehavior() {
  // It logs an error for each subscription, where iOS ignores them.
  BackHandler.addEventListener = () => ({ remove() {} })
  const textContent = 'input:focus, textarea:focus { outline: none } textarea { field-sizing: content }'
  document.head.append(Object.assign(document.createElement('style'), { textContent }))
}
