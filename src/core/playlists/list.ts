import { selectIsSubscriber } from '@/store/auth/selectors'
import { selectQueueOrigin } from '@/store/queue/selectors'
import { listChanged } from '@/store/queue/slice'
import type { RootState } from '@/store/reducer'
import { remoteLists } from '@/store/remoteLists'
import type { PlaylistRef } from '@/types/music'
import type { Thunk } from '../context'
import { type Listing, queryOf, resultOf } from '../remoteLists'

const fetchPlaylists = (): Thunk<Promise<Listing<PlaylistRef>>> => async (_dispatch, _getState, { music }) =>
  ({ items: await music.listPlaylists() })

const api = remoteLists.injectEndpoints({
  endpoints: build => ({ playlists: build.query<Listing<PlaylistRef>, void>(queryOf(fetchPlaylists)) }),
})

export const playlistsQuery = api.endpoints.playlists

const selectResult = playlistsQuery.select()
const refetch = () => playlistsQuery.initiate(undefined, { subscribe: false, forceRefetch: true })

export const originOf = ({ id, name }: Pick<PlaylistRef, 'id' | 'name'>) => ({ kind: 'playlist', id, name } as const)

export const selectPlaylist = (state: RootState, id: string): PlaylistRef | undefined =>
  selectResult(state).data?.items.find(playlist => playlist.id === id)

/** Asks the service afresh. It rejects with a `MusicError`. */
export const readPlaylists = (): Thunk<Promise<readonly PlaylistRef[]>> => async dispatch =>
  (await resultOf(dispatch(refetch()))).items

/** The answer goes to the screens that show the list, and so does a failure. */
export const refreshPlaylists = (): Thunk => (dispatch, getState) => {
  if (selectIsSubscriber(getState())) void dispatch(refetch())
}

/** Shows a write at once. A read that began before it can't undo it. */
export const showPlaylist = (playlist: PlaylistRef): Thunk => (dispatch, getState) => {
  const known = selectResult(getState()).data?.items ?? []
  const byId = new Map([...known, playlist].map(each => [each.id, each]))
  const entry = { endpointName: 'playlists', arg: undefined, value: { items: [...byId.values()] } } as const
  dispatch(api.util.upsertQueryEntries([entry], { ignoreEarlierFetches: true }))
}

export function selectQueuedPlaylist (state: RootState): PlaylistRef | undefined {
  const origin = selectQueueOrigin(state)
  return origin?.kind === 'playlist' ? selectPlaylist(state, origin.id) : undefined
}

/** The queue takes its playlist's name, wherever that was changed. */
export const renameQueue = (): Thunk => (dispatch, getState) => {
  const playlist = selectQueuedPlaylist(getState())
  if (playlist) dispatch(listChanged({ list: originOf(playlist) }))
}
