import { Row, type RowProps } from '@/components/common/Row'
import { t } from '@/lang'
import { sizes } from '@/theme'
import type { PlaylistRef } from '@/types/music'
import { Mosaic } from './Mosaic'

export function PlaylistRow ({ playlist, ...rest }: Omit<RowProps, 'title' | 'leading'> & { playlist: PlaylistRef }) {
  return (
    <Row
      testID='playlist-row'
      title={playlist.name}
      subtitle={t.playlists.summary(playlist)}
      leading={<Mosaic urls={playlist.artworkUrls} seed={playlist.id} size={sizes.rowArtwork} />}
      {...rest}
    />
  )
}
