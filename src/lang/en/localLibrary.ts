import { MAX_IMPORT_BYTES, MAX_TRACK_NAME_LENGTH } from '@/config/imports'
import type { LocalTrack } from '@/types/localTrack'
import { formatCount, formatDuration, formatFileSize, formatNumber } from '@/utils/format'

export const localLibrary = {
  import: 'Import',
  pickerFailed: "Couldn't open the file picker. Try again.",
  locked: {
    title: 'Your music, anywhere',
    terms: 'One purchase. No subscription.',
    benefits: ['Import MP3, WAV and M4A files', 'Play with no connection', 'Rename, sort and search'],
    toImport: 'Buy once to start importing.',
    toPlay: 'Unlock Offline Library to play your files',
  },

  empty: { title: 'Import MP3, WAV or M4A files', message: 'Your own music stays on this device and plays with no connection.' },
  unreadable: { title: "Couldn't open your library", message: 'Your files are safe. Try again.' },
  noMatches: { title: 'No matching tracks', message: 'Try another name or artist.' },
  search: 'Search tracks',
  count: (count: number) => formatCount(count, 'track'),
  total: (count: number, bytes: number) => `${formatCount(count, 'track')} · ${formatFileSize(bytes)}`,
  sort: 'Sort',
  sortBy: { title: 'Sort by', date: 'Date added', name: 'Name' },

  details: ({ durationMs, sizeBytes, format }: LocalTrack) =>
    [durationMs && formatDuration(durationMs), formatFileSize(sizeBytes), format.toUpperCase()].filter(Boolean).join(' · '),
  untitled: 'Untitled',
  unknownArtist: 'Unknown artist',
  fileMissing: 'File missing',

  rename: {
    action: 'Rename',
    title: 'Rename track',
    label: 'Name',
    empty: 'Enter a name.',
    tooLong: `Use ${MAX_TRACK_NAME_LENGTH} characters or fewer.`,
  },
  delete: {
    action: 'Delete',
    title: 'Delete this track?',
    message: (name: string) => `“${name}” will be deleted from Riffdeck. The file you imported it from isn't touched.`,
  },
  removeMissing: {
    action: 'Remove',
    title: 'Remove this track?',
    message: (name: string) => `The file for “${name}” is no longer on this device. Import it again to play it.`,
  },

  batch: {
    progress: (place: number, total: number) => `Importing ${formatNumber(place)} of ${formatNumber(total)}`,
    cancelling: 'Cancelling…',
    summary: (imported: number, total: number) => `Imported ${imported < total ? `${formatNumber(imported)} of ` : ''}${formatCount(total, 'file')}`,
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
