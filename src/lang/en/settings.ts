import { formatCount } from '@/utils/format'

export const settings = {
  service: {
    title: 'Music service',
    connection: 'Connection',
    connections: {
      subscriber: 'Connected',
      noSubscription: 'Connected',
      notDetermined: 'Not connected',
      denied: 'Access is turned off',
      restricted: 'Not available',
    },
    subscription: 'Subscription',
    subscriptions: {
      subscriber: 'Active, so songs play in full',
      noSubscription: 'A subscription is needed for full songs and playlists',
      notDetermined: 'Previews only, until you connect',
      denied: 'Previews only, until you allow access',
      restricted: "Full playback isn't available, so you hear previews",
    },
    region: 'Region',
  },

  purchases: { title: 'Purchases', removeAdsHint: 'One purchase' },

  listening: {
    title: 'Your listening',
    hiddenCount: (count: number) => count === 0 ? 'None' : formatCount(count, 'artist'),
    clear: 'Clear',
    clearFailed: "Couldn't clear that. Free up some space and try again.",
    history: {
      label: 'Clear history',
      hint: 'Empties Recent',
      question: 'Clear history?',
      consequence: "Recent will be emptied, and this can't be undone. Your likes stay.",
      done: 'History cleared',
    },
    skips: {
      label: 'Clear skips',
      hint: 'Lets skipped songs come back',
      question: 'Clear skips?',
      consequence: "Every feed will start again, with the songs you skipped. This can't be undone. Your likes stay.",
      done: 'Skips cleared',
    },
  },

  hiddenArtists: {
    intro: 'These artists are kept out of your feeds. You can still search for them and play the songs you liked.',
    empty: {
      title: 'No hidden artists',
      message: "To keep an artist out of your feeds, choose Hide artist in a song's menu.",
    },
    question: { title: 'Hide which artist?', subtitle: "Their songs won't appear in your feeds" },
    unhide: 'Unhide',
    unhideArtist: (artist: string) => `Unhide ${artist}`,
    unhidden: (artist: string) => `${artist} can appear in your feeds again`,
  },

  privacy: {
    title: 'How your data is used',
    points: [
      {
        title: 'Kept on this device',
        text: 'Likes, skips, history and hidden artists are used only to fill your lists, stop repeats and order ' +
          'For You. There is no account, and Riffdeck collects no analytics.',
      },
      {
        title: 'Seen by the music service',
        text: 'Your region and IP address, your searches, changes to your playlists, and the feeds, artists, ' +
          'songs and covers that the app loads. It is never told what you liked or skipped.',
      },
      {
        title: 'Shared with no one else',
        text: 'The app store and ads get nothing about your listening. ' +
          "Backups and exports go only where you save them, and aren't encrypted.",
      },
    ],
  },

  version: (version = '') => `Riffdeck ${version}`,
}
