import type { PickReason } from '@/types/feed'

export const discover = {
  skip: 'Skip',
  justLiked: 'Just liked',
  nothingLiked: 'Songs you like land here.',
  swiped: {
    like: (title: string) => `Liked ${title}`,
    skip: (title: string) => `Skipped ${title}`,
  },
  exhausted: "You've heard everything here. Try another feed.",
  checkAgain: 'Check again',
  failed: "Couldn't load this feed",
  failedHint: 'Something went wrong on the way to the catalog.',
  timeoutHint: 'The catalog took too long to answer.',
  offline: 'New songs need a connection',
  offlineHint: "They'll load as soon as you're back online.",
  reason (reason: PickReason): string {
    switch (reason.kind) {
      case 'artist':
      case 'similar': return `Because you liked ${reason.artist}`
      case 'genre': return `Because you liked ${reason.genre}`
      case 'explore': return 'Something different'
      case 'popular': return 'New or popular right now'
    }
  },
}
