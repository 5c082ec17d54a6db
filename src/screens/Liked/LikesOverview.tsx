import { useTransition } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNavigator } from '@/components/AppProviders'
import { IconButton } from '@/components/common/IconButton'
import { Spinner } from '@/components/common/Spinner'
import { Overview } from '@/components/song/Overview'
import { useDispatch } from '@/components/useDispatch'
import { logError } from '@/core/log'
import { notify } from '@/core/notices'
import { readAllLikes } from '@/core/reactions/liked'
import { exportLikes } from '@/core/transfer/exportLikes'
import { t } from '@/lang'
import { useAccess } from '@/store/auth/hooks'
import { useTransfer } from '@/store/transfer/hooks'
import { sizes } from '@/theme'
import type { MenuItem } from '@/types/navigation'
import type { Likes } from './useLikes'

/** Starts a selection, or acts on every like at once, whatever the search and the filter. */
function MenuButton ({ likes: { total, selection } }: { likes: Likes }) {
  const dispatch = useDispatch()
  const navigator = useNavigator()
  const isSubscriber = useAccess() === 'subscriber'
  const isExporting = useTransfer('exportLikes')?.status === 'running'
  const [isReading, startReading] = useTransition()

  async function addAllToPlaylist () {
    try {
      navigator.open('AddToPlaylist', { songs: await dispatch(readAllLikes()) })
    } catch (error) {
      dispatch(logError('reading every like', error))
      dispatch(notify(t.liked.likesUnreadable.title))
    }
  }

  function openMenu () {
    const addAll: MenuItem = {
      icon: 'add-circle-outline',
      label: t.liked.addAll,
      onPress: () => startReading(addAllToPlaylist),
    }
    const items: MenuItem[] = [
      { icon: 'checkmark-circle-outline', label: t.liked.selectSongs, onPress: () => selection.start() },
      ...isSubscriber ? [addAll] : [],
      { icon: 'share-outline', label: t.liked.exportCsv, onPress: () => dispatch(exportLikes()) },
    ]
    navigator.open('Menu', { title: t.liked.liked, subtitle: t.common.songCount(total), items })
  }

  if (isExporting || isReading) return <View style={styles.busy}><Spinner /></View>
  const label = t.common.moreFor(t.liked.liked)
  return <IconButton icon='ellipsis-horizontal' size='sm' isFilled label={label} onPress={openMenu} />
}

export function LikesOverview ({ likes }: { likes: Likes }) {
  const { list, total, hasAny, isComplete, isFiltered } = likes
  const count = hasAny && isFiltered ? t.common.matchCount(list.songs.length) : t.liked.likeCount(total)
  return (
    <Overview {...list} caption={hasAny || isComplete ? count : undefined}>
      {hasAny && <MenuButton likes={likes} />}
    </Overview>
  )
}

const styles = StyleSheet.create({
  busy: { width: sizes.touch },
})
