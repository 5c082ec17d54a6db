import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNavigator } from '@/components/AppProviders'
import { Artwork } from '@/components/common/Artwork'
import { IconButton } from '@/components/common/IconButton'
import { SkeletonBlock } from '@/components/common/Skeleton'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { useDispatch } from '@/components/useDispatch'
import { playNext, togglePlayback } from '@/core/playback/transport'
import { t } from '@/lang'
import { useDeckStatus } from '@/store/feeds/hooks'
import { useCurrentSong, usePlaybackStatus, useSongMode, useWantsSound } from '@/store/player/hooks'
import { useHasNext } from '@/store/queue/hooks'
import { colors, radii, sizes, spacing } from '@/theme'
import type { Song } from '@/types/song'
import { playOrPause, useProblem } from './playbackWords'
import { ProgressLine } from './ProgressLine'

function CurrentSong ({ song }: { song: Song }) {
  const navigator = useNavigator()
  const mode = useSongMode(song)
  const problem = useProblem(song)
  const source = problem ?? t.player.modes[mode ?? 'preview']
  const label = t.player.open(t.common.songBy(song.title, song.artist), source)
  return (
    <Touchable aria-label={label} onPress={() => navigator.open('NowPlaying')} style={styles.song}>
      <Artwork song={song} size={sizes.miniArtwork} />
      <View style={styles.words}>
        <Text weight='semibold' isTight numberOfLines={1}>{song.title}</Text>
        <Text variant='note' tone='secondary' isTight numberOfLines={1}>
          <Text variant='note' tone={problem ? 'pink' : 'cyan'} isTight>{source}</Text>
          {t.player.afterMode(song.artist)}
        </Text>
      </View>
    </Touchable>
  )
}

const Buttons = memo(function Buttons () {
  const dispatch = useDispatch()
  const wantsSound = useWantsSound()
  const hasNext = useHasNext()
  return (
    <>
      <IconButton {...playOrPause(wantsSound)} onPress={() => dispatch(togglePlayback())} />
      <IconButton
        icon='play-skip-forward'
        label={t.player.next}
        isDisabled={!hasNext}
        onPress={() => dispatch(playNext())}
      />
    </>
  )
})

/** Holds the bar's room while a feed loads its first song, so that the deck above doesn't change size twice. */
function SongOnItsWay () {
  const isExpecting = usePlaybackStatus() === 'expecting'
  const status = useDeckStatus()
  if (!isExpecting || status !== 'loading') return null
  return (
    <View style={styles.player}>
      <View style={styles.track} />
      <View style={styles.bar}>
        <View style={styles.song}>
          <SkeletonBlock width={sizes.miniArtwork} height={sizes.miniArtwork} radius={radii.thumbnail} />
          <SkeletonBlock width={sizes.miniArtwork * 3} />
        </View>
      </View>
    </View>
  )
}

export function MiniPlayer () {
  const song = useCurrentSong()
  if (!song) return <SongOnItsWay />
  return (
    <View testID='mini-player' style={styles.player}>
      <View style={styles.track}><ProgressLine /></View>
      <View style={styles.bar}>
        <CurrentSong song={song} />
        <Buttons />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  player: { backgroundColor: colors.surface },
  track: { height: sizes.progress.thin, backgroundColor: colors.track },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.sm },
  song: {
    flex: 1,
    minHeight: sizes.miniPlayer - sizes.progress.thin,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
  },
  words: { flex: 1 },
})
