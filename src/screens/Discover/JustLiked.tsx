import { memo, useDeferredValue, useEffect } from 'react'
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native'
import { SectionTitle } from '@/components/common/SectionTitle'
import { Text } from '@/components/common/Text'
import { SongRow } from '@/components/song/SongRow'
import { useSongMenu } from '@/components/song/useSongMenu'
import { useDispatch } from '@/components/useDispatch'
import { logError } from '@/core/log'
import { playList } from '@/core/playback/list'
import { loadLikes } from '@/core/reactions/liked'
import { t } from '@/lang'
import { useNewestLikes } from '@/store/reactions/hooks'
import { spacing } from '@/theme'
import type { Song } from '@/types/song'

const COUNT = 8

const Rows = memo(function Rows ({ songs }: { songs: readonly Song[] }) {
  const dispatch = useDispatch()
  const openMenu = useSongMenu()
  const play = (index: number) => dispatch(playList({ kind: 'liked' }, songs, index))

  if (songs.length === 0) {
    return <Text variant='note' tone='secondary' style={styles.empty}>{t.discover.nothingLiked}</Text>
  }
  return (
    <ScrollView>
      {songs.map((song, index) => (
        <SongRow key={song.id} song={song} onPress={() => play(index)} onMore={() => openMenu(song)} />
      ))}
    </ScrollView>
  )
})

export function JustLiked ({ style }: { style: ViewStyle }) {
  const dispatch = useDispatch()
  // A like should reach the next song before it reaches this list.
  const songs = useDeferredValue(useNewestLikes(COUNT))
  const isFull = songs?.length === COUNT
  const isRead = songs !== undefined

  useEffect(() => {
    // The Liked tab is where the listener is told of a failed read.
    if (!isFull) dispatch(loadLikes(COUNT)).catch(error => dispatch(logError('reading the latest likes', error)))
  }, [dispatch, isFull, isRead])

  return (
    <View testID='just-liked' style={style}>
      <SectionTitle>{t.discover.justLiked}</SectionTitle>
      {songs && <Rows songs={songs} />}
    </View>
  )
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: spacing.xl },
})
