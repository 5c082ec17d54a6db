import type { FlashListRef } from '@shopify/flash-list'
import { useCallback, useEffect, useRef } from 'react'
import { StyleSheet } from 'react-native'
import { Spinner } from '@/components/common/Spinner'
import { Text } from '@/components/common/Text'
import { SongList } from '@/components/song/SongList'
import type { SongRowProps } from '@/components/song/SongRow'
import { t } from '@/lang'
import { useLocalLibraryStatus } from '@/store/localLibrary/hooks'
import { spacing } from '@/theme'
import type { LocalTrack } from '@/types/localTrack'
import type { ListOrigin } from '@/types/playback'
import type { Song } from '@/types/song'
import { TrackRow } from './TrackRow'

interface TrackListProps {
  tracks: readonly LocalTrack[]
  /** One for each track. */
  songs: readonly Song[]
  origin: ListOrigin
  /** Names the sort and the search. When it changes, the list goes back to its top. */
  arrangement: string
}

export function TrackList ({ tracks, arrangement, ...rest }: TrackListProps) {
  const list = useRef<FlashListRef<Song>>(null)
  useEffect(() => list.current?.scrollToTop({ animated: false }), [arrangement])

  const renderRow = useCallback((props: SongRowProps, index: number) => <>{tracks[index] && <TrackRow track={tracks[index]} {...props} />}</>, [tracks])

  const footer = useLocalLibraryStatus() === 'ready'
    ? <Text variant='note' tone='secondary' isCentered>{t.localLibrary.total(tracks.length, tracks.reduce((sum, track) => sum + track.sizeBytes, 0))}</Text>
    : <Spinner />

  return <SongList ref={list} renderRow={renderRow} ListFooterComponent={footer} ListFooterComponentStyle={styles.footer} {...rest} />
}

const styles = StyleSheet.create({
  footer: { padding: spacing.lg },
})
