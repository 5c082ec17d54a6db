import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { parseISO } from 'date-fns/parseISO'

const DAYS_IN = { week: 7, month: 30, year: 365 }

/** Takes a year, a year and month, or a full date. */
function released (releaseDate: string): string {
  const [year, month, day] = releaseDate.split('-')
  const date = parseISO(releaseDate)
  const days = differenceInCalendarDays(Date.now(), date)

  if (!month || !(days < DAYS_IN.year)) return `Out in ${year}`
  if (!day) return `Out in ${date.toLocaleDateString('en', { month: 'long', year: 'numeric' })}`
  if (days <= 0) return 'Out today'
  if (days === 1) return 'Out yesterday'
  if (days < 2 * DAYS_IN.week) return `Out ${days} days ago`
  if (days < 2 * DAYS_IN.month) return `Out ${Math.floor(days / DAYS_IN.week)} weeks ago`
  return `Out ${Math.floor(days / DAYS_IN.month)} months ago`
}

export const discover = {
  skip: 'Skip',
  justLiked: 'Just liked',
  nothingLiked: 'Songs you like land here.',
  swiped: {
    like: (title: string) => `Liked ${title}`,
    skip: (title: string) => `Skipped ${title}`,
  },
  released,
  rank: (rank: number) => `#${rank}`,
  justArrived: (note?: string) => note ? `New · ${note}` : 'New',
  newCount: (count: number) => `${count} new`,
  noFeeds: {
    fresh: { title: 'No songs yet', message: 'New releases will show here as soon as the catalog has some.' },
    chart: { title: 'No charts yet', message: 'When the catalog publishes a chart, it will show here.' },
    genre: { title: 'No genres yet', message: 'Genres will show here once the catalog has songs in them.' },
  },
  exhausted: "You've heard everything here. Try another feed.",
  checkAgain: 'Check again',
  failed: "Couldn't load this feed",
  failedHint: 'Something went wrong on the way to the catalog.',
  timeoutHint: 'The catalog took too long to answer.',
  offline: 'New songs need a connection',
  offlineHint: "They'll load as soon as you're back online.",
}
