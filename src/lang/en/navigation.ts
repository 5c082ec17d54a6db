export const navigation = {
  titles: {
    Discover: 'Discover',
    Liked: 'Liked & Recent',
    Playlists: 'Playlists',
    LocalLibrary: 'Offline Library',
    Settings: 'Settings',
    HiddenArtists: 'Hidden artists',
    Search: 'Search',
    Artist: 'Artist',
    Playlist: 'Playlist',
    LocalAlbum: 'Album',
    LocalArtist: 'Artist',
    Mix: 'Mix',
  },
  back: 'Back',
  discard: {
    title: 'Discard what you typed?',
    message: "It hasn't been saved.",
    confirmLabel: 'Discard',
  },
  crashed: {
    title: 'This screen hit a problem',
    message: 'Your likes, playlists and files are safe.',
  },
  bootFailed: {
    unreadable: {
      title: "Riffdeck couldn't start",
      message: "Your saved data couldn't be read, and nothing has been changed. " +
        'If this keeps happening, free some storage and restart your device.',
    },
    newerFormat: {
      title: 'Update Riffdeck to continue',
      message: 'Your data was saved by a newer version of the app. It is safe, and will open once you update.',
    },
  },
}
