import { MORE_LIKE_THIS } from '@/config/feeds'
import { selectStorefront } from '@/store/auth/selectors'
import { selectSeed, selectSources } from '@/store/feeds/selectors'
import { selectIsOffline } from '@/store/network/selectors'
import { selectIsStartingCold, selectRelated } from '@/store/recommendations/selectors'
import { patienceChanged, relatedReceived } from '@/store/recommendations/slice'
import type { RootState } from '@/store/reducer'
import { artistChoices } from '../../../common/matching/artists'
import type { Thunk } from '../context'
import { fillFeed } from '../feeds/fillFeed'
import { trackFetch } from '../feeds/trackFetch'
import { dealIfShort, dealPicks } from './deal'

/** A source is topped up below this, so that the ranker has about a hundred songs of each genre to choose from. */
const MIN_QUEUED = 75
/** The first cards are better when picked from every source, but a slow source holds them up for only this long. */
const PATIENCE_MS = { forYou: 500, moreLikeThis: 3000 }
/** "A & B" may be a band or two artists, which makes three names to ask about. */
const MAX_SEED_ARTISTS = 3

/** The song of More like this, while the catalog has yet to be asked about its artists. */
const selectUnreadSeed = (state: RootState) => selectRelated(state) ? undefined : selectSeed(state)

/** Names only the artists of the song that the listener opened. The answers bring similar artists' songs too. */
const fetchRelated = (): Thunk<Promise<void>> => async (dispatch, getState, { music }) => {
  if (!selectUnreadSeed(getState()) || selectIsOffline(getState())) return

  await dispatch(trackFetch(MORE_LIKE_THIS.id, async isOutdated => {
    // The listener may start from another song while an answer is on its way.
    for (let seed = selectUnreadSeed(getState()); seed && !isOutdated(); seed = selectUnreadSeed(getState())) {
      const names = artistChoices(seed).slice(0, MAX_SEED_ARTISTS)
      const pages = await Promise.all(names.map(name => music.fetchArtist(name, selectStorefront(getState()))))
      if (seed !== selectSeed(getState()) || isOutdated()) continue

      const similar = pages.flatMap(page => page.similar)
      const songs = [...pages, ...similar].flatMap(artist => artist.songs)
      dispatch(relatedReceived({ similarArtists: similar.map(artist => artist.name), songs }))
      await dispatch(dealPicks())
    }
  }))
}

const startPatience = (): Thunk => (dispatch, getState, { timers }) => {
  const patienceMs = selectSeed(getState()) ? PATIENCE_MS.moreLikeThis : PATIENCE_MS.forYou
  dispatch(patienceChanged(true))
  timers.set('firstDeal', patienceMs, () => dispatch(patienceChanged(false)))
}

/** Has the sources of For You or More like this fetch what they need, and deals as each one answers. */
export const fillPicks = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  if (selectIsStartingCold(getState()) && !getState().recommendations.isPatient) dispatch(startPatience())

  const sources = selectSources(getState())
  const related = dispatch(fetchRelated())
  await Promise.all(sources.map(feed => dispatch(fillFeed(feed, { isStoredOnly: true }))))
  const fetches = [related, ...sources.map(feed => dispatch(fillFeed(feed, { minQueued: MIN_QUEUED })))]

  await dispatch(dealPicks())
  await Promise.all(fetches.map(fetch => fetch.then(() => dispatch(dealIfShort()))))
}
