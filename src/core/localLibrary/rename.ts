import { MAX_TRACK_NAME_LENGTH } from '@/config/imports'
import { t } from '@/lang'
import { songOf } from '@/utils/localSongs'
import { countCharacters } from '../../../common/matching/text'
import type { Thunk } from '../context'
import { replaceSong } from '../playback/replaceSong'
import { updateTrack } from './updateTrack'

/** Resolves to what is wrong, if anything. */
export const renameTrack = (id: string, name: string): Thunk<Promise<string | undefined>> => async dispatch => {
  const displayName = name.trim()
  if (!displayName) return t.localLibrary.rename.empty
  if (countCharacters(displayName) > MAX_TRACK_NAME_LENGTH) return t.localLibrary.rename.tooLong

  const track = await dispatch(updateTrack(id, { displayName }))
  if (!track) return t.localLibrary.unreadable.title
  await dispatch(replaceSong(songOf(track)))
}
