// Copies the license of each bundled font from its package, for the About screen.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'

const OPEN_FONT_LICENSE = 'SIL Open Font License 1.1'
const FONTS = [
  ['EB Garamond', OPEN_FONT_LICENSE, '@expo-google-fonts/eb-garamond/LICENSE_FONT'],
  ['Atkinson Hyperlegible Next', OPEN_FONT_LICENSE, '@expo-google-fonts/atkinson-hyperlegible-next/LICENSE_FONT'],
  ['Atkinson Hyperlegible Mono', OPEN_FONT_LICENSE, '@expo-google-fonts/atkinson-hyperlegible-mono/LICENSE_FONT'],
  [
    'Material Design Icons',
    'Apache License 2.0 (Pictogrammers), MIT',
    '@react-native-vector-icons/material-design-icons/LICENSE',
  ],
]
const HARD_LINE_BREAK = /(?<=[^\n-])\r?\n(?=[^\r\n-])/g

const licenses = FONTS.map(([fontName, licenseName, path]) => ({
  fontName,
  licenseName,
  text: readFileSync(`node_modules/${path}`, 'utf8').replaceAll('\r', '').replace(HARD_LINE_BREAK, ' '),
}))
mkdirSync('assets/generated', { recursive: true })
writeFileSync('assets/generated/fontLicenses.json', JSON.stringify(licenses))
