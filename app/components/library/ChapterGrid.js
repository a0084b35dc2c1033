import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { CHAPTERS } from '../../domain/recipe/enums'
import { RADIUS } from '../../style/tokens'
import AppText from '../core/AppText'
import Emblem from '../core/Emblem'
import SectionHeading from '../core/SectionHeading'
import Touchable from '../core/Touchable'
import Grid from '../layout/Grid'
import RecipePicture from './RecipePicture'

const MIN_TILE_WIDTH = 105
const MIN_HORIZONTAL_TILE_WIDTH = 220
const MIN_PICTURE_TILE_WIDTH = 275

function ChapterGrid({ onShowResults }) {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const { browse, layout } = useAppStores()
  const scaledWidth = layout.windowSize.width / fontScale
  const columnCount = Math.max(1, Math.min(3, Math.floor(scaledWidth / MIN_TILE_WIDTH)))
  const tileWidth = scaledWidth / columnCount
  const isHorizontal = columnCount === 1 || tileWidth >= MIN_HORIZONTAL_TILE_WIDTH

  function renderTile(chapter) {
    const name = t(`chapters.${chapter}`)
    const cover = tileWidth >= MIN_PICTURE_TILE_WIDTH && browse.chapters.find(({ id }) => id === chapter)?.cover
    return (
      <Touchable
        key={chapter}
        aria-label={name}
        fill='surface'
        onPress={() => onShowResults({ chapter })}
        style={[styles.tile, isHorizontal && styles.horizontalTile]}
      >
        <Emblem chapter={chapter} size={isHorizontal ? 48 : 40} />
        <AppText variant='subtitle' style={isHorizontal ? styles.horizontalLabel : styles.label}>
          {name}
        </AppText>
        {cover && <RecipePicture recipe={cover} size={64} />}
      </Touchable>
    )
  }

  return (
    <View>
      <SectionHeading title={t('library.chapters')} />
      <Grid columnCount={columnCount}>{CHAPTERS.map(renderTile)}</Grid>
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: 4, paddingHorizontal: 3, paddingVertical: 8, borderRadius: RADIUS },
  horizontalTile: { flexDirection: 'row', gap: 10, paddingLeft: 12, paddingRight: 8 },
  label: { maxWidth: '100%', textAlign: 'center', fontSize: 15, lineHeight: 18 },
  horizontalLabel: { flex: 1 },
})

export default observer(ChapterGrid)
