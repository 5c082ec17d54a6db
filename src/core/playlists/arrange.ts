import type { Song } from '@/types/song'

/**
 * Puts tracks in a saved order: known ones in place, new ones after them, removed ones left out.
 * A song may be there twice.
 */
export function arrange (tracks: readonly Song[], order: readonly string[]): Song[] {
  const placesById = new Map<string, number[]>()
  order.forEach((id, place) => placesById.set(id, [...placesById.get(id) ?? [], place]))

  return tracks
    .map((song, index) => ({ song, place: placesById.get(song.id)?.shift() ?? order.length + index }))
    .sort((a, b) => a.place - b.place)
    .map(({ song }) => song)
}
