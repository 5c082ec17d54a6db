import { t } from '@/lang'
import { selectActiveFeed, selectTopCard } from '@/store/feeds/selectors'
import { selectHiddenArtists, selectIsHidden } from '@/store/hiddenArtists/selectors'
import { hiddenArtistsChanged } from '@/store/hiddenArtists/slice'
import { undoEnded } from '@/store/reactions/slice'
import type { MenuItem } from '@/types/navigation'
import type { HiddenCard } from '@/types/notice'
import type { Song } from '@/types/song'
import { artistChoices, artistKey } from '../../../common/matching/artists'
import type { Thunk } from '../context'
import { fillDeck } from '../deck/fillDeck'
import { offerable } from '../feeds/filter'
import { returnCard, withdrawSongs } from '../feeds/queues'
import { notify } from '../notices'
import { restartFeeds } from './bulk'

/** Keeps these artists out of every feed, and returns those that were not hidden yet. */
export const hideArtists = (names: readonly string[]): Thunk<string[]> => (dispatch, getState) => {
  const hidden = selectHiddenArtists(getState())
  const added = new Map(names.map(name => [artistKey(name), name]))
  hidden.forEach(name => added.delete(artistKey(name)))

  dispatch(hiddenArtistsChanged([...added.values(), ...hidden]))
  dispatch(undoEnded())
  dispatch(withdrawSongs(selectIsHidden(getState())))
  void dispatch(fillDeck())
  return [...added.values()]
}

export const hideArtistNamed = (name: string): Thunk => (dispatch, getState) => {
  const top = selectTopCard(getState())
  const artists = dispatch(hideArtists([name]))
  const wasTopHidden = top && selectIsHidden(getState())(top.song)
  const card = wasTopHidden ? { card: top, feedId: selectActiveFeed(getState()).id } : undefined
  dispatch(notify(t.notices.artistHidden(name), { artists, card }))
}

/** A credit such as "A & B" may be one band or two artists, so the listener is asked which they mean. */
export const hideArtist = (song: Song): Thunk => (dispatch, _, { navigator }) => {
  const items = artistChoices(song).map((name): MenuItem =>
    ({ icon: 'eye-off-outline', label: name, onPress: () => dispatch(hideArtistNamed(name)) }))
  if (items.length > 1) navigator.open('Menu', { ...t.settings.hiddenArtists.question, items })
  else items[0]?.onPress()
}

const unhideArtists = (names: readonly string[]): Thunk<Promise<void>> => async (dispatch, getState) => {
  const keys = names.map(artistKey)
  dispatch(hiddenArtistsChanged(selectHiddenArtists(getState()).filter(name => !keys.includes(artistKey(name)))))
  await dispatch(restartFeeds())
}

export const unhideArtist = (name: string): Thunk<Promise<void>> => dispatch => {
  dispatch(notify(t.settings.hiddenArtists.unhidden(name)))
  return dispatch(unhideArtists([name]))
}

const returnHiddenCard = ({ card, feedId }: HiddenCard): Thunk<Promise<void>> => async (dispatch, getState) => {
  const [song] = await dispatch(offerable([card.song]))
  if (song && feedId === selectActiveFeed(getState()).id) dispatch(returnCard(card))
}

export const undoHiding = (names: readonly string[], card?: HiddenCard): Thunk<Promise<void>> =>
  async (dispatch, _, { log }) => {
    const unhidden = dispatch(unhideArtists(names))
    if (card) await dispatch(returnHiddenCard(card)).catch(error => log.error('returning a card', error))
    await unhidden
  }
