import { formatCount, formatFileSize } from '@/utils/format'

type Counts = Record<'likes' | 'skips' | 'plays' | 'hiddenArtists' | 'playlistOrders', number>

/** "2 likes, 1 skip and 3 plays", or nothing if all are 0. */
function list ({ likes, skips, plays, hiddenArtists, playlistOrders }: Counts): string {
  const parts = Object.entries({ like: likes, skip: skips, play: plays, 'hidden artist': hiddenArtists, 'playlist order': playlistOrders })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
  return [...parts.slice(0, -2), parts.slice(-2).join(' and ')].join(', ')
}

const refusal = (cause: string) => `${cause} Nothing was changed.`

export const backup = {
  title: 'Backup',
  backUp: 'Back up to a file',
  backUpHint: 'Likes, skips, history, hidden artists and playlist orders',
  restore: 'Restore from a file',
  restoreHint: "Adds to what's here, and erases nothing",
  footnote: 'A backup is the only way to move these to a new device. Imported music and purchases are not in it.',

  starting: 'Getting ready…',
  writing: (songs: number) => `Writing… ${formatCount(songs, 'song')}`,
  checking: (share: number) => `Checking the file… ${Math.floor(share * 100)}%`,
  merging: 'Adding to this device…',
  saved: (counts: Counts) => list(counts) ? `Backed up ${list(counts)}` : 'Saved an empty backup',
  restored: (counts: Counts) => list(counts) ? `Added ${list(counts)}` : 'This backup had nothing new to add',

  busy: 'Still working on the last file. Try again in a moment.',
  noSpace: "There isn't enough space for the file. Free some up and try again.",
  tooLargeToWrite: (limit: number) => `The backup would be over ${formatFileSize(limit)}, too large to restore. Clear skips to make it smaller.`,
  stoppedMidway: "Couldn't save all of the backup, and nothing was erased. Free up some space, then restore again to add the rest.",
  failed: {
    backUp: "Couldn't save the backup. Try again.",
    restore: refusal("Couldn't read that file."),
    exportLikes: "Couldn't export your likes. Try again.",
  },
  refusals: {
    empty: refusal('That file is empty.'),
    notABackup: refusal("That file isn't a Riffdeck backup, or wasn't saved as UTF-8."),
    newer: refusal('That backup is from a newer version of Riffdeck, so update the app first.'),
    cutOff: refusal('That backup is cut off before its end, so try copying it again.'),
    garbled: refusal("That backup is damaged: it isn't valid JSON in UTF-8."),
    badValue: (place: string) => refusal(`That backup is damaged at ${place}, where a value is missing or invalid.`),
    tooLarge: (limit: number) => refusal(`That file is over ${formatFileSize(limit)}, too large to be a backup.`),
    tooManyArtists: refusal('That backup hides more artists than Riffdeck can store.'),
  },
}
