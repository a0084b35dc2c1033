import { reaction } from 'mobx'
import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import { useComputed } from '../../hooks/useComputed'

/** Inside an observer: returns `selectValue(draft)`, and re-renders only when that changes. Null without a draft. */
export function useDraftValue(selectValue) {
  const { editor } = useAppStores()
  return useComputed(() => editor.draft && selectValue(editor.draft))
}

/** Inside an observer: returns the message for the key `errorKey` of `editor.errors`, if it has one. */
export function useErrorText(errorKey) {
  const { t } = useTranslation()
  const { editor } = useAppStores()
  const errorCode = useComputed(() => editor.errors[errorKey])
  return errorCode && t(`editor.errors.${errorCode}`)
}

/** Returns the ref of the text input that `editor.requestFocus(targetId)` focuses. */
export function useFocusTarget(targetId) {
  const { editor } = useAppStores()
  const inputRef = useRef(null)

  useEffect(() => {
    function handleRequest(isRequested) {
      if (!isRequested) return
      inputRef.current?.focus()
      editor.requestFocus(null)
    }
    return reaction(() => editor.focusTargetId === targetId, handleRequest, { fireImmediately: true })
  }, [editor, targetId])

  return inputRef
}
