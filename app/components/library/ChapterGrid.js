import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { CHAPTERS } from '../../domain/recipe/enums'
import { RADIUS } from '../../style/tokens'
import AppText from '../core/AppText'
import Emblem from '../core/Emblem'
import Touchable from '../core/Touchable'
import Grid from '../layout/Grid'

const MIN_TILE_WIDTH = 105
const MIN_HORIZONTAL_TILE_WIDTH = 220

function ChapterGrid({ onOpenChapter }) {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const scaledWidth = useAppStores().layout.windowSize.width / fontScale
  const columnCount = Math.max(1, Math.min(3, Math.floor(scaledWidth / MIN_TILE_WIDTH)))
  const isHorizontal = columnCount === 1 || scaledWidth / columnCount >= MIN_HORIZONTAL_TILE_WIDTH

  return (
    <Grid columnCount={columnCount}>
      {CHAPTERS.map(chapter => (
        <Touchable
          key={chapter}
          aria-label={t(`chapters.${chapter}`)}
          fill='surface'
          onPress={() => onOpenChapter(chapter)}
          style={[styles.tile, isHorizontal && styles.horizontalTile]}
        >
          <Emblem chapter={chapter} size={isHorizontal ? 60 : 52} />
          <AppText variant='subtitle' style={isHorizontal ? styles.horizontalLabel : styles.label}>
            {t(`chapters.${chapter}`)}
          </AppText>
        </Touchable>
      ))}
    </Grid>
  )
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: 6, paddingHorizontal: 3, paddingVertical: 10, borderRadius: RADIUS },
  horizontalTile: { flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 14 },
  label: { maxWidth: '100%', textAlign: 'center', fontSize: 16, lineHeight: 18 },
  horizontalLabel: { flex: 1 },
})

export default observer(ChapterGrid)
