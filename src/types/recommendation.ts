/** Why a card was picked. An artist is named only where the name is certainly whole, and not part of a band's. */
export type PickReason =
  // For You
  | { kind: 'likedArtist', artist?: string }
  | { kind: 'likedSimilar', artist?: string }
  | { kind: 'likedGenre', genre: string }
  | { kind: 'chosenGenre', genre: string }
  | { kind: 'explore' | 'new' | 'popular' }
  // More like this
  | { kind: 'sameArtist', artist?: string }
  | { kind: 'similarArtist', artist: string }
  | { kind: 'sameGenre', genre: string }
