import { screen } from '@testing-library/react-native'

import { getLabels } from '../support/userActions'

export function getResultTitles() {
  return getLabels(screen.queryAllByTestId('recipe-row'))
}
