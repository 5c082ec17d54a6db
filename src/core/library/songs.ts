import { selectLibrarySongs } from '@/store/library/selectors'
import { librarySongsChanged } from '@/store/library/slice'
import { isPresent } from '@/utils/lists'
import { songSearch } from '@/utils/songSearch'
import type { Thunk } from '../context'
import { readList } from './readList'
import { readPages } from './readPages'

/** A library can take a hundred requests, so it is read again only once it is outdated. */
export const loadLibrarySongs = (): Thunk<Promise<void>> => async (dispatch, getState, { music }) => {
  if (selectLibrarySongs(getState()).status === 'ready') return

  async function fetchPage (offset: number) {
    const page = await music.fetchLibrarySongs(offset)
    songSearch.prepare(page.filter(isPresent))
    return page
  }

  await dispatch(readList({ select: selectLibrarySongs, changed: librarySongsChanged, read: offer => readPages(fetchPage, offer) }))
}
