export const POSTURE_PRESETS = {
  compact: { windowSize: { width: 390, height: 844 }, hinge: null },
  tabletop: {
    windowSize: { width: 360, height: 880 },
    hinge: { angle: 100, status: 'partiallyOpen' },
    orientation: 'horizontal',
  },
  book: {
    windowSize: { width: 841, height: 701 },
    hinge: { angle: 130, status: 'partiallyOpen' },
    orientation: 'vertical',
  },
  flat: {
    windowSize: { width: 707, height: 823 },
    hinge: { angle: 180, status: 'fullyOpen' },
    orientation: 'vertical',
  },
  folded: { windowSize: { width: 360, height: 374 }, hinge: { angle: 0, status: 'closed' } },
}

/** Returns a fold through the middle of the window. */
export function buildFold(orientation, { width, height }) {
  const bounds =
    orientation === 'vertical' ? { x: width / 2, y: 0, width: 0, height } : { x: 0, y: height / 2, width, height: 0 }
  return { orientation, bounds }
}

export function buildPosture(presetName, windowSize = POSTURE_PRESETS[presetName].windowSize) {
  const { hinge, orientation } = POSTURE_PRESETS[presetName]
  return { hinge, fold: orientation ? buildFold(orientation, windowSize) : null }
}
