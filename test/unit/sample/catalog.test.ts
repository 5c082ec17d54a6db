import { songSchema } from '@/types/song'
import { STANDARD_FEEDS } from '../../../common/feeds/definitions'
import { GENRE_IDS } from '../../../common/feeds/genres'
import { uniqueRecordings } from '../../../common/matching/recordings'
import { buildCatalog } from '../../../dev/catalog'
import { toSong } from '../../../dev/catalog/entry'
import { createSampleCatalog } from '../../../dev/catalog/service'

const catalog = buildCatalog()
const service = createSampleCatalog(catalog, path => path)
const artistNames = credit => credit.split(/ (?:&|feat\.) /)
const asSongs = entries => entries.map(entry => toSong(entry, 'US', path => `http://localhost/${path}`))

/** The songs that are the same recording as an earlier one. */
function repeats (entries) {
  const firsts = new Set(uniqueRecordings(entries))
  return entries.filter(entry => !firsts.has(entry))
}

describe('the sample catalog', () => {
  it('is the same every time', () => {
    expect(buildCatalog()).toEqual(catalog)
    expect(catalog.length).toBeGreaterThan(1000)
  })

  it('holds only valid songs', () => {
    const songs = asSongs(catalog)

    expect(songs.map(song => songSchema.parse(song))).toEqual(songs)
  })

  it.each(STANDARD_FEEDS)('opens $id with 30 cards that play and have artwork in any region', async feed => {
    const { songs: first } = await service.fetchFeed({ ...feed, storefront: 'US' }, '', 30)

    expect(first).toHaveLength(30)
    expect(first.filter(song => !song.previewUrl || !song.artworkUrl)).toEqual([])
    expect(repeats(first)).toEqual([])
  })

  it('opens with one song of each genre', () => {
    expect(catalog.slice(0, GENRE_IDS.length).map(entry => entry.genre).sort()).toEqual([...GENRE_IDS].sort())
  })

  it.each([
    ['in Devanagari', entry => /\p{Script=Devanagari}/u.test(entry.title)],
    ['in Gurmukhi', entry => /\p{Script=Gurmukhi}/u.test(entry.title)],
    ['in Tamil', entry => /\p{Script=Tamil}/u.test(entry.title)],
    ['in Hangul', entry => /\p{Script=Hangul}/u.test(entry.title)],
    ['with a very long title', entry => entry.title.length > 80],
    ['with no preview', entry => entry.previewSeconds === undefined],
    ['with no artwork', entry => entry.cover === undefined],
    ['for some regions only', entry => entry.storefronts],
  ])('has a few songs %s', (_kind, matches) => {
    expect(catalog.filter(matches).length).toBeGreaterThanOrEqual(3)
    expect(catalog.filter(matches).length).toBeLessThan(catalog.length / 20)
  })

  it('has several songs by everyone that it credits or calls similar', () => {
    const named = new Set(catalog.flatMap(entry => [...artistNames(entry.artist), ...entry.similarArtists]))
    const leads = catalog.map(entry => artistNames(entry.artist)[0])

    expect([...named].filter(name => leads.filter(lead => lead === name).length < 5)).toEqual([])
  })

  it.each([catalog.length, 25_000])('repeats no id, and no recording but its reissues, at %i songs', size => {
    const entries = buildCatalog(size)
    const reissues = entries.filter((entry, serial) => entry.tune !== serial)

    expect(new Set(entries.map(entry => entry.id)).size).toBe(size)
    expect(reissues).toHaveLength(18)
    expect(repeats(entries)).toEqual(reissues)
  })
})
