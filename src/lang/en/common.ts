import { formatCount } from '@/utils/format'

export const common = {
  retry: 'Retry',
  cancel: 'Cancel',
  close: 'Close',
  undo: 'Undo',
  loading: 'Loading',
  clearSearch: 'Clear search',
  playAll: 'Play all',
  shuffle: 'Shuffle',
  like: 'Like',
  unlike: 'Unlike',
  addToPlaylist: 'Add to Playlist',
  hideArtist: 'Hide artist',
  offline: "You're offline",
  offlineLibrary: 'Offline Library',
  songCount: (count: number) => formatCount(count, 'song'),
  matchCount: (count: number) => formatCount(count, 'match', 'matches'),
  songBy: (title: string, artist: string) => `${title} by ${artist}`,
  moreFor: (name: string) => `More options for ${name}`,
}
