import { formatCount } from '@/utils/format'

export const artist = {
  songCount: (count: number, isAll: boolean) => `${isAll ? '' : 'More than '}${formatCount(count, 'song')}`,
  topSongs: 'Top songs',
  moreSongs: 'More songs',
  similar: 'Similar artists',
  unhide: 'Unhide artist',
  hidden: 'Hidden from your feeds',
  noSongs: { title: 'No songs by this artist', message: "The catalog doesn't have any of their songs right now." },
  failed: { title: "Couldn't load this artist", message: 'Something went wrong on the way to the catalog.' },
  timedOut: { title: "Couldn't load this artist", message: 'The catalog took too long to answer.' },
  offline: { title: 'Artists need a connection', message: "This page will load as soon as you're back online." },
}
