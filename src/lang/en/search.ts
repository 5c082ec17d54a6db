import { formatCount } from '@/utils/format'

export const search = {
  placeholder: 'Search songs and artists',
  blank: { title: 'Find any song', message: 'Search by title or artist, in any language.' },
  noResults: { title: 'No results', message: 'Check the spelling, or try fewer words.' },
  resultCount: (count: number) => formatCount(count, 'result'),
  offline: { title: 'Search needs a connection', message: "It will try again once you're back online." },
  timedOut: { title: 'The search took too long', message: 'Check your connection and try again.' },
  failed: { title: "Couldn't search", message: 'The music service had a problem.' },
}
