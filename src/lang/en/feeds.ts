/** The catalog names its own feeds. */
export const feeds = {
  kinds: { fresh: 'Fresh Finds', chart: 'Charts', genre: 'Genres' },
  forYou: 'For You',
  moreLikeThis: 'More like this',
}
