import { selectCachedFile } from '@/store/cache/selectors'
import type { Song } from '@/types/song'
import type { Thunk } from '../context'

/** An address that an image can load. A local song stores only its cover's path. */
export const locateArtwork = (song: Pick<Song, 'source' | 'artworkUrl'>): Thunk<Promise<string | undefined>> =>
  async (_dispatch, _getState, { files, log }) => {
    if (song.source !== 'local' || !song.artworkUrl) return song.artworkUrl
    try {
      return await files.locate(song.artworkUrl)
    } catch (error) {
      log.error('finding a cover', error)
      return undefined
    }
  }

/** The address of a catalog song's cover on the device, if it has been downloaded. */
export const findCachedCover = (song: Song): Thunk<string | undefined> => (_, getState) =>
  selectCachedFile(getState(), song, 'cover')?.url
