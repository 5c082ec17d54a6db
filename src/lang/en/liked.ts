import { formatCount } from '@/utils/format'

export const liked = {
  liked: 'Liked',
  recent: 'Recent',
  search: (count: number) => `Search ${formatCount(count, 'liked song')}`,
  noLikes: { title: 'Swipe right on songs you love', message: "They'll be kept here, newest first." },
  noPlays: { title: 'Nothing played yet', message: 'Songs show up here as you hear them.' },
  findMusic: 'Find music',
  noMatches: { title: 'No matches', message: 'None of your liked songs has that title or artist.' },
  likesUnreadable: { title: "Couldn't load your likes", message: 'Nothing has been lost.' },
  playsUnreadable: { title: "Couldn't load your history", message: 'Nothing has been lost.' },
  likeCount: (count: number) => formatCount(count, 'liked song'),
  playCount: (count: number) => formatCount(count, 'recent play'),
  remove: 'Remove from Recent',
  addAll: 'Add all to a playlist',
  exportCsv: 'Export as CSV',
  playlistName: 'Riffdeck Likes',
  exported: (count: number) => `Exported ${formatCount(count, 'song')}`,
}
