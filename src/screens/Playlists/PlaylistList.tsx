import { StyleSheet, View } from 'react-native'
import { SyncHint } from '@/components/access/SyncHint'
import { Icon } from '@/components/common/Icon'
import { List } from '@/components/common/List'
import { Row } from '@/components/common/Row'
import { useLayout } from '@/components/common/useLayout'
import { PlaylistRow } from '@/components/library/PlaylistRow'
import type { RemoteList } from '@/components/library/useRemoteList'
import { t } from '@/lang'
import { colors, radii, sizes, spacing } from '@/theme'
import type { PlaylistRef } from '@/types/music'

export interface PlaylistListProps {
  list: RemoteList<PlaylistRef>
  /** The playlist that is open beside the list. */
  chosen?: PlaylistRef
  onOpen: (id: string) => void
  onCreate: () => void
}

export function PlaylistList ({ list, chosen, onOpen, onCreate }: PlaylistListProps) {
  const { isShort } = useLayout()
  if (list.items.length === 0) return null

  function renderItem ({ item }: { item: PlaylistRef }) {
    const isChosen = item.id === chosen?.id
    const look = chosen === undefined
      ? { accessory: <Icon name='chevron-forward' size='sm' tone='secondary' />, style: styles.link }
      : { isSelected: isChosen, isHighlighted: isChosen, style: isChosen && styles.chosen }
    return <PlaylistRow playlist={item} onPress={() => onOpen(item.id)} {...look} />
  }

  const plus = <View style={styles.plus}><Icon name='add' tone='cyan' /></View>
  const header = (
    <>
      {!isShort && <SyncHint />}
      <Row title={t.playlists.newPlaylist} leading={plus} onPress={onCreate} />
    </>
  )
  return <List data={list.items} renderItem={renderItem} keyExtractor={({ id }) => id} ListHeaderComponent={header} />
}

const styles = StyleSheet.create({
  link: { paddingRight: spacing.lg },
  chosen: {
    borderTopRightRadius: radii.input,
    borderBottomRightRadius: radii.input,
    marginRight: spacing.lg,
    backgroundColor: colors.cyanTint,
  },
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
