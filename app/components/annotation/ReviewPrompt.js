import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { MAX_CONTENT_WIDTH, RADIUS } from '../../style/tokens'
import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import IconButton from '../core/IconButton'
import RatingControl from './RatingControl'
import ReviewSheet from './ReviewSheet'

function ReviewCard({ summary, onDismiss }) {
  const { t, i18n } = useTranslation()
  const palette = usePalette()
  const [isSheetOpen, setSheetOpen] = useState(false)
  return (
    <View style={[styles.card, { backgroundColor: palette.surface }]}>
      <View style={styles.heading}>
        <AppText variant='subtitle' maxFontSizeMultiplier={1.5} style={styles.question}>
          {t('review.prompt', { title: summary.title[i18n.language] })}
        </AppText>
        <IconButton icon='close' tone='secondaryText' label={t('common.notNow')} onPress={onDismiss} />
      </View>
      <View style={styles.controls}>
        <RatingControl recipeId={summary.id} />
        <AppButton variant='link' label={t('review.addMore')} onPress={() => setSheetOpen(true)} />
      </View>
      {isSheetOpen && <ReviewSheet recipe={summary} onClose={onDismiss} />}
    </View>
  )
}

/** Offers a rating, note and photo after Finish: for `recipeId`, or without it for the last finished dish. */
function ReviewPrompt({ recipeId }) {
  const { history, recipes } = useAppStores()
  const summary = recipes.getSummaries(history.pendingReviewIds).find(({ id }) => !recipeId || id === recipeId)
  if (!summary) return null
  return <ReviewCard key={summary.id} summary={summary} onDismiss={() => history.dismissReview(summary.id)} />
}

const styles = StyleSheet.create({
  card: { maxWidth: MAX_CONTENT_WIDTH, paddingLeft: 14, paddingBottom: 4, borderRadius: RADIUS },
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  question: { flex: 1, paddingTop: 12 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
    paddingRight: 14,
  },
})

export default observer(ReviewPrompt)
