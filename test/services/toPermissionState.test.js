import { toPermissionState } from '../../app/services/toPermissionState'

test.each([
  ['granted', true, 'granted'],
  ['granted', false, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('status %s with canAskAgain %s is %s', (status, canAskAgain, expectedState) => {
  expect(toPermissionState({ status, canAskAgain })).toBe(expectedState)
})
