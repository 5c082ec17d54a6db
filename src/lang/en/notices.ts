export const notices = {
  storageTrouble: "Couldn't save. Free up some space and Riffdeck will catch up.",
  subscriptionLapsed: "Full playback isn't available any more, so you're hearing previews.",
  couldNotPlay: (title: string) => `Couldn't play “${title}”`,
  notInRegion: (title: string) => `“${title}” isn't available in your region`,
  couldNotConnect: "Couldn't connect to the music service. Try again.",
  unliked: 'Removed from Liked',
  removedFromHistory: 'Removed from Recent',
  artistHidden: (artist: string) => `${artist} won't appear in your feeds`,
}
