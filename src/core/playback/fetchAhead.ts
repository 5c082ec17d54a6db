import { SONGS_AHEAD } from '@/config/limits'
import { selectCards } from '@/store/feeds/selectors'
import { selectIsOffline } from '@/store/network/selectors'
import { selectIsCurrent, selectModeFor } from '@/store/player/selectors'
import { selectIndexAt, selectList } from '@/store/queue/selectors'
import type { RootState } from '@/store/reducer'
import type { Song } from '@/types/song'
import { isPresent, range } from '@/utils/lists'
import type { Thunk } from '../context'

/** The cards count even while a list plays, since a swipe can take over at any time. */
export function selectSongsAhead (state: RootState): Song[] {
  if (selectIsOffline(state)) return []
  const inList = range(1, SONGS_AHEAD + 1).map(step => selectList(state)?.songs[selectIndexAt(state, step) ?? -1])
  return [...inList.filter(isPresent), ...selectCards(state).map(card => card.song)]
    .filter(song => song.source === 'catalog' && !selectIsCurrent(state, song.id))
}

export const fetchAhead = (): Thunk => (_, getState, { lookahead, device }) => {
  const songs = selectSongsAhead(getState())
  lookahead.prepare(songs.flatMap(song => {
    const mode = selectModeFor(getState(), song)
    return mode === 'preview' || mode === 'full' ? [{ song, mode }] : []
  }))
  for (const { artworkUrl } of songs) {
    if (artworkUrl) void device.prefetchImage(artworkUrl)
  }
}
