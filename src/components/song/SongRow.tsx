import { Artwork } from '@/components/common/Artwork'
import { Icon } from '@/components/common/Icon'
import { IconButton } from '@/components/common/IconButton'
import { Row, type RowProps } from '@/components/common/Row'
import { t } from '@/lang'
import { useIsCurrent } from '@/store/player/hooks'
import { sizes } from '@/theme'
import type { Song } from '@/types/song'

export interface SongRowProps extends Omit<RowProps, 'title' | 'leading'> {
  song: Song
  /** Adds the "more" button, and answers a long press. */
  onMore?: () => void
}

export function SongRow ({ song, onMore, accessory, trailing, ...rest }: SongRowProps) {
  const isCurrent = useIsCurrent(song.id)
  return (
    <Row
      testID='song-row'
      titleTestID='song-title'
      title={song.title}
      subtitle={song.artist}
      isHighlighted={isCurrent}
      isSelected={isCurrent || undefined}
      onLongPress={onMore}
      leading={<Artwork song={song} size={sizes.rowArtwork} />}
      accessory={
        <>
          {isCurrent && <Icon name='stats-chart' size='sm' tone='cyan' />}
          {accessory}
        </>
      }
      trailing={
        <>
          {onMore && <IconButton icon='ellipsis-horizontal' size='sm' tone='secondary' label={t.common.moreFor(song.title)} onPress={onMore} />}
          {trailing}
        </>
      }
      {...rest}
    />
  )
}
