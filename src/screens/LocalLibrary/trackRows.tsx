import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { useLayout } from '@/components/common/useLayout'
import type { SongRowProps } from '@/components/song/SongRow'
import { t } from '@/lang'
import type { TrackGroup } from '@/store/localLibrary/groups'
import { useIsFavourite } from '@/store/localLibrary/hooks'
import { colors, sizes, spacing } from '@/theme'
import type { LocalTrack } from '@/types/localTrack'
import { FAVOURITES_ID } from '@/types/mix'
import { formatDuration, formatFileSize } from '@/utils/format'

const COLUMNS = ['album', 'time', 'size', 'format'] as const
/** Of the window's width. */
const COLUMN_SHARES = { album: 0.25, time: 0.065, size: 0.085, format: 0.065 }

type Cells = Partial<Record<typeof COLUMNS[number], string>>

const cellsOf = ({ album, durationMs, sizeBytes, codec, format }: LocalTrack): Cells => ({
  album,
  time: durationMs ? formatDuration(durationMs) : undefined,
  size: formatFileSize(sizeBytes),
  format: codec ?? format.toUpperCase(),
})

function Columns ({ cells, variant = 'note' }: { cells: Cells, variant?: 'note' | 'label' }) {
  const { width } = useLayout()
  return COLUMNS.map(column => (
    <Text
      key={column}
      variant={variant}
      tone='secondary'
      numberOfLines={column === 'album' ? 1 : undefined}
      style={[{ width: width * COLUMN_SHARES[column] }, column !== 'album' && styles.figure]}
    >
      {cells[column]}
    </Text>
  ))
}

export function ColumnTitles () {
  const { title, ...cells } = t.localLibrary.columns
  return (
    <View aria-hidden style={styles.titles}>
      <Text variant='label' tone='secondary' style={styles.fill}>{title}</Text>
      <Columns cells={cells} variant='label' />
    </View>
  )
}

function FavouriteMark ({ track }: { track: LocalTrack }) {
  return useIsFavourite(track) && <Icon name='heart' size='xs' tone='pink' />
}

/** What a track's row shows, in the list of all tracks or on the page of a group, which it doesn't repeat. */
export function trackRowProps (track: LocalTrack, isWide: boolean, group?: TrackGroup): Partial<SongRowProps> {
  const cells = cellsOf(track)
  const isAlbum = group?.kind === 'localAlbum'
  const subtitle = group?.kind === 'localArtist' && !isWide ? track.album : track.artist
  const row = {
    subtitle: subtitle === group?.artist ? undefined : subtitle,
    detail: isWide || group ? undefined : t.localLibrary.facts(cells.time, cells.size, cells.format),
    accessory: (
      <>
        {group?.id !== FAVOURITES_ID && <FavouriteMark track={track} />}
        {isWide && <Columns cells={isAlbum ? { ...cells, album: undefined } : cells} />}
        {!isWide && group && <Text variant='note' tone='secondary'>{cells.time}</Text>}
      </>
    ),
  }
  if (!isAlbum) return row
  return { ...row, leading: <Text tone='secondary' isCentered style={styles.number}>{track.trackNumber}</Text> }
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  figure: { textAlign: 'right' },
  number: { minWidth: spacing.xxl },
  titles: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.xl,
    marginBottom: spacing.xs,
    paddingVertical: spacing.sm,
    // The rows end in a button.
    paddingRight: sizes.touch - spacing.sm,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.hairline,
  },
})
