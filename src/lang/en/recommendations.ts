import type { PickReason } from '@/types/recommendation'

export const recommendations = {
  reason (reason: PickReason): string {
    switch (reason.kind) {
      case 'likedArtist': return reason.artist ? `Because you liked ${reason.artist}` : 'By an artist you liked'
      case 'likedSimilar': return reason.artist ? `Because you liked ${reason.artist}` : 'Similar to songs you liked'
      case 'likedGenre': return `Because you liked ${reason.genre}`
      case 'chosenGenre': return `Because you chose ${reason.genre}`
      case 'explore': return 'Something different'
      case 'new': return 'A new release'
      case 'popular': return 'Popular right now'
      case 'sameArtist': return reason.artist ? `More by ${reason.artist}` : 'By the same artist'
      case 'similarArtist': return `Similar to ${reason.artist}`
      case 'sameGenre': return `More ${reason.genre}`
    }
  },
  moreLike: (title: string) => `More like ${title}`,
  backTo: (feed: string) => `Back to ${feed}`,
  startWith: 'Start with',
  startWithGenre: (genre: string) => `Start with ${genre}`,
  startingGenres: 'Genres to start For You with',
}
