import { t } from '@/lang'
import { MusicError, type MusicErrorKind, type PlaylistRef } from '@/types/music'
import type { Song } from '@/types/song'
import { RecordingSet, uniqueRecordings } from '../../../common/matching/recordings'
import type { Thunk } from '../context'
import { classifyError } from '../remoteLists'
import { readTracks, showAddedTracks } from './tracks'
import { type PlaylistWrite, queueWrite } from './write'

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

export interface AddReport {
  message: string
  /** Nothing went wrong, so there is nothing more to choose or try again. */
  isDone: boolean
}

function report (playlistName: string, asked: number, { added, alreadyThere, error }: Outcome): AddReport {
  if (alreadyThere === asked) return { message: t.playlists.alreadyThere(asked), isDone: false }
  const summary = asked === 1 && added === 1
    ? t.playlists.addedOne(playlistName)
    : t.playlists.addedMany(playlistName, { added, alreadyThere, notAdded: asked - added - alreadyThere })
  if (!error) return { message: summary, isDone: true }
  const problem = t.playlists.writeProblems[error]
  return { message: added > 0 ? `${summary} ${problem}` : problem, isDone: false }
}

/** Adds the recordings that a playlist lacks. */
export const addSongs = (
  { id, name }: PlaylistRef,
  songs: readonly Song[],
  { signal, onProgress }: AddOptions = {},
): Thunk<Promise<AddReport>> => async (dispatch, _, { music }) => {
  const asked = uniqueRecordings(songs)
  const outcome: Outcome = { added: 0, alreadyThere: 0 }
  const noteError = (error: unknown) => { outcome.error = dispatch(classifyError('adding to a playlist', error)) }
  // A song that has left the catalog fails by itself. Any other error would meet the rest too.
  const isStopped = () => signal?.aborted || (outcome.error && outcome.error !== 'failed')

  async function addMissing ({ playlists, checkAllowed, show }: PlaylistWrite) {
    const playlist = playlists.find(each => each.id === id)
    if (!playlist) throw new MusicError('failed')
    const tracks = await dispatch(readTracks(playlist))
    const present = new RecordingSet(tracks.items)
    const missing = asked.filter(song => !present.has(song))
    outcome.alreadyThere = asked.length - missing.length

    const added: Song[] = []
    for (const [done, song] of missing.entries()) {
      if (isStopped()) break
      onProgress?.({ done, total: missing.length })
      try {
        checkAllowed()
        await music.addToPlaylist(id, song.id)
        outcome.added = added.push(song)
      } catch (error) {
        noteError(error)
      }
    }
    if (missing.length > 0) show(showAddedTracks(playlist, tracks, added))
  }

  await dispatch(queueWrite(addMissing)).catch(noteError)
  return report(name, asked.length, outcome)
}
