import { screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'

import { getLabels } from '../support/userActions'

const getRowOffset = element => StyleSheet.flatten(element.props.style)?.top ?? getRowOffset(element.parent)

/** Returns the titles in their order on the screen. FlashList recycles its cells, so the tree has another order. */
export function getResultTitles() {
  const rows = screen.queryAllByTestId('recipe-row')
  return getLabels(rows.sort((first, second) => getRowOffset(first) - getRowOffset(second)))
}
