import { formatCount } from '@/utils/format'

const removedFrom = (list: string) => (count: number) =>
  count === 1 ? `Removed from ${list}` : `Removed ${formatCount(count, 'song')} from ${list}`

export const notices = {
  storageTrouble: "Couldn't save. Free up some space and Riffdeck will catch up.",
  notSaved: "Something went wrong, and that wasn't saved.",
  subscriptionLapsed: "Full playback isn't available any more, so you're hearing previews.",
  couldNotPlay: (title: string) => `Couldn't play “${title}”`,
  notInRegion: (title: string) => `“${title}” isn't available in your region`,
  couldNotConnect: "Couldn't connect to the music service. Try again.",
  unliked: removedFrom('Liked'),
  removedFromHistory: removedFrom('Recent'),
  artistHidden: (artist: string) => `${artist} won't appear in your feeds`,
}
