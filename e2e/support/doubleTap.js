const TAP_INTERVAL_SEC = 0.2
const RENDER_DELAY_MS = 700

/**
 * Taps the center of `locator` twice. The events are stamped 200 ms apart, but the second is sent only when even a slow
 * machine has drawn the result of the first, so that it hits whatever is then under the finger.
 */
export async function doubleTap(locator) {
  const page = locator.page()
  await locator.hover()
  const { x, y, width, height } = await locator.boundingBox()
  const session = await page.context().newCDPSession(page)
  const startSec = Date.now() / 1000

  for (const timestamp of [startSec, startSec + TAP_INTERVAL_SEC]) {
    const tap = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1, timestamp }
    for (const type of ['mousePressed', 'mouseReleased'])
      await session.send('Input.dispatchMouseEvent', { ...tap, type })
    await page.waitForTimeout(RENDER_DELAY_MS)
  }
}
