import { Overview } from '@/components/song/Overview'
import { t } from '@/lang'
import { LIBRARY, type SongSearch } from './useSongSearch'

export function SongsOverview ({ library, matches, isSearched }: SongSearch) {
  const count = isSearched ? t.common.matchCount : t.common.songCount
  return <Overview songs={matches} origin={LIBRARY} caption={library.items.length > 0 ? count(matches.length) : undefined} />
}
