import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { useComputed } from '../../hooks/useComputed'
import { LARGE_TARGET_SIZE, RADIUS } from '../../style/tokens'
import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import Icon from '../core/Icon'
import Touchable from '../core/Touchable'
import ShoppingRow from './ShoppingRow'

const PREVIEW_NAME_COUNT = 2

const SectionRows = observer(function SectionRows({ aisle, rowLimit, isAtHome, onEditItem }) {
  const { t } = useTranslation()
  const { shopping } = useAppStores()
  const itemIds = useComputed(() =>
    shopping
      .getSectionItems(aisle)
      .slice(0, rowLimit)
      .map(item => item.id),
  )

  return (
    <View role='list' aria-label={t(`aisles.${aisle}`)}>
      {itemIds.map(itemId => (
        <ShoppingRow key={itemId} itemId={itemId} isAtHome={isAtHome} onEdit={onEditItem} />
      ))}
    </View>
  )
})

function CollapsedSection({ aisle, summary, action, children }) {
  const { t } = useTranslation()
  const palette = usePalette()
  const [isExpanded, setExpanded] = useState(false)
  const title = t(`aisles.${aisle}`)

  return (
    <View>
      <View style={[styles.header, { backgroundColor: palette.surface }]}>
        <Touchable
          aria-label={`${title}: ${summary}`}
          aria-expanded={isExpanded}
          onPress={() => setExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <View style={styles.texts}>
            <AppText variant='bodyBold'>{title}</AppText>
            <AppText variant='caption' tone='secondaryText' style={styles.summary}>
              {summary}
            </AppText>
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={24} tone='text' />
        </Touchable>
        {action}
      </View>
      {isExpanded && children}
    </View>
  )
}

export const HomeSection = observer(function HomeSection({ aisle, rowLimit, onEditItem }) {
  const { t } = useTranslation()
  const { shopping } = useAppStores()
  const names = useComputed(() => [
    ...new Set(shopping.getSectionItems(aisle).map(item => shopping.describeItem(item).name)),
  ])
  const preview = names.slice(0, PREVIEW_NAME_COUNT).join(', ')
  const count = names.length - PREVIEW_NAME_COUNT

  return (
    <CollapsedSection
      aisle={aisle}
      summary={count > 0 ? t('shopping.namesAndMore', { names: preview, count }) : preview}
    >
      <SectionRows isAtHome aisle={aisle} rowLimit={rowLimit} onEditItem={onEditItem} />
      <AppButton
        variant='link'
        icon='check-all'
        label={t('shopping.haveAll')}
        onPress={() => shopping.deleteItems(shopping.getSectionItems(aisle))}
      />
    </CollapsedSection>
  )
})

export const BasketSection = observer(function BasketSection({ aisle, rowLimit, onEditItem }) {
  const { t } = useTranslation()
  const { shopping } = useAppStores()
  const itemCount = useComputed(() => shopping.getSectionItems(aisle).length)
  const clearButton = (
    <AppButton
      variant='link'
      label={t('shopping.clearChecked')}
      onPress={shopping.clearCheckedItems}
      style={styles.action}
    />
  )

  return (
    <CollapsedSection aisle={aisle} summary={itemCount} action={clearButton}>
      <SectionRows aisle={aisle} rowLimit={rowLimit} onEditItem={onEditItem} />
    </CollapsedSection>
  )
})

const styles = StyleSheet.create({
  header: { flexDirection: 'row', borderRadius: RADIUS },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: LARGE_TARGET_SIZE,
    paddingVertical: 8,
    paddingLeft: 14,
    paddingRight: 10,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  summary: { flexShrink: 1 },
  action: { maxWidth: '50%', paddingLeft: 4, paddingRight: 14 },
})
