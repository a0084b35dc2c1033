import { useTranslation } from 'react-i18next'

import { MAX_BACKUP_MEGABYTES } from '../../domain/backup/backupFile'
import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import Sheet from '../core/Sheet'

const MAX_LISTED_NAMES = 20

function describeOutcome({ task, result, error }, t) {
  if (error)
    return [t(`transfer.errors.${error.code}`, { fieldPath: error.fieldPath, megabytes: MAX_BACKUP_MEGABYTES })]
  if (task === 'restore') return [t('transfer.restored', { count: result.recipeCount }), t('transfer.restoredRest')]

  const { importedCount, duplicateCount, photoCount, failedEntryNames } = result
  const names = failedEntryNames.slice(0, MAX_LISTED_NAMES).join(', ')
  return [
    importedCount > 0 ? t('transfer.imported', { count: importedCount }) : t('transfer.nothingImported'),
    duplicateCount > 0 && t('transfer.duplicates', { count: duplicateCount }),
    failedEntryNames.length > 0 && t('transfer.unreadable', { count: failedEntryNames.length, names }),
    photoCount > 0 && t('transfer.photos', { count: photoCount }),
  ].filter(Boolean)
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
