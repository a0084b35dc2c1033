import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppButton from '../core/AppButton'
import AppText from '../core/AppText'

const PAGE_SIZE = 20

function OmissionGroup({ reason, names }) {
  const { t } = useTranslation()
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE)
  return (
    <View style={styles.group}>
      <AppText variant='label'>{`${t(`transfer.omissions.${reason}`)} (${names.length})`}</AppText>
      <AppText tone='secondaryText'>{names.slice(0, visibleCount).join('\n')}</AppText>
      {visibleCount < names.length && (
        <AppButton
          variant='link'
          label={t('editor.showMore')}
          onPress={() => setVisibleCount(visibleCount * 2)}
          style={styles.button}
        />
      )}
    </View>
  )
}

/** Names everything that an import left out, grouped by reason. */
export default function OmissionList({ omissions }) {
  const { t } = useTranslation()
  const reasons = [...new Set(omissions.map(omission => omission.reason))]
  const getNames = reason => omissions.filter(omission => omission.reason === reason).map(omission => omission.name)
  return (
    <>
      <AppText role='heading' variant='subtitle'>
        {t('transfer.leftOut')}
      </AppText>
      {reasons.map(reason => (
        <OmissionGroup key={reason} reason={reason} names={getNames(reason)} />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  group: { gap: 2 },
  button: { alignSelf: 'flex-start' },
})
