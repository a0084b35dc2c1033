import * as Notifications from 'expo-notifications'
import { createNotifications } from '../../app/services/notifications'
import { createNativeEmitter } from './support/createNativeEmitter'

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}))

function buildResponse(actionIdentifier, date = 1000) {
  return { actionIdentifier, notification: { date, request: { identifier: 't1' } } }
}

function subscribeToResponses(launchResponse = null) {
  const emitter = createNativeEmitter()
  Notifications.addNotificationResponseReceivedListener.mockImplementation(callback =>
    emitter.addListener('response', callback),
  )
  Notifications.getLastNotificationResponse.mockReturnValue(launchResponse)
  const listener = jest.fn()
  const unsubscribe = createNotifications().subscribeToResponses(listener)
  return { listener, unsubscribe, emitResponse: response => emitter.emit('response', response) }
}

beforeEach(() => jest.clearAllMocks())

test.each([
  ['expo.modules.notifications.actions.DEFAULT', 'open'],
  ['addMinute', 'addMinute'],
])('the action identifier %s is delivered as %s and cleared', (actionIdentifier, action) => {
  const { listener, emitResponse } = subscribeToResponses()

  emitResponse(buildResponse(actionIdentifier))

  expect(listener.mock.calls).toEqual([[{ notificationId: 't1', action }]])
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1)
})

test('the launch response is delivered and cleared', () => {
  const { listener } = subscribeToResponses(buildResponse('addMinute'))

  expect(listener.mock.calls).toEqual([[{ notificationId: 't1', action: 'addMinute' }]])
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1)
})

test('a launch response that also arrives as an event is delivered once', () => {
  const { listener, emitResponse } = subscribeToResponses(buildResponse('addMinute'))

  emitResponse(buildResponse('addMinute'))

  expect(listener).toHaveBeenCalledTimes(1)
})

test('the same action on a later notification of the same timer is delivered', () => {
  const { listener, emitResponse } = subscribeToResponses(buildResponse('addMinute'))

  emitResponse(buildResponse('addMinute', 61_000))

  expect(listener).toHaveBeenCalledTimes(2)
})

test('no response is delivered after unsubscribing', () => {
  const { listener, unsubscribe, emitResponse } = subscribeToResponses()

  unsubscribe()
  emitResponse(buildResponse('addMinute'))

  expect(listener).not.toHaveBeenCalled()
})
