import { selectStorefront } from '@/store/auth/selectors'
import type { Song } from '@/types/song'
import type { Thunk } from './context'

/** Rejects with a `MusicError`. */
export const searchCatalog = (term: string): Thunk<Promise<Song[]>> => (_, getState, { music }) => music.search(term, selectStorefront(getState()))
