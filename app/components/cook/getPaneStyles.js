// The panes meet in the middle of the crease, and each pads its half of it.
function getCreaseStyles({ offset, size }, isRow) {
  const halfSize = size / 2
  return isRow
    ? [
        { width: offset + halfSize, paddingRight: halfSize },
        { flex: 1, paddingLeft: halfSize },
      ]
    : [
        { height: offset + halfSize, paddingBottom: halfSize },
        { flex: 1, paddingTop: halfSize + 10 },
      ]
}

function getSizeStyles({ mode, direction, crease }, isChecklistExpanded) {
  if (crease) return getCreaseStyles(crease, direction === 'row')
  if (mode === 'split' || mode === 'landscape') return [{ flex: 1.1 }, { flex: 1 }]
  return [{ flex: 1 }, isChecklistExpanded ? { height: '58%' } : { maxHeight: '50%' }]
}

/** Returns the styles of Cook Mode's step pane and control pane for a layout from `resolveLayout`. */
export function getPaneStyles(panes, insets, isChecklistExpanded) {
  const [stepSize, controlSize] = getSizeStyles(panes, isChecklistExpanded)
  const isRow = panes.direction === 'row'
  const stepInsets = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: isRow ? 0 : insets.right,
    paddingBottom: isRow ? insets.bottom : 0,
  }
  const controlInsets = {
    paddingTop: (isRow ? insets.top : 0) + 10,
    paddingLeft: isRow ? 0 : insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  }
  return { stepPane: [stepInsets, stepSize], controlPane: [controlInsets, controlSize] }
}
