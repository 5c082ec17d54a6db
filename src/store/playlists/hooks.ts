import { useSelector } from '../useSelector'
import { selectCanReorder, selectPlaylists, selectPlaylistTracks } from './selectors'

export const usePlaylists = () => useSelector(selectPlaylists)
export const usePlaylistTracks = (id: string) => useSelector(state => selectPlaylistTracks(state, id))
export const useCanReorder = (id: string) => useSelector(state => selectCanReorder(state, id))
