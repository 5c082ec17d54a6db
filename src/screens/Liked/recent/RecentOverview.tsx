import { Overview } from '@/components/song/Overview'
import { t } from '@/lang'
import { RECENT, useRecent } from './useRecent'

export function RecentOverview () {
  const { plays, songs } = useRecent()
  return <Overview songs={songs} origin={RECENT} caption={plays && t.liked.playCount(plays.length)} />
}
