import type { SongPage } from '@/types/music'
import type { Song } from '@/types/song'
import { isPresent } from '@/utils/lists'

/** Reads a list to its end, or until `goesOn`, which is shown the songs so far, says to stop. */
export async function readPages (fetchPage: (offset: number) => Promise<SongPage>, goesOn: (songs: readonly Song[]) => boolean): Promise<readonly Song[]> {
  let songs: readonly Song[] = []
  let offset = 0
  do {
    const page = await fetchPage(offset)
    if (page.length === 0) break
    offset += page.length
    songs = songs.concat(page.filter(isPresent))
  } while (goesOn(songs))
  return songs
}
