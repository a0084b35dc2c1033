import { observer } from 'mobx-react-lite'

import { useAppStores } from '../../context/AppContext'
import { useComputed } from '../../hooks/useComputed'
import { useMountHeight } from '../../hooks/useMountHeight'
import { MIN_TARGET_SIZE } from '../../style/tokens'
import FormScrollView from '../layout/FormScrollView'
import UnmountedRows from '../layout/UnmountedRows'
import { DetailFields, SummaryFields } from './DraftFields'
import { useDraftValue } from './editorHooks'
import EditorList from './EditorList'
import RemovedLines from './RemovedLines'

// Lower bounds for the header with the summary fields, and for a list's heading with its entry field.
const SUMMARY_HEIGHT = 280
const EMPTY_LIST_HEIGHT = 140

const getListHeight = rows => EMPTY_LIST_HEIGHT + rows.length * MIN_TARGET_SIZE

function findMountedSections({ ingredientRows, stepRows }, mountHeight) {
  const stepsOffset = SUMMARY_HEIGHT + getListHeight(ingredientRows)
  return { hasSteps: stepsOffset < mountHeight, hasDetails: stepsOffset + getListHeight(stepRows) < mountHeight }
}

/** The sections below the window mount as it scrolls, or when one of their fields is asked to take the focus. */
function DraftForm() {
  const { editor } = useAppStores()
  const isFocusPending = useComputed(() => editor.focusTargetId !== null)
  const [mountHeight, updateMountHeight] = useMountHeight({ isUnlimited: isFocusPending })
  const sections = useDraftValue(draft => findMountedSections(draft, mountHeight))

  return (
    <FormScrollView testID='draft-form' onScroll={updateMountHeight}>
      {sections && (
        <>
          <SummaryFields />
          <EditorList listName='ingredientRows' />
          {sections.hasSteps && <EditorList listName='stepRows' />}
          {sections.hasDetails && <DetailFields />}
          {sections.hasDetails ? <RemovedLines /> : <UnmountedRows />}
        </>
      )}
    </FormScrollView>
  )
}

export default observer(DraftForm)
