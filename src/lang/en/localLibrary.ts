import { MAX_IMPORT_BYTES } from '@/config/imports'
import { formatCount, formatFileSize, formatNumber } from '@/utils/format'

const MINUTE_MS = 60_000
const NO_BREAK_SPACE = '\u00a0'

const tracks = (count: number) => formatCount(count, 'track')

function playingTime (ms: number): string {
  if (ms < MINUTE_MS) return `${Math.ceil(ms / 1000)} sec`
  const minutes = Math.round(ms / MINUTE_MS)
  return minutes < 60 ? `${minutes} min` : `${formatNumber(Math.floor(minutes / 60))} hr ${minutes % 60} min`
}

export const localLibrary = {
  import: 'Import',
  pickerFailed: "Couldn't open the file picker. Try again.",
  locked: {
    title: 'Your music, anywhere',
    terms: 'One purchase. No subscription.',
    benefits: ['Import MP3, WAV and M4A files', 'Play with no connection', 'Albums, mixes and lyrics'],
    toImport: 'Buy once to start importing.',
    toPlay: 'Unlock Offline Library to play your files',
  },

  empty: {
    title: 'Import MP3, WAV or M4A files',
    message: 'Your own music stays on this device and plays with no connection.',
  },
  unreadable: { title: "Couldn't open your library", message: 'Your files are safe. Try again.' },

  tracks: {
    label: 'Tracks',
    search: 'Search tracks',
    count: tracks,
    noMatches: { title: 'No matching tracks', message: 'Try another name, artist, album or file name.' },
  },
  groups: {
    localAlbum: {
      label: 'Albums',
      search: 'Search albums',
      count: (count: number) => formatCount(count, 'album'),
      noMatches: { title: 'No matching albums', message: 'Try another album or artist.' },
      gone: 'This album is no longer in your library',
    },
    localArtist: {
      label: 'Artists',
      search: 'Search artists',
      count: (count: number) => formatCount(count, 'artist'),
      noMatches: { title: 'No matching artists', message: 'Try another name.' },
      gone: 'This artist is no longer in your library',
    },
    mix: {
      label: 'Mixes',
      search: 'Search mixes',
      count: (count: number) => formatCount(count, 'mix', 'mixes'),
      noMatches: { title: 'No matching mixes', message: 'Try another name.' },
      gone: 'This mix has been deleted',
    },
  },
  noAlbums: { title: 'No albums yet', message: "Your files don't name their albums. Edit a track to give it one." },
  backToLibrary: 'Back to your library',

  counting: 'Counting…',
  sort: 'Sort',
  sortBy: { title: 'Sort by', date: 'Date added', name: 'Name' },
  columns: { title: 'Title', album: 'Album', time: 'Time', size: 'Size', format: 'Type' },
  /** Leaves out what is unknown. */
  facts: (...facts: Array<string | undefined>) => facts.filter(Boolean).join(' · '),
  playingTime: (ms: number) => playingTime(ms).replace(/ /g, NO_BREAK_SPACE),
  disc: (number: number) => `Disc ${number}`,
  untitled: 'Untitled',
  unknownArtist: 'Unknown artist',
  variousArtists: 'Various Artists',
  fileMissing: 'File missing',

  goToAlbum: 'Go to album',
  goToArtist: 'Go to artist',
  rename: { action: 'Rename', title: 'Rename track' },
  edit: {
    action: 'Edit',
    title: 'Edit track',
    fields: { name: 'Name', artist: 'Artist', album: 'Album' },
    note: "The file itself isn't changed.",
    save: 'Save',
    gone: 'This track has been deleted.',
  },
  delete: {
    action: 'Delete',
    title: (count: number) => count === 1 ? 'Delete this track?' : `Delete ${tracks(count)}?`,
    one: (name: string) => `“${name}” will be deleted from Riffdeck. The file you imported it from isn't touched.`,
    several: "They will be deleted from Riffdeck. The files you imported them from aren't touched.",
  },
  removeMissing: {
    action: 'Remove',
    title: 'Remove this track?',
    message: (name: string) => `The file for “${name}” is no longer on this device. Import it again to play it.`,
  },

  mixes: {
    favourites: 'Favourites',
    favourite: 'Favourite',
    unfavourite: 'Unfavourite',
    add: 'Add to mix',
    remove: 'Remove from mix',
    removeShort: 'Remove',
    new: 'New mix',
    name: 'Mix name',
    create: 'Create',
    rename: 'Rename mix',
    delete: 'Delete mix',
    confirmDelete: {
      title: 'Delete this mix?',
      message: (name: string) => `“${name}” will be deleted. Its tracks stay in your library.`,
    },
    exists: (name: string) => `You already have a mix called “${name}”`,
    addedTo: (name: string, count: number) => count === 1 ? `Added to ${name}` : `Added ${tracks(count)} to ${name}`,
    alreadyIn: (name: string) => `Already in ${name}`,
    empty: { title: 'Nothing in this mix yet', message: "Choose Add to mix in a track's menu." },
    noFavourites: { title: 'No favourites yet', message: 'Tap the heart on a track you love.' },
    awaited: (count: number) => ({
      title: `${tracks(count)} not imported yet`,
      message: 'Import the same files, and they join this mix.',
    }),
    awaitFiles: 'Your mixes are saved. Import the same files to play them again.',
  },

  lyrics: {
    seekHint: 'Plays from this line',
    none: { title: 'No lyrics in this file', message: "Lyrics show here when a file's tags hold them." },
  },

  batch: {
    progress: (place: number, total: number) => `Importing ${formatNumber(place)} of ${formatNumber(total)}`,
    cancelling: 'Cancelling…',
    summary: (imported: number, total: number) =>
      `Imported ${imported < total ? `${formatNumber(imported)} of ` : ''}${formatCount(total, 'file')}`,
    dismiss: 'Dismiss',
    outcomes: {
      imported: 'Imported',
      unsupported: 'Unsupported format',
      tooLarge: `Larger than ${formatFileSize(MAX_IMPORT_BYTES)}`,
      duplicate: 'Already in your library',
      noSpace: 'Not enough space on this device',
      unreadable: "Couldn't read this file",
      cancelled: 'Cancelled',
    },
  },
}
