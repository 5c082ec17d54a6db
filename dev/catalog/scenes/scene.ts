import type { GenreId } from '../../../common/feeds/genres'

/** The invented people and words of one genre. */
export interface Scene {
  artists: string[]
  /** How many of `artists`, from the first, are Australian. */
  australians: number
  /** Where its listeners also wander. */
  neighbour: GenreId
  /** The newest songs, in order. */
  titles: string[]
  /** Any opening and any ending make a title. */
  openings: string[]
  endings: string[]
}

export const list = (text: string): string[] => text.trim().split(/\s*[|\n]\s*/)
