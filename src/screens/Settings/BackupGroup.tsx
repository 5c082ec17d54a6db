import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from '@/components/common/Text'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import { useDispatch } from '@/components/useDispatch'
import { backUp, type BackupStatus, readBackupStatus } from '@/core/backup/backUp'
import { restoreBackup } from '@/core/backup/restore'
import { logError } from '@/core/log'
import { t } from '@/lang'
import { useReactionsRevisionOn } from '@/store/reactions/hooks'
import { useIsTransferring, useTransfer } from '@/store/transfer/hooks'
import type { TransferKind } from '@/store/transfer/slice'
import { spacing } from '@/theme'
import { Group } from './Group'
import { Line, type LineProps } from './Line'

const TONES = { running: 'secondary', done: 'cyan', failed: 'pink' } as const

/** Its note gives way to the progress, and then to the outcome, which a toast would take away too soon. */
function TransferLine ({ kind, note, ...line }: LineProps & { kind: TransferKind }) {
  const transfer = useTransfer(kind)
  const isBusy = transfer?.status === 'running'
  const isWaiting = useIsTransferring() && !isBusy
  useAnnouncement(isBusy ? undefined : transfer?.message)
  return (
    <Line
      {...line}
      note={transfer?.message ?? note}
      noteTone={transfer && TONES[transfer.status]}
      isBusy={isBusy}
      isDisabled={isWaiting}
    />
  )
}

/** Says when the last backup was made, and how many likes it lacks. */
function useBackupNote (): string {
  const dispatch = useDispatch()
  const revision = useReactionsRevisionOn('Settings')
  const isTransferring = useIsTransferring()
  const [status, setStatus] = useState<BackupStatus>()

  useEffect(() => {
    dispatch(readBackupStatus()).then(setStatus, error => dispatch(logError('reading the backup status', error)))
  }, [dispatch, revision, isTransferring])

  // A blank holds the line's place until the answer comes.
  if (!status) return ' '
  const { madeAt, newerLikes } = status
  return madeAt ? t.backup.lastBackup(madeAt, newerLikes) : t.backup.neverBackedUp(newerLikes)
}

export function BackupGroup () {
  const dispatch = useDispatch()
  return (
    <Group title={t.backup.title}>
      <TransferLine
        kind='backUp'
        icon='share-outline'
        title={t.backup.backUp}
        note={useBackupNote()}
        onPress={() => dispatch(backUp())}
      />
      <TransferLine
        kind='restore'
        icon='folder-open-outline'
        title={t.backup.restore}
        note={t.backup.restoreHint}
        onPress={() => dispatch(restoreBackup())}
      />
      <Text variant='note' tone='secondary' style={styles.footnote}>{t.backup.footnote}</Text>
    </Group>
  )
}

const styles = StyleSheet.create({
  footnote: { paddingVertical: spacing.sm },
})
