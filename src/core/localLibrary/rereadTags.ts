import { selectIsMissing, selectTrack, selectTracks } from '@/store/localLibrary/selectors'
import type { LocalTrack } from '@/types/localTrack'
import type { AudioTags } from '@/types/tags'
import { chunk } from '@/utils/lists'
import type { Thunk } from '../context'
import { hasOldTags, withTags } from './describeFile'
import { readTagsAt } from './trackFiles'
import { updateTracks } from './tracks'

const TRACKS_PER_WRITE = 25

const reread = (tracks: LocalTrack[]): Thunk<Promise<void>> => async (dispatch, getState, context) => {
  const found = new Map<string, AudioTags>()
  for (const { id, fileUri } of tracks) {
    if (!selectTrack(getState(), id) || selectIsMissing(getState(), id)) continue
    try {
      found.set(id, { ...await readTagsAt(context, fileUri), cover: undefined })
    } catch (error) {
      context.log.error('reading the tags of an earlier import', error)
    }
  }

  // A track may have been edited or deleted while the files were read.
  const updated = selectTracks(getState()).filter(track => found.has(track.id))
  if (updated.length > 0) await dispatch(updateTracks(updated.map(track => withTags(track, found.get(track.id)))))
}

/** Gives tracks that an earlier release imported the fields that it didn't read. The next load goes on from a kill. */
export const rereadOldTags = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const outdated = selectTracks(getState()).filter(hasOldTags)
  for (const tracks of chunk(outdated, TRACKS_PER_WRITE)) await dispatch(reread(tracks))
}
