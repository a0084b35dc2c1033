import { useTranslation } from 'react-i18next'

import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import Sheet from '../core/Sheet'

const MAX_LISTED_NAMES = 20

function describeUnreadable(recipeNames, t) {
  const names = recipeNames.slice(0, MAX_LISTED_NAMES).join(', ')
  return recipeNames.length > 0 && t('transfer.unreadable', { count: recipeNames.length, names })
}

function describeRestore({ recipeCount, invalidTitles, otherInvalidCount }, t) {
  return [
    recipeCount > 0 ? t('transfer.restored', { count: recipeCount }) : t('transfer.nothingImported'),
    describeUnreadable(invalidTitles, t),
    otherInvalidCount > 0 && t('transfer.damagedRecords', { count: otherInvalidCount }),
    t('transfer.restoredRest'),
  ].filter(Boolean)
}

function describeImport({ importedCount, duplicateCount, photoCount, failedEntryNames }, t) {
  return [
    importedCount > 0 ? t('transfer.imported', { count: importedCount }) : t('transfer.nothingImported'),
    duplicateCount > 0 && t('transfer.duplicates', { count: duplicateCount }),
    describeUnreadable(failedEntryNames, t),
    photoCount > 0 && t('transfer.photos', { count: photoCount }),
  ].filter(Boolean)
}

function describeOutcome({ task, result, error }, t) {
  if (error) return [t(`transfer.errors.${error.code}`)]
  if (task === 'backup') return [t('transfer.savedAs', result)]
  return task === 'restore' ? describeRestore(result, t) : describeImport(result, t)
}

export default function TransferOutcomeSheet({ onDismiss, ...outcome }) {
  const { t } = useTranslation()
  return (
    <Sheet title={t(`transfer.${outcome.task}.${outcome.error ? 'failed' : 'finished'}`)} onDismiss={onDismiss}>
      {describeOutcome(outcome, t).map(line => (
        <AppText key={line}>{line}</AppText>
      ))}
      <AppButton label={t('common.ok')} onPress={onDismiss} />
    </Sheet>
  )
}
