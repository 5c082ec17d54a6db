import { StyleSheet } from 'react-native'
import { Text } from '@/components/common/Text'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import { useDispatch } from '@/components/useDispatch'
import { backUp } from '@/core/backup/backUp'
import { restoreBackup } from '@/core/backup/restore'
import { t } from '@/lang'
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
  return <Line {...line} note={transfer?.message ?? note} noteTone={transfer && TONES[transfer.status]} isBusy={isBusy} isDisabled={isWaiting} />
}

export function BackupGroup () {
  const dispatch = useDispatch()
  return (
    <Group title={t.backup.title}>
      <TransferLine kind='backUp' icon='share-outline' title={t.backup.backUp} note={t.backup.backUpHint} onPress={() => dispatch(backUp())} />
      <TransferLine kind='restore' icon='folder-open-outline' title={t.backup.restore} note={t.backup.restoreHint} onPress={() => dispatch(restoreBackup())} />
      <Text variant='note' tone='secondary' style={styles.footnote}>{t.backup.footnote}</Text>
    </Group>
  )
}

const styles = StyleSheet.create({
  footnote: { paddingVertical: spacing.sm },
})
