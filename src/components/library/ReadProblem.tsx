import { Callout } from '@/components/common/Callout'
import { TextButton } from '@/components/common/TextButton'
import { t } from '@/lang'
import type { RemoteList } from '@/store/library/remoteList'
import { useIsOffline } from '@/store/network/hooks'

/** Goes above rows that stay up although their last read failed. */
export function ReadProblem ({ list, onRetry }: { list: RemoteList<unknown>, onRetry: () => void }) {
  if (useIsOffline() || list.status !== 'failed' || list.items.length === 0) return null
  return (
    <Callout icon='warning-outline' message={list.isWhole ? t.playlists.couldNotRefresh : t.playlists.couldNotLoadRest}>
      <TextButton label={t.common.retry} onPress={onRetry} />
    </Callout>
  )
}
