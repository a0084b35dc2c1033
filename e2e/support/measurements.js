// These functions run in the page, so each is self-contained.

/** Lists the controls under `root` that are smaller than `minSize`, or outside the window and not in a scroll view. */
export function findBadTargets(root, minSize) {
  const isScrollable = element =>
    element !== null && (/auto|scroll/.test(getComputedStyle(element).overflow) || isScrollable(element.parentElement))

  return [...root.querySelectorAll('[role=button], [role=checkbox], [role=switch], [role=tab]')].flatMap(control => {
    const { left, top, right, bottom, width, height } = control.getBoundingClientRect()
    const isInsideWindow = left >= 0 && top >= 0 && right <= innerWidth && bottom <= innerHeight
    const isValid = Math.round(Math.min(width, height)) >= minSize && (isInsideWindow || isScrollable(control))
    return isValid ? [] : [`${control.ariaLabel ?? control.textContent}: ${width}×${height} at ${left},${top}`]
  })
}

/** Lists the pairs among the regions with `testIds`, and the `fold` bounds if any, that intersect. */
export function findOverlaps({ testIds, fold }) {
  const regions = testIds.map(name => ({
    name,
    box: document.querySelector(`[data-testid=${name}]`).getBoundingClientRect(),
  }))
  if (fold) regions.push({ name: 'crease', box: DOMRect.fromRect(fold.bounds) })

  const doBoxesIntersect = (first, second) =>
    first.left < second.right - 1 &&
    second.left < first.right - 1 &&
    first.top < second.bottom - 1 &&
    second.top < first.bottom - 1
  return regions.flatMap((region, index) =>
    regions
      .slice(index + 1)
      .filter(other => doBoxesIntersect(region.box, other.box))
      .map(other => `${region.name} and ${other.name}`),
  )
}

/** Lists the visible texts that extend past a clipping ancestor. */
export function findClippedTexts() {
  function isClipped(box, element) {
    if (element === null) return false
    const { overflowX, overflowY } = getComputedStyle(element)
    const bounds = element.getBoundingClientRect()
    if (overflowX === 'hidden' && (box.left < bounds.left - 1 || box.right > bounds.right + 1)) return true
    if (overflowY === 'hidden' && (box.top < bounds.top - 1 || box.bottom > bounds.bottom + 1)) return true
    return !/auto|scroll/.test(overflowX + overflowY) && isClipped(box, element.parentElement)
  }

  // Horizontally the glyphs count, not the element's padding or the part that an ellipsis replaces.
  function measureText(text) {
    const range = new Range()
    range.selectNodeContents(text)
    const [glyphBox, { top, bottom, left, right }] = [range, text].map(target => target.getBoundingClientRect())
    return { top, bottom, left: Math.max(left, glyphBox.left), right: Math.min(right, glyphBox.right) }
  }

  return [...document.querySelectorAll('[dir=auto]')]
    .filter(text => text.checkVisibility() && !text.closest('[aria-hidden=true]'))
    .filter(text => text.textContent !== '' && isClipped(measureText(text), text.parentElement))
    .map(text => text.textContent)
}

/** The browser has no system text size, so this applies one the way a phone does, honoring maxFontSizeMultiplier. */
export function emulateFontScale() {
  const fontScale = globalThis.emulatedFontScale
  const findMaxScale = fiber =>
    fiber &&
    (fiber.memoizedProps?.allowFontScaling === false
      ? 1
      : (fiber.memoizedProps?.maxFontSizeMultiplier ?? findMaxScale(fiber.return)))

  for (const text of document.querySelectorAll('[dir=auto]:not(input, textarea)')) {
    const fiber = text[Object.keys(text).find(key => key.startsWith('__reactFiber'))]
    text.style.zoom = Math.min(fontScale, findMaxScale(fiber) ?? fontScale)
  }
}
