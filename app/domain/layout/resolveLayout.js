const MAX_CLOSED_ANGLE = 15
const MIN_TABLET_SIDE = 600
const MIN_PANE_SIZE = 240
const MIN_LANDSCAPE_WIDTH = 560
const IOS_FOLD_BAND_SIZE = 40

function isClosed(hinge, isTabletSized) {
  if (hinge?.status === 'closed') return true
  // Android reports "unknown" on the cover display, but also in a split-screen window that does not cross the fold.
  return hinge?.status === 'unknown' && hinge.angle <= MAX_CLOSED_ANGLE && !isTabletSized
}

function getReportedCrease({ orientation, bounds }) {
  return orientation === 'vertical'
    ? { direction: 'row', offset: bounds.x, size: bounds.width }
    : { direction: 'column', offset: bounds.y, size: bounds.height }
}

// iOS reports no fold geometry. Its fold halves the longer side of the inner display.
function getCenteredCrease({ width, height }) {
  const offset = (Math.max(width, height) - IOS_FOLD_BAND_SIZE) / 2
  return { direction: width > height ? 'row' : 'column', offset, size: IOS_FOLD_BAND_SIZE }
}

function findCrease({ hinge, fold, windowSize }, isTabletSized) {
  if (fold) return getReportedCrease(fold)
  const isOpen = hinge?.status === 'partiallyOpen' || hinge?.status === 'fullyOpen'
  return isOpen && isTabletSized ? getCenteredCrease(windowSize) : null
}

function meetsMinPaneSize({ direction, offset, size }, { width, height }) {
  const windowLength = direction === 'row' ? width : height
  return Math.min(offset, windowLength - offset - size) >= MIN_PANE_SIZE
}

/**
 * Maps the device posture to `{ mode, direction, crease }`. `direction` is the flex direction of Cook Mode's two
 * panes. `crease` is the `{ offset, size }` of the fold along that direction, or null if the panes ignore the fold.
 */
export function resolveLayout(posture) {
  const { width, height } = posture.windowSize
  const isTabletSized = Math.min(width, height) >= MIN_TABLET_SIDE
  if (isClosed(posture.hinge, isTabletSized)) return { mode: 'cover', direction: 'column', crease: null }

  const foldGeometry = findCrease(posture, isTabletSized)
  if (foldGeometry && meetsMinPaneSize(foldGeometry, posture.windowSize)) {
    const { direction, ...crease } = foldGeometry
    if (posture.hinge?.status === 'partiallyOpen') {
      return { mode: direction === 'row' ? 'book' : 'tabletop', direction, crease }
    }
    if (isTabletSized) return { mode: 'flat', direction, crease }
  }

  if (isTabletSized) return { mode: 'split', direction: 'column', crease: null }
  if (width > height && width >= MIN_LANDSCAPE_WIDTH) return { mode: 'landscape', direction: 'row', crease: null }
  return { mode: 'compact', direction: 'column', crease: null }
}
