import { StyleSheet } from 'react-native'
import { useNavigator } from '@/components/AppProviders'
import { IconButton } from '@/components/common/IconButton'
import { useLayout } from '@/components/common/useLayout'
import { ListHeading } from '@/components/library/ListHeading'
import { PlayAllBar } from '@/components/song/PlayAllBar'
import { type PlayableList, usePlayList } from '@/components/song/usePlayList'
import { useDispatch } from '@/components/useDispatch'
import { renamePlaylist } from '@/core/playlists/edit'
import { t } from '@/lang'
import { sizes, spacing } from '@/theme'
import type { PlaylistRef } from '@/types/music'

function RenameButton ({ playlist }: { playlist: PlaylistRef }) {
  const dispatch = useDispatch()
  const navigator = useNavigator()

  const askForName = () => navigator.open('Prompt', {
    title: t.playlists.renameTitle,
    label: t.playlists.name,
    initialValue: playlist.name,
    submitLabel: t.playlists.save,
    onSubmit: name => dispatch(renamePlaylist(playlist.id, name)),
  })

  return <IconButton isFilled icon='pencil' size='sm' label={t.playlists.rename} onPress={askForName} />
}

function PlayButtons (playable: PlayableList) {
  const play = usePlayList(playable)
  const shared = { isFilled: true, size: 'sm', isDisabled: playable.songs.length === 0 } as const
  return (
    <>
      <IconButton icon='play' tone='cyan' label={t.common.playAll} onPress={() => play(0)} {...shared} />
      <IconButton icon='shuffle' label={t.common.shuffle} onPress={() => play('shuffle')} {...shared} />
    </>
  )
}

/** A playlist's heading and buttons. In a short window they share one line, which leaves the room to the tracks. */
export function Header ({ playlist, playable }: { playlist: PlaylistRef, playable?: PlayableList }) {
  const { isShort } = useLayout()
  const heading = { ...playlist, summary: t.playlists.summary(playlist) }
  const rename = playlist.createdByApp && <RenameButton playlist={playlist} />

  if (isShort || !playable) {
    return (
      <ListHeading {...heading} isCompact>
        {playable && <PlayButtons {...playable} />}
        {rename}
      </ListHeading>
    )
  }
  return (
    <>
      <ListHeading {...heading} isCompact={false} />
      <PlayAllBar {...playable} style={styles.bar}>{rename}</PlayAllBar>
    </>
  )
}

const styles = StyleSheet.create({
  bar: { maxWidth: sizes.dialog, marginHorizontal: spacing.lg, marginBottom: spacing.md },
})
