import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import Sheet from '../core/Sheet'
import OmissionList from './OmissionList'

const MAX_LISTED_NAMES = 20
const UNKNOWN_FORMAT_CODES = ['unsupportedFile', 'noRecipeInText', 'emptyArchive']

function describeUnreadable(recipeNames, t) {
  const names = recipeNames.slice(0, MAX_LISTED_NAMES).join(', ')
  return recipeNames.length > 0 && t('transfer.unreadable', { count: recipeNames.length, names })
}

function describeRestore({ recipeCount, invalidTitles, otherInvalidCount, retiredDishes }, t) {
  const { titles, noteCount } = retiredDishes
  return [
    recipeCount > 0 ? t('transfer.restored', { count: recipeCount }) : t('transfer.nothingImported'),
    describeUnreadable(invalidTitles, t),
    otherInvalidCount > 0 && t('transfer.damagedRecords', { count: otherInvalidCount }),
    titles.length > 0 && t('transfer.retiredDishes', { names: titles.join(', ') }),
    noteCount > 0 && t('transfer.retiredNotes', { count: noteCount }),
    t('transfer.restoredRest'),
  ].filter(Boolean)
}

function describeImport({ importedCount, completedCount, duplicateCount }, t) {
  return [
    importedCount > 0 ? t('transfer.imported', { count: importedCount }) : t('transfer.nothingImported'),
    completedCount > 0 && t('transfer.completed', { count: completedCount }),
    duplicateCount > 0 && t('transfer.duplicates', { count: duplicateCount }),
  ].filter(Boolean)
}

function describeOutcome({ task, result, error }, t) {
  if (UNKNOWN_FORMAT_CODES.includes(error?.code)) return [t(`transfer.errors.${error.code}`), t('import.formats')]
  if (error) return [t(`transfer.errors.${error.code}`)]
  if (task === 'backup') return [t('transfer.savedAs', result)]
  return task === 'restore' ? describeRestore(result, t) : describeImport(result, t)
}

function TransferOutcomeSheet() {
  const { t } = useTranslation()
  const { outcome, dismissOutcome } = useAppStores().transfer
  if (!outcome) return null

  return (
    <Sheet title={t(`transfer.${outcome.task}.${outcome.error ? 'failed' : 'finished'}`)} onDismiss={dismissOutcome}>
      {describeOutcome(outcome, t).map(line => (
        <AppText key={line}>{line}</AppText>
      ))}
      {outcome.result?.omissions?.length > 0 && <OmissionList omissions={outcome.result.omissions} />}
      <AppButton label={t('common.ok')} onPress={dismissOutcome} />
    </Sheet>
  )
}

export default observer(TransferOutcomeSheet)
