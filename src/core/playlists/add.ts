import { t } from '@/lang'
import { playlistEdited } from '@/store/playlists/slice'
import { MusicError, type MusicErrorKind, type PlaylistRef } from '@/types/music'
import type { Song } from '@/types/song'
import type { Thunk } from '../context'
import { readPages } from '../library/readPages'
import { notify } from '../notices'
import { writeInTurn } from './write'

/** Of the songs that the playlist lacked. */
export interface AddProgress {
  done: number
  total: number
}

interface AddOptions {
  /** Stops once the song on its way has been counted. */
  signal?: AbortSignal
  onProgress?: (progress: AddProgress) => void
}

interface Outcome {
  added: number
  alreadyThere: number
  /** What stopped it, or `failed` if the service turned some songs down. */
  error?: MusicErrorKind
}

const addMissing = (id: string, songIds: string[], { signal, onProgress }: AddOptions): Thunk<Promise<Outcome>> => async (dispatch, _, { music }) => {
  const outcome: Outcome = { added: 0, alreadyThere: 0 }
  const noteError = (error: unknown) => { outcome.error = MusicError.kindOf(error) }

  await dispatch(writeInTurn(async ({ checkAllowed, report }) => {
    // Read afresh: another device, or a write whose answer was lost, may have added a song.
    const tracks = await readPages(offset => music.fetchPlaylistTracks(id, offset), () => !signal?.aborted)
    if (signal?.aborted) return
    const present = new Set(tracks.map(song => song.id))
    const missing = songIds.filter(songId => !present.has(songId))
    outcome.alreadyThere = songIds.length - missing.length

    try {
      for (const [done, songId] of missing.entries()) {
        checkAllowed()
        onProgress?.({ done, total: missing.length })
        await music.addToPlaylist(id, songId).then(() => outcome.added++, noteError)
        // A song that has left the catalog fails by itself. Any other error would meet the rest too.
        if (signal?.aborted || (outcome.error && outcome.error !== 'failed')) break
      }
    } finally {
      report(playlistEdited({ id, trackCount: tracks.length + outcome.added }))
    }
  })).catch(noteError)
  return outcome
}

/** Adds the songs that a playlist lacks, and says so in a toast. If there is more to say than that, it resolves to the message instead. */
export const addSongs = ({ id, name }: PlaylistRef, songs: readonly Song[], options: AddOptions = {}): Thunk<Promise<string | undefined>> => async dispatch => {
  const songIds = [...new Set(songs.map(song => song.id))]
  const { added, alreadyThere, error } = await dispatch(addMissing(id, songIds, options))
  if (alreadyThere === songIds.length) return t.playlists.alreadyThere(alreadyThere)

  const summary = songIds.length === 1 && added === 1
    ? t.playlists.addedOne(name)
    : t.playlists.addedMany(name, { added, alreadyThere, notAdded: songIds.length - added - alreadyThere })
  if (error) return added > 0 ? `${summary} ${t.playlists.writeProblems[error]}` : t.playlists.writeProblems[error]
  dispatch(notify(summary))
  return undefined
}
