import { selectPlaylists } from '@/store/playlists/selectors'
import { playlistsChanged } from '@/store/playlists/slice'
import type { Thunk } from '../context'
import { readList } from '../library/readList'

export const loadPlaylists = (): Thunk<Promise<void>> => async (dispatch, _, { music }) => {
  await dispatch(readList({ select: selectPlaylists, changed: playlistsChanged, read: () => music.listPlaylists() }))
}
