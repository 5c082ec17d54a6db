import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { formatCount } from '@/utils/format'

export const liked = {
  liked: 'Liked',
  recent: 'Recent',
  search: (count: number) => `Search ${formatCount(count, 'liked song')}`,
  searchRecent: (count: number) => `Search ${formatCount(count, 'recent play')}`,
  noLikes: { title: 'Swipe right on songs you love', message: "They'll be kept here, newest first." },
  noPlays: { title: 'Nothing played yet', message: 'Songs show up here as you hear them.' },
  findMusic: 'Find music',
  noMatches: { title: 'No matches', message: 'Try another title, artist, album or genre, or another filter.' },
  likesUnreadable: { title: "Couldn't load your likes", message: 'Nothing has been lost.' },
  playsUnreadable: { title: "Couldn't load your history", message: 'Nothing has been lost.' },
  likeCount: (count: number) => formatCount(count, 'liked song'),
  playCount: (count: number) => formatCount(count, 'recent play'),

  /** The heading for what was liked or played at this time. */
  period (at: string): string {
    const daysAgo = differenceInCalendarDays(Date.now(), at)
    if (daysAgo === 0) return 'Today'
    if (daysAgo === 1) return 'Yesterday'
    return daysAgo > 0 && daysAgo < 7 ? 'Past week' : format(at, 'MMMM yyyy')
  },
  sort: 'Sort',
  sortBy: 'Sort by',
  orders: { newest: 'Newest first', oldest: 'Oldest first', title: 'Title', artist: 'Artist', album: 'Album' },
  all: 'All',
  genreFilter: 'Filter by genre',
  reactionFilter: 'Filter by like or skip',
  likes: 'Likes',
  skips: 'Skips',
  skipped: 'Skipped',

  selectSongs: 'Select songs',
  remove: 'Remove from Recent',
  addAll: 'Add all to a playlist',
  exportCsv: 'Export as CSV',
  playlistName: 'Riffdeck Likes',
  exported: (count: number) => `Exported ${formatCount(count, 'song')}`,
}
