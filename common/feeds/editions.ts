import type { Song } from '@/types/song'
import { isSameRecording } from '../matching/recordings'

/** A song with no preview in the listener's region gives its place, and its rank, to an edition that has one. */
export function playableEdition (song: Song, candidates: readonly Song[]): Song {
  if (song.previewUrl) return song
  const edition = candidates.find(candidate => candidate.previewUrl && isSameRecording(song, candidate))
  return edition ? { ...edition, chartRank: song.chartRank } : song
}
