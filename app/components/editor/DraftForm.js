import { observer } from 'mobx-react-lite'

import { useAppStores } from '../../context/AppContext'
import { getRowLimits } from '../../domain/layout/getRowLimits'
import { useComputed } from '../../hooks/useComputed'
import { useMountLength } from '../../hooks/useMountLength'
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

function findMountedSections({ ingredientRows, stepRows }, mountLength) {
  const sections = [
    { headerHeight: SUMMARY_HEIGHT + EMPTY_LIST_HEIGHT, rowHeight: MIN_TARGET_SIZE, rowCount: ingredientRows.length },
    { headerHeight: EMPTY_LIST_HEIGHT, rowHeight: MIN_TARGET_SIZE, rowCount: stepRows.length },
  ]
  const { rowLimits, hasEnd } = getRowLimits(sections, mountLength)
  return { hasSteps: rowLimits.length > 1, hasDetails: hasEnd }
}

/** The sections below the window mount as it scrolls, or when one of their fields is asked to take the focus. */
function DraftForm() {
  const { editor } = useAppStores()
  const isFocusPending = useComputed(() => editor.focusTargetId !== null)
  const [mountLength, updateMountLength] = useMountLength({ isUnlimited: isFocusPending })
  const sections = useDraftValue(draft => findMountedSections(draft, mountLength))

  return (
    <FormScrollView testID='draft-form' onScroll={updateMountLength}>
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
