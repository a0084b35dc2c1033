import { useKeepAwake } from 'expo-keep-awake'
import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { LARGE_TARGET_SIZE } from '../../style/tokens'
import ListRow from '../core/ListRow'
import ProgressIndicator from '../core/ProgressIndicator'

function TransferProgress({ task, progress }) {
  const { t } = useTranslation()
  // A locked screen would suspend the app.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return (
    <View style={styles.progress}>
      <ProgressIndicator
        label={progress ? t(`transfer.${task}.progress`, progress) : t(`transfer.${task}.label`)}
        progress={progress ? progress.completedCount / progress.totalCount : 0}
      />
    </View>
  )
}

// The progress takes the place of the pressed row, so that it is always on screen.
function TransferRow({ task, ...rowProps }) {
  const { t } = useTranslation()
  const { transfer } = useAppStores()
  if (transfer.activeTask === task) return <TransferProgress task={task} progress={transfer.progress} />
  return (
    <ListRow
      label={t(`transfer.${task}.label`)}
      description={t(`transfer.${task}.hint`)}
      disabled={transfer.activeTask !== null}
      {...rowProps}
    />
  )
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'center', minHeight: LARGE_TARGET_SIZE, paddingHorizontal: 14, paddingVertical: 12 },
})

export default observer(TransferRow)
