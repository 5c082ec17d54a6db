export const musicError = kind => ({ name: 'MusicError', kind })

export const idsOf = songs => songs.map(song => song.id)

/** A whole list, read page by page until one is empty. */
export async function readPages (readPage) {
  const songs = []
  for (let page = await readPage(0); page.length > 0; page = await readPage(songs.length)) songs.push(...page)
  return songs
}

/** A whole feed, read page by page. */
export async function readFeed (catalog, feed, size = 200) {
  const songs = []
  for (let page = { hasMore: true, nextOffset: '' }; page.hasMore; songs.push(...page.songs)) {
    page = await catalog.fetchFeed(feed, page.nextOffset, size)
  }
  return songs
}
