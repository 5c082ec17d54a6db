import type { Song } from '@/types/song'
import type { Thunk } from '../context'

/** An address that an image can load. A local song stores only its cover's path. */
export const locateArtwork = ({ source, artworkUrl }: Pick<Song, 'source' | 'artworkUrl'>): Thunk<Promise<string | undefined>> =>
  async (_dispatch, _getState, { files }) => source === 'local' && artworkUrl ? await files.locate(artworkUrl).catch(() => undefined) : artworkUrl
