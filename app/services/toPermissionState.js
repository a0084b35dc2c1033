// Android reports the status 'denied' after a first refusal, although it would still show the prompt.
export function toPermissionState({ status, canAskAgain }) {
  if (status === 'granted') return 'granted'
  return canAskAgain ? 'undetermined' : 'denied'
}
