import { isToday } from 'date-fns/isToday'
import { isYesterday } from 'date-fns/isYesterday'
import { formatCount, formatFileSize } from '@/utils/format'

const NOUNS = {
  likes: ['like'],
  skips: ['skip'],
  reactions: ['like or skip', 'likes or skips'],
  history: ['play'],
  hiddenArtists: ['hidden artist'],
  playlistOrders: ['playlist order'],
  mixes: ['mix', 'mixes'],
} satisfies Record<string, [one: string, many?: string]>

type Counts = Partial<Record<keyof typeof NOUNS, number>>

/** "2 likes, 1 skip and 3 plays", or nothing if all are 0. */
function list (counts: Record<string, number | undefined>): string {
  const parts = Object.entries(NOUNS)
    .flatMap(([name, [one, many]]) => counts[name] ? formatCount(counts[name], one, many) : [])
  return [...parts.slice(0, -2), parts.slice(-2).join(' and ')].join(', ')
}

function day (time: string): string {
  if (isToday(time)) return 'today'
  return isYesterday(time) ? 'yesterday' : `on ${new Date(time).toLocaleDateString('en-AU', { dateStyle: 'medium' })}`
}

const percent = (share: number) => `${Math.min(100, Math.floor(share * 100))}%`

const refusal = (cause: string) => `${cause} Nothing was changed.`

export const backup = {
  title: 'Backup',
  backUp: 'Back up to a file',
  neverBackedUp: (likes: number) =>
    likes === 0 ? 'No backup yet' : `No backup yet of ${formatCount(likes, 'like')}`,
  lastBackup: (time: string, newerLikes: number) =>
    `Last made ${day(time)}. ${newerLikes === 0 ? 'No likes' : formatCount(newerLikes, 'like')} since.`,
  restore: 'Restore from a file',
  restoreHint: "Adds to what's here, and erases nothing",
  footnote: 'A backup is the only way to move your likes, skips, history, hidden artists, playlist orders and ' +
    'mixes to a new device. Imported music and purchases are not in it.',

  starting: 'Getting ready…',
  writing: (share: number) => `Writing… ${percent(share)}`,
  checking: (share: number) => `Checking the file… ${percent(share)}`,
  merging: 'Adding to this device…',
  saved: (counts: Counts) => list(counts) ? `Backed up ${list(counts)}` : 'Saved an empty backup',
  restored: (counts: Counts) => list(counts) ? `Added ${list(counts)}` : 'This backup had nothing new to add',
  restoredInPart: (restored: string, leftOut: Counts, firstPlace: string) =>
    `${restored}. Left out ${list(leftOut)} that couldn't be read (see ${firstPlace} in the file).`,

  busy: 'Still working on the last file. Try again in a moment.',
  noSpace: "There isn't enough space for the file. Free some up and try again.",
  tooLargeToWrite: (limit: number) =>
    `The backup would be over ${formatFileSize(limit)}, too large to restore. Clear skips to make it smaller.`,
  stoppedMidway: "Couldn't save all of the backup, and nothing was erased. " +
    'Free up some space, then restore again to add the rest.',
  interrupted: "The restore didn't finish, and nothing was erased. Restore again, and keep Riffdeck open meanwhile.",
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
    noReactions: refusal('That backup is damaged: its list of reactions is missing.'),
    tooLarge: (limit: number) => refusal(`That file is over ${formatFileSize(limit)}, too large to be a backup.`),
    tooManyArtists: refusal('That backup hides more artists than Riffdeck can store.'),
  },
}
