import { memo, useId } from 'react'
import { StyleSheet, View } from 'react-native'
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg'

import { PaletteContext, useLinenPalette } from '../../context/PaletteContext'
import { ironPalette } from '../../style/palettes'

const TILE_SIZE = 12
const TEXTURE_PATHS = {
  linen: 'M0 1.5h12M0 4.5h9M3 7.5h9M0 10.5h12M1.5 0v12M4.5 2v10M7.5 0v12M10.5 0v8',
  iron: 'M1 2h1M6 1h1M9 4h1M3 6h1M7 8h1M1 10h1M10 11h1',
}

const Texture = memo(function Texture({ kind, color }) {
  const patternId = useId()
  return (
    <View style={styles.texture}>
      <Svg aria-hidden width='100%' height='100%'>
        <Defs>
          <Pattern id={patternId} width={TILE_SIZE} height={TILE_SIZE} patternUnits='userSpaceOnUse'>
            <Path d={TEXTURE_PATHS[kind]} stroke={color} strokeOpacity={0.035} />
          </Pattern>
        </Defs>
        <Rect width='100%' height='100%' fill={`url(#${patternId})`} />
      </Svg>
    </View>
  )
})

/** A textured surface of `kind` 'linen' or 'iron' that sets the palette of its children. */
export default function Material({ kind, style, children, ...viewProps }) {
  const linenPalette = useLinenPalette()
  const isIron = kind === 'iron'
  const palette = isIron ? ironPalette : linenPalette
  return (
    <View style={[styles.material, { backgroundColor: palette.surface }, isIron && styles.iron, style]} {...viewProps}>
      <Texture kind={kind} color={palette.text} />
      <PaletteContext value={palette}>{children}</PaletteContext>
    </View>
  )
}

const styles = StyleSheet.create({
  material: { overflow: 'hidden' },
  iron: { backgroundImage: `linear-gradient(${ironPalette.surface}, ${ironPalette.page})` },
  texture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
})
