import { useTransition } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNavigator } from '@/components/AppProviders'
import { IconButton } from '@/components/common/IconButton'
import { Spinner } from '@/components/common/Spinner'
import { useDispatch } from '@/components/useDispatch'
import { notify } from '@/core/notices'
import { readAllLikes } from '@/core/reactions/liked'
import { exportLikes } from '@/core/transfer/exportLikes'
import { t } from '@/lang'
import { useAccess } from '@/store/auth/hooks'
import { useTransfer } from '@/store/transfer/hooks'
import { sizes } from '@/theme'
import type { MenuItem } from '@/types/navigation'

/** What can be done with every like at once, whatever the search. */
export function LikesMenuButton ({ total }: { total: number }) {
  const dispatch = useDispatch()
  const navigator = useNavigator()
  const isSubscriber = useAccess() === 'subscriber'
  const isExporting = useTransfer('exportLikes')?.status === 'running'
  const [isReading, startReading] = useTransition()

  const addAll = () => startReading(() => dispatch(readAllLikes()).then(
    songs => navigator.open('AddToPlaylist', { songs }),
    () => dispatch(notify(t.liked.likesUnreadable.title)),
  ))

  function openMenu () {
    const items: MenuItem[] = [{ icon: 'share-outline', label: t.liked.exportCsv, onPress: () => dispatch(exportLikes()) }]
    if (isSubscriber) items.unshift({ icon: 'add-circle-outline', label: t.liked.addAll, onPress: addAll })
    navigator.open('Menu', { title: t.liked.liked, subtitle: t.common.songCount(total), items })
  }

  if (isExporting || isReading) return <View style={styles.busy}><Spinner /></View>
  return <IconButton icon='ellipsis-horizontal' size='sm' isFilled label={t.common.moreFor(t.liked.liked)} onPress={openMenu} />
}

const styles = StyleSheet.create({
  busy: { width: sizes.touch },
})
