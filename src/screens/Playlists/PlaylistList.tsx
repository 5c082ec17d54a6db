import { StyleSheet, View } from 'react-native'
import { SyncHint } from '@/components/access/SyncHint'
import { Icon } from '@/components/common/Icon'
import { List } from '@/components/common/List'
import { Row } from '@/components/common/Row'
import { useLayout } from '@/components/common/useLayout'
import { PlaylistRow } from '@/components/library/PlaylistRow'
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
  const { isShort } = useLayout()
  const playlists = usePlaylists().items
  const askForName = useNewPlaylist(onCreated)
  if (playlists.length === 0) return null

  function renderItem ({ item }: { item: PlaylistRef }) {
    const isChosen = item.id === chosenId
    const look = chosenId === undefined
      ? { accessory: <Icon name='chevron-forward' size='sm' tone='secondary' />, style: styles.link }
      : { isSelected: isChosen, isHighlighted: isChosen, style: isChosen && styles.chosen }
    return <PlaylistRow playlist={item} onPress={() => onOpen(item.id)} {...look} />
  }

  const header = (
    <>
      {!isShort && <SyncHint />}
      <Row title={t.playlists.newPlaylist} leading={<View style={styles.plus}><Icon name='add' tone='cyan' /></View>} onPress={askForName} />
    </>
  )
  return <List data={playlists} renderItem={renderItem} keyExtractor={({ id }) => id} ListHeaderComponent={header} />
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
