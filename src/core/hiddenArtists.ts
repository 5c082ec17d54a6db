import { t } from '@/lang'
import { selectHiddenArtists, selectIsHidden } from '@/store/hiddenArtists/selectors'
import { hiddenArtistsChanged } from '@/store/hiddenArtists/slice'
import { undoEnded } from '@/store/reactions/slice'
import type { Song } from '@/types/song'
import { artistKey, withoutGuests } from '../../common/matching/songKeys'
import type { Thunk } from './context'
import { changeDeck } from './deck/play'
import { fillDeck } from './deck/fillDeck'
import { withdrawSongs } from './feeds/queues'
import { rereadFeeds } from './feeds/storedCursors'
import { notify } from './notices'

/** Keeps these artists out of every feed, and returns how many were not hidden yet. */
export const hideArtists = (names: readonly string[]): Thunk<number> => (dispatch, getState) => {
  const hidden = selectHiddenArtists(getState())
  const added = new Map(names.map(name => [artistKey(name), name]))
  hidden.forEach(name => added.delete(artistKey(name)))

  dispatch(hiddenArtistsChanged([...added.values(), ...hidden]))
  dispatch(undoEnded())
  dispatch(changeDeck(() => dispatch(withdrawSongs(selectIsHidden(getState())))))
  void dispatch(fillDeck())
  return added.size
}

export const hideArtist = (song: Song): Thunk => dispatch => {
  const name = withoutGuests(song.artist)
  dispatch(hideArtists([name]))
  dispatch(notify(t.notices.artistHidden(name)))
}

export const unhideArtist = (name: string): Thunk<Promise<void>> => async (dispatch, getState) => {
  dispatch(hiddenArtistsChanged(selectHiddenArtists(getState()).filter(hidden => hidden !== name)))
  // If storage can't be read now, the artist still returns in new pages.
  await dispatch(rereadFeeds()).catch(() => {})
  await dispatch(fillDeck())
}
