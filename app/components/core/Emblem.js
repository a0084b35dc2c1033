import { StyleSheet, View } from 'react-native'
import { Path, Svg } from 'react-native-svg'

import { CHAPTER_EMBLEMS, COLLECTION_EMBLEMS, NO_CHAPTER_EMBLEM } from '../../style/emblems'
import Icon from './Icon'

const SCALLOP_COUNT = 16
const SCALLOP_POINTS = Array.from({ length: SCALLOP_COUNT + 1 }, (_, index) => {
  const angle = (2 * Math.PI * index) / SCALLOP_COUNT
  return `${(50 + 45 * Math.cos(angle)).toFixed(2)} ${(50 + 45 * Math.sin(angle)).toFixed(2)}`
})
const SEAL_PATH = `M${SCALLOP_POINTS.join('A11 11 0 0 1 ')}Z`

/** Draws the seal named `collectionEmblem`, or else the disc of `chapter`. */
export default function Emblem({ chapter, collectionEmblem, size = 50 }) {
  const { icon, color } = COLLECTION_EMBLEMS[collectionEmblem] ?? CHAPTER_EMBLEMS[chapter] ?? NO_CHAPTER_EMBLEM
  const ringSize = 2 * Math.round(size * (collectionEmblem ? 0.39 : 0.44))
  return (
    <View style={[styles.circle, { width: size, height: size }, !collectionEmblem && { backgroundColor: color }]}>
      {collectionEmblem && (
        <Svg aria-hidden width={size} height={size} viewBox='0 0 100 100' style={StyleSheet.absoluteFill}>
          <Path d={SEAL_PATH} fill={color} />
        </Svg>
      )}
      <View style={[styles.circle, styles.ring, { width: ringSize, height: ringSize }]}>
        <Icon name={icon} size={Math.round(size * 0.48)} tone='onAccent' />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
  ring: { borderWidth: 1, borderColor: 'rgba(255, 255, 255, 0.55)' },
})
