import { formatCount, formatNumber } from '@/utils/format'

type AddCounts = Record<'added' | 'alreadyThere' | 'notAdded', number>

const QUOTED_CHARACTERS = 32

/** A long name is cut short, so that a toast has room for what follows it. */
function quote (name: string): string {
  const characters = Array.from(name)
  if (characters.length <= QUOTED_CHARACTERS) return `“${name}”`
  return `“${characters.slice(0, QUOTED_CHARACTERS).join('').trimEnd()}…”`
}

const serviceProblems = {
  unreachable: "Couldn't reach the music service. Check your connection and try again.",
  timeout: 'The music service took too long to answer. Try again.',
  refused: 'The music service turned this down. Check your subscription.',
  syncOff: 'Turn on library sync in your device settings, then try again.',
}

export const playlists = {
  access: {
    notDetermined: {
      title: 'Connect your music service',
      message: 'With a subscription you get full songs, your playlists and your library.',
    },
    denied: {
      title: 'Music access is turned off',
      message: 'Allow it in your device settings to get full songs, playlists and your library.',
    },
    noSubscription: {
      title: 'A subscription is needed',
      message: 'Full songs, playlists and your library come with a subscription to your music service. ' +
        'Once you have one, connect again.',
    },
    restricted: {
      title: "Full playback isn't available",
      message: 'Nor are playlists or your library. You can still hear previews and keep the songs you love in Liked.',
    },
  },
  connect: 'Connect',
  openSystemSettings: 'Open system settings',
  checkSubscription: 'Check subscription',
  stillNoSubscription: 'No subscription found',
  noSubscriptionFound:
    'Your music service reports no active subscription. Start one there for full songs, playlists and your library.',
  syncHint: 'Library sync is off. Turn it on in your device settings to change playlists.',
  turnOn: 'Turn on',

  segments: { playlists: 'Playlists', songs: 'Songs' },
  summary: ({ trackCount, canEdit }: { trackCount: number, canEdit: boolean }) =>
    `${formatCount(trackCount, 'track')}${canEdit ? '' : ' · Read-only'}`,
  noPlaylists: { title: 'No playlists yet', message: 'Start one here, or hold a card on Discover.' },
  noTracks: {
    title: 'No tracks yet',
    message: 'Hold a card on Discover, or open the menu of any song, to add it here.',
  },
  noTracksReadOnly: { title: 'No tracks yet', message: "This playlist is read-only, so songs can't be added here." },
  findSongs: 'Find songs',
  gone: { title: 'This playlist is gone', message: "It's no longer in your library." },
  backToPlaylists: 'Back to Playlists',
  couldNotLoad: {
    playlists: "Couldn't load your playlists",
    tracks: "Couldn't load this playlist",
    songs: "Couldn't load your songs",
  },
  couldNotLoadRest: "Couldn't load the rest",
  couldNotRefresh: "Couldn't check for changes",
  waiting: { title: 'Waiting for a connection', message: "This will load as soon as you're back online." },
  readProblems: { ...serviceProblems, failed: 'Something went wrong. Try again in a moment.' },

  searchSongs: (count: number) => `Search ${formatCount(count, 'song')}`,
  noSongs: { title: 'No songs in your library', message: 'Songs that you save in your music service show up here.' },
  noMatches: { title: 'No songs match', message: 'Try another title or artist.' },

  newPlaylist: 'New playlist',
  name: 'Playlist name',
  create: 'Create',
  created: (name: string) => `Created ${quote(name)}`,
  alreadyHave: (name: string) => `You already have a playlist called ${quote(name)}`,
  rename: 'Rename',
  renameTitle: 'Rename playlist',
  save: 'Save',
  nameMissing: 'Enter a name.',
  nameTooLong: (limit: number, length: number) =>
    `A name can have up to ${limit} characters. This one has ${formatNumber(length)}.`,
  notRenamable: 'Only playlists made in Riffdeck can be renamed.',
  writeProblems: { ...serviceProblems, failed: "The music service couldn't save that. Try again." },

  reorder: (title: string) => `Reorder ${title}`,
  moves: { up: 'Move up', down: 'Move down', top: 'Move to top', bottom: 'Move to bottom' },
  place: (place: number, count: number) => `${formatNumber(place)} of ${formatNumber(count)}`,
  movedTo: (place: string) => `Moved to ${place}`,

  usedExisting: (result: string) => `You already have that playlist. ${result}`,
  createdOnly: (problem: string) => `The playlist was created, but adding didn't finish. ${problem}`,
  addingTo: (name: string) => `Adding to ${quote(name)}`,
  checkingPlaylist: "Checking what's already there",
  alreadyThere: (count: number) =>
    count === 1 ? 'Already in playlist' : `Already in playlist: all ${formatCount(count, 'song')}`,
  addedOne: (name: string) => `Added to ${quote(name)}`,
  addedMany: (name: string, { added, alreadyThere, notAdded }: AddCounts) => [
    `Added ${formatCount(added, 'song')} to ${quote(name)}.`,
    alreadyThere > 0 && `${formatCount(alreadyThere, 'was', 'were')} already there.`,
    notAdded > 0 && `${formatCount(notAdded, 'was', 'were')} not added.`,
  ].filter(Boolean).join(' '),
}
