// Renders the app's icons from one drawing: node scripts/generateIcons.mjs
import { chromium } from '@playwright/test'

import { chromiumLaunchOptions } from './support/chromiumLaunchOptions.mjs'

const TERRACOTTA = '#a84a2b'
const LINEN = '#efede3'

// A pot whose lid is an open book, with steam, on a 100 × 100 canvas.
const LOGO_SHAPES = `
  <path d="M22 58h56v17a13 13 0 0 1-13 13H35a13 13 0 0 1-13-13z" stroke="none"/>
  <path d="M48.5 54C41 48 30 47 19 50l3-9c10-3 20-1 26.5 5zM51.5 54C59 48 70 47 81 50l-3-9c-10-3-20-1-26.5 5z" stroke="none"/>
  <g fill="none" stroke-linecap="round">
    <path d="M13 65h10M77 65h10" stroke-width="6"/>
    <path d="M36 32c-6-6 5-8 0-14M50 36c-8-10 8-14 0-24M64 32c-6-6 5-8 0-14" stroke-width="3.6"/>
  </g>`

const ICONS = [
  { name: 'icon', size: 1024, logoScale: 0.76, color: LINEN, background: TERRACOTTA },
  // Android's launchers can crop everything outside the central 61%.
  { name: 'adaptive-icon', size: 1024, logoScale: 0.56, color: LINEN },
  { name: 'notification-icon', size: 96, logoScale: 1.1, color: '#ffffff' },
  { name: 'splash-icon', size: 768, logoScale: 0.9, color: TERRACOTTA },
]

function createIconPage({ size, logoScale, color, background = 'transparent' }) {
  const viewSize = 100 / logoScale
  const origin = (100 - viewSize) / 2
  return `<body style="margin: 0; background: ${background}">
    <svg display="block" width="${size}" viewBox="${origin} ${origin} ${viewSize} ${viewSize}" fill="${color}" stroke="${color}">
      ${LOGO_SHAPES}
    </svg>
  </body>`
}

const browser = await chromium.launch(chromiumLaunchOptions)
for (const icon of ICONS) {
  const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } })
  await page.setContent(createIconPage(icon))
  await page.screenshot({ path: `assets/images/${icon.name}.png`, omitBackground: !icon.background })
}
await browser.close()
