import { StyleSheet } from 'react-native'
import { Text } from '@/components/common/Text'
import { useLayout } from '@/components/common/useLayout'
import { breakpoints, sizes } from '@/theme'
import type { Song } from '@/types/song'
import { formatDuration } from '@/utils/format'

/** A row's album and length, where the list is wide even beside the sidebar. */
export function SongColumns ({ song: { album, durationMs } }: { song: Song }) {
  const { width } = useLayout()
  if (width - sizes.sidebar < breakpoints.wide) return null
  return (
    <>
      <Text variant='note' tone='secondary' numberOfLines={1} style={styles.album}>{album}</Text>
      <Text variant='note' tone='secondary' style={styles.length}>{durationMs && formatDuration(durationMs)}</Text>
    </>
  )
}

const styles = StyleSheet.create({
  album: { width: '30%' },
  length: { minWidth: sizes.touch, textAlign: 'right' },
})
