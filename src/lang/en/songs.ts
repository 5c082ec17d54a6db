import { formatNumber } from '@/utils/format'

/** A song's row and menu, and the selection of several rows. */
export const songs = {
  removed: 'No longer available',
  withStatus: (status: string, artist: string) => `${status} · ${artist}`,
  moreLikeThis: 'More like this',
  goToArtist: 'Go to artist',
  share: 'Share',
  open: 'Open',
  copy: 'Copy',
  copyNote: 'Title and artist',
  copied: 'Copied to the clipboard',
  tooManyToShare: "That's too many songs to share at once. Select fewer, or export Liked as CSV.",
  linkFailed: "Couldn't open the link",
  play: 'Play',
  queue: 'Queue',
  playlist: 'Playlist',
  select: 'Select',
  selectAll: 'Select all',
  selectNone: 'Select none',
  selection: 'Selected songs',
  endSelection: 'Cancel selection',
  selectedCount: (count: number) => count === 0 ? 'Select songs' : `${formatNumber(count)} selected`,
}
