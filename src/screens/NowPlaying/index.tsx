import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { OfflineBanner } from '@/components/common/OfflineBanner'
import { SheetBase } from '@/components/common/SheetBase'
import { StateView } from '@/components/common/StateView'
import { t } from '@/lang'
import { useCurrentSong, useSongStatus } from '@/store/player/hooks'
import { colors, spacing } from '@/theme'
import { Backdrop } from './Backdrop'
import { Panel } from './Panel'
import { TopBar } from './TopBar'

const FULL_HEIGHT = ['100%']

/** A sideways drag belongs to the seek bar. The queue starts to scroll at 8 or 10 points, and has to come first. */
const SLOP: [number, number] = [-spacing.lg, spacing.lg]

export function NowPlayingScreen () {
  const song = useCurrentSong()
  const isWaiting = useSongStatus(song?.id) === 'waiting'
  const insets = useSafeAreaInsets()
  return (
    <SheetBase
      label={t.player.nowPlaying}
      snapPoints={FULL_HEIGHT}
      enableDynamicSizing={false}
      activeOffsetY={SLOP}
      failOffsetX={SLOP}
    >
      <View style={styles.panel}>
        {song && <Backdrop song={song} />}
        <View style={[styles.content, insets]}>
          <TopBar song={song} />
          {isWaiting && <OfflineBanner />}
          {song
            ? <Panel song={song} />
            : <StateView icon='musical-notes' title={t.player.nothingPlaying} message={t.player.nothingPlayingHint} />}
        </View>
      </View>
    </SheetBase>
  )
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: colors.page },
  content: { position: 'absolute' },
})
