import { StyleSheet, View } from 'react-native'
import { Artwork } from '@/components/common/Artwork'
import { Icon } from '@/components/common/Icon'
import { IconButton } from '@/components/common/IconButton'
import { Row, type RowProps } from '@/components/common/Row'
import { t } from '@/lang'
import { useIsCurrent } from '@/store/player/hooks'
import { colors, sizes, spacing } from '@/theme'
import type { Song } from '@/types/song'
import { Heart } from './Heart'

export interface SongRowProps extends Omit<RowProps, 'title'> {
  song: Song
  /** A word ahead of the artist, such as "Skipped". */
  status?: string
  hasHeart?: boolean
  /** Asked only of the current song's rows, so that a list that holds it twice shows one row as playing. */
  isDuplicate?: () => boolean
  /** Adds the "more" button, and answers a long press. */
  onMore?: () => void
  /** While rows are being selected, the whole row is a checkbox and does nothing else. */
  checkbox?: { isChecked: boolean, onToggle: () => void }
}

function CheckMark ({ isChecked }: { isChecked: boolean }) {
  return (
    <View style={styles.checkMark}>
      {isChecked ? <Icon name='checkmark-circle' tone='cyan' /> : <Icon name='ellipse-outline' tone='secondary' />}
    </View>
  )
}

export function SongRow (props: SongRowProps) {
  const { song, status, hasHeart, isDuplicate, onMore, checkbox, accessory, trailing, ...rest } = props
  const shownStatus = song.isRemoved ? t.songs.removed : status
  const isCurrent = useIsCurrent(song.id) && !isDuplicate?.()
  const more = { icon: 'ellipsis-horizontal', label: t.common.moreFor(song.title), onPress: onMore } as const

  const asCheckbox: Partial<RowProps> | undefined = checkbox && {
    role: 'checkbox',
    'aria-checked': checkbox.isChecked,
    isSelected: undefined,
    onPress: checkbox.onToggle,
    onLongPress: checkbox.onToggle,
    trailing: null,
    style: [rest.style, checkbox.isChecked && styles.checked],
  }

  return (
    <Row
      testID='song-row'
      titleTestID='song-title'
      title={song.title}
      subtitle={shownStatus ? t.songs.withStatus(shownStatus, song.artist) : song.artist}
      isHighlighted={isCurrent}
      isSelected={isCurrent || undefined}
      onLongPress={onMore}
      leading={<Artwork song={song} size={sizes.rowArtwork} />}
      accessory={
        <>
          {isCurrent && <Icon name='stats-chart' size='sm' tone='cyan' />}
          {accessory}
          {checkbox && <CheckMark isChecked={checkbox.isChecked} />}
        </>
      }
      trailing={
        <>
          {hasHeart && <Heart song={song} size='md' />}
          {onMore && <IconButton size='sm' tone='secondary' {...more} />}
          {trailing}
        </>
      }
      {...rest}
      {...asCheckbox}
    />
  )
}

const styles = StyleSheet.create({
  checked: { backgroundColor: colors.cyanTint },
  // It stands where the "more" button was, so nothing else in the row moves.
  checkMark: { width: sizes.touch, alignItems: 'center', marginLeft: -spacing.sm, marginRight: -spacing.xs },
})
