import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNavigator } from '@/components/AppProviders'
import { Badge } from '@/components/common/Badge'
import { IconButton } from '@/components/common/IconButton'
import { Text } from '@/components/common/Text'
import { useIsSeen } from '@/components/common/useIsSeen'
import { useLayout } from '@/components/common/useLayout'
import { TrackAlbumLink } from '@/components/localLibrary/TrackControls'
import { useProblem } from '@/components/player/playbackWords'
import { Heart } from '@/components/song/Heart'
import { t } from '@/lang'
import { useSongMode } from '@/store/player/hooks'
import { spacing } from '@/theme'
import type { Song } from '@/types/song'
import { SeekBar } from './SeekBar'
import { SleepButton } from './SleepButton'
import { Transport } from './Transport'

function Source ({ song }: { song: Song }) {
  const mode = useSongMode(song)
  const problem = useProblem(song)
  if (problem) return <Badge tone='pink' label={problem} />
  return mode && <Badge label={t.player.modes[mode]} />
}

/** Hearting a card's song moves the deck on, so a second tap must not reach the next song. */
function SongHeart ({ song }: { song: Song }) {
  const isSeen = useIsSeen(song.id)
  return (
    <View style={!isSeen && styles.untouchable}>
      <Heart song={song} size='lg' />
    </View>
  )
}

/** Everything from the title down. Its children join the last row of buttons. */
export function Controls ({ song, children }: PropsWithChildren<{ song: Song }>) {
  const navigator = useNavigator()
  const { isShort, isTall } = useLayout()
  const gap = isTall ? spacing.xl : spacing.sm
  const isCatalog = song.source === 'catalog'
  const addToPlaylist = () => navigator.open('AddToPlaylist', { songs: [song] })
  return (
    <View style={[styles.controls, { gap, paddingBottom: gap }]}>
      <View>
        <View style={styles.heading}>
          <View style={styles.words}>
            <Text role='heading' variant='title' numberOfLines={isShort ? 1 : 2}>{song.title}</Text>
            <Text tone='soft' isTight numberOfLines={1}>{song.artist}</Text>
            {!isCatalog && <TrackAlbumLink song={song} />}
          </View>
          <SongHeart song={song} />
        </View>
        <SeekBar key={song.id}><Source song={song} /></SeekBar>
      </View>
      <View style={styles.transport}><Transport /></View>
      <View style={styles.extras}>
        <SleepButton />
        {isCatalog && <IconButton icon='add-circle-outline' label={t.common.addToPlaylist} onPress={addToPlaylist} />}
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.xxl },
  // The outer icons line up with the seek bar, so their larger targets hang over its ends.
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginRight: -spacing.sm },
  transport: { marginHorizontal: -spacing.sm },
  words: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  extras: { flexDirection: 'row', justifyContent: 'space-around' },
})
