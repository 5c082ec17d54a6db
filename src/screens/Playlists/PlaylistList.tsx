import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/common/Icon'
import { Row } from '@/components/common/Row'
import { ListState } from '@/components/library/ListState'
import { PlaylistRow } from '@/components/library/PlaylistRow'
import { ReadProblem } from '@/components/library/ReadProblem'
import { useReading } from '@/components/library/useReading'
import { loadPlaylists } from '@/core/playlists/list'
import { t } from '@/lang'
import { usePlaylists } from '@/store/playlists/hooks'
import { colors, radii, sizes, spacing } from '@/theme'
import type { PlaylistRef } from '@/types/music'
import { useNewPlaylist } from './useNewPlaylist'

interface PlaylistListProps {
  /** The playlist that is open beside the list. */
  chosenId?: string
  onOpen: (id: string) => void
  onCreated?: (id: string) => void
}

export function PlaylistList ({ chosenId, onOpen, onCreated }: PlaylistListProps) {
  const list = usePlaylists()
  const retry = useReading(list, loadPlaylists)
  const askForName = useNewPlaylist(onCreated)

  if (list.items.length === 0) {
    const action = { icon: 'add', label: t.playlists.newPlaylist, onPress: askForName } as const
    return <ListState list={list} subject='playlists' empty={{ icon: 'musical-notes', ...t.playlists.noPlaylists, action }} onRetry={retry} />
  }

  function renderItem ({ item }: { item: PlaylistRef }) {
    const isChosen = item.id === chosenId
    const look = chosenId === undefined
      ? { accessory: <Icon name='chevron-forward' size='sm' tone='secondary' />, style: styles.link }
      : { isSelected: isChosen, isHighlighted: isChosen, style: isChosen && styles.chosen }
    return <PlaylistRow playlist={item} onPress={() => onOpen(item.id)} {...look} />
  }

  const plus = <View style={styles.plus}><Icon name='add' tone='cyan' /></View>
  return (
    <>
      <ReadProblem list={list} onRetry={retry} />
      <FlashList
        data={list.items}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<Row title={t.playlists.newPlaylist} leading={plus} onPress={askForName} />}
      />
    </>
  )
}

const styles = StyleSheet.create({
  link: { paddingRight: spacing.lg },
  chosen: { borderTopRightRadius: radii.input, borderBottomRightRadius: radii.input, marginRight: spacing.lg, backgroundColor: colors.cyanTint },
  plus: {
    width: sizes.rowArtwork,
    height: sizes.rowArtwork,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.cyanLine,
    backgroundColor: colors.cyanTint,
  },
})
