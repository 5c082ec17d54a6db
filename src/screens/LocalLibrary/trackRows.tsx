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

/** A row in the list of all tracks. A tablet has its facts in columns. */
export function libraryRow (track: LocalTrack, isWide: boolean): Partial<SongRowProps> {
  const cells = cellsOf(track)
  return {
    subtitle: track.artist,
    detail: isWide ? undefined : t.localLibrary.facts(cells.time, cells.size, cells.format),
    accessory: <><FavouriteMark track={track} />{isWide && <Columns cells={cells} />}</>,
  }
}

/** A row on the page of an album, an artist or a mix. It leaves out what the page's heading says. */
export function groupRow (track: LocalTrack, isWide: boolean, group: TrackGroup): Partial<SongRowProps> {
  const { kind, id, name, artist } = group
  // On a phone, a mix needs the room for its handles.
  const showsTime = isWide || kind !== 'mix'
  const isAlbum = kind === 'localAlbum'
  const pageArtist = kind === 'localArtist' ? name : artist
  const facts = [track.artist === pageArtist ? undefined : track.artist, isAlbum ? undefined : track.album]
  const row = {
    subtitle: t.localLibrary.facts(...facts) || undefined,
    accessory: (
      <>
        {id !== FAVOURITES_ID && <FavouriteMark track={track} />}
        {showsTime && <Text variant='note' tone='secondary'>{cellsOf(track).time}</Text>}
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
