import { StyleSheet, View } from 'react-native'
import { Cover } from '@/components/common/Artwork'
import { Chip } from '@/components/common/Chip'
import { Text } from '@/components/common/Text'
import { useLayout } from '@/components/common/useLayout'
import type { RemoteList } from '@/components/library/useRemoteList'
import { PlayAllBar } from '@/components/song/PlayAllBar'
import type { PlayableList } from '@/components/song/usePlayList'
import { useDispatch } from '@/components/useDispatch'
import { hideArtistNamed, unhideArtist } from '@/core/reactions/hiddenArtists'
import { t } from '@/lang'
import { useIsArtistHidden } from '@/store/hiddenArtists/hooks'
import { radii, shadows, sizes, spacing } from '@/theme'
import type { ListOrigin } from '@/types/playback'
import type { Song } from '@/types/song'

/** A longer name is set smaller. */
const SHORT_NAME = 24
const PORTRAIT = { small: sizes.emblem, medium: 120, large: 200 }

function HideButton ({ name }: { name: string }) {
  const dispatch = useDispatch()
  return useIsArtistHidden(name)
    ? <Chip icon='eye-outline' label={t.artist.unhide} onPress={() => dispatch(unhideArtist(name))} />
    : <Chip icon='eye-off-outline' label={t.common.hideArtist} onPress={() => dispatch(hideArtistNamed(name))} />
}

interface HeadingProps extends Pick<PlayableList, 'loadAll'> {
  origin: ListOrigin & { name: string }
  list: RemoteList<Song>
}

/** The catalog has no portraits, so the cover of an artist's most popular song stands for them. */
export function Heading ({ origin, list, loadAll }: HeadingProps) {
  const { name } = origin
  const { items: songs, isWhole, isLoading } = list
  const { isWide, isTall, isShort } = useLayout()
  const isHidden = useIsArtistHidden(name)
  const isStacked = isWide && !isShort
  const sizeBesideName = isTall ? PORTRAIT.medium : PORTRAIT.small
  const variant = name.length > SHORT_NAME ? 'card' : 'title'
  const cover = isLoading && songs.length === 0 ? null : songs.find(song => song.artworkUrl)?.artworkUrl
  const count = songs.length > 0 ? t.artist.songCount(songs.length, isWhole) : ' '

  return (
    <View style={styles.heading}>
      <View style={[styles.artist, isStacked && styles.stacked]}>
        <View style={styles.glow}>
          <Cover url={cover} seed={name} size={isStacked ? PORTRAIT.large : sizeBesideName} radius={radii.pill} />
        </View>
        <View style={isStacked ? styles.wordsBelow : styles.wordsBeside}>
          <Text role='heading' variant={variant} isCentered={isStacked} numberOfLines={3}>{name}</Text>
          <Text variant='note' tone={isHidden ? 'pink' : 'secondary'}>{isHidden ? t.artist.hidden : count}</Text>
          <HideButton name={name} />
        </View>
      </View>
      <PlayAllBar songs={songs} origin={origin} loadAll={loadAll} />
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  artist: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingHorizontal: spacing.xs },
  stacked: { flexDirection: 'column' },
  glow: { borderRadius: radii.pill, boxShadow: shadows.card },
  wordsBeside: { flex: 1, alignItems: 'flex-start' },
  wordsBelow: { alignItems: 'center' },
})
