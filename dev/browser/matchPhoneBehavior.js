import { BackHandler } from 'react-native'

const STYLE_RULES = [
  'input:focus, textarea:focus { outline: none }',
  'textarea { field-sizing: content }',
  // Scroll anchoring would follow UnmountedRows to the end of the list as rows mount above it.
  '* { overflow-anchor: none }',
]

/** Removes differences between react-native-web and a phone. */
export function matchPhoneBehavior() {
  // It logs an error for each subscription, where iOS ignores them.
  BackHandler.addEventListener = () => ({ remove() {} })
  const textContent = STYLE_RULES.join('\n')
  document.head.append(Object.assign(document.createElement('style'), { textContent }))
}
