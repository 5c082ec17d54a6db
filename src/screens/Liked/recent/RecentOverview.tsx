import { t } from '@/lang'
import { Overview } from '../Overview'
import { RECENT, useRecentSongs } from './useRecentSongs'

export function RecentOverview () {
  const songs = useRecentSongs()
  return songs.length > 0 && <Overview songs={songs} origin={RECENT} caption={t.liked.playCount(songs.length)} />
}
