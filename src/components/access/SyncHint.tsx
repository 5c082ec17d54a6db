import { Callout } from '@/components/common/Callout'
import { TextButton } from '@/components/common/TextButton'
import { useDispatch } from '@/components/useDispatch'
import { openSystemSettings } from '@/core/auth'
import { t } from '@/lang'
import { useIsSyncOn } from '@/store/auth/hooks'

/** Draws nothing while library sync is on. */
export function SyncHint () {
  const dispatch = useDispatch()
  if (useIsSyncOn()) return null
  return (
    <Callout icon='sync-outline' message={t.playlists.syncHint}>
      <TextButton label={t.playlists.turnOn} onPress={() => dispatch(openSystemSettings())} />
    </Callout>
  )
}
