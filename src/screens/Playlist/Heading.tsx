import { StyleSheet, View } from 'react-native'
import { useNavigator } from '@/components/AppProviders'
import { IconButton } from '@/components/common/IconButton'
import { Text } from '@/components/common/Text'
import { useLayout } from '@/components/common/useLayout'
import { Mosaic } from '@/components/library/Mosaic'
import { useDispatch } from '@/components/useDispatch'
import { renamePlaylist } from '@/core/playlists/edit'
import { t } from '@/lang'
import { radii, shadows, sizes, spacing } from '@/theme'
import type { PlaylistRef } from '@/types/music'

/** The cover's share of the window's height. */
const COVER_SHARE = 0.16

export function Heading ({ playlist }: { playlist: PlaylistRef }) {
  const dispatch = useDispatch()
  const navigator = useNavigator()
  const { height, isShort } = useLayout()
  const coverSize = isShort ? sizes.rowArtwork : Math.round(height * COVER_SHARE / spacing.sm) * spacing.sm

  const askForName = () => navigator.open('Prompt', {
    title: t.playlists.renameTitle,
    label: t.playlists.name,
    initialValue: playlist.name,
    submitLabel: t.playlists.save,
    onSubmit: name => dispatch(renamePlaylist(playlist, name)),
  })

  return (
    <View style={[styles.heading, isShort && styles.short]}>
      <View style={styles.glow}>
        <Mosaic urls={playlist.artworkUrls} seed={playlist.id} size={coverSize} radius={radii.input} />
      </View>
      <View style={styles.words}>
        <Text role='heading' variant={isShort ? 'card' : 'title'} numberOfLines={isShort ? 1 : 3}>{playlist.name}</Text>
        <Text variant='note' tone='secondary'>{t.playlists.summary(playlist)}</Text>
      </View>
      {playlist.createdByApp && <IconButton isFilled icon='pencil' size='sm' label={t.playlists.rename} onPress={askForName} />}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.md, paddingRight: spacing.lg, paddingBottom: spacing.lg, paddingLeft: spacing.xl },
  short: { paddingTop: 0, paddingBottom: spacing.sm },
  glow: { borderRadius: radii.input, boxShadow: shadows.card },
  words: { flex: 1, marginLeft: spacing.lg, marginRight: spacing.xs },
})
