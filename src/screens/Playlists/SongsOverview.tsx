import { Overview } from '@/components/song/Overview'
import { t } from '@/lang'
import { LIBRARY, type SongSearch } from './useSongSearch'

export function SongsOverview ({ library, matches, isSearched }: SongSearch) {
  if (library.items.length === 0) return null
  return <Overview songs={matches} origin={LIBRARY} caption={isSearched ? t.common.matchCount(matches.length) : t.common.songCount(matches.length)} />
}
