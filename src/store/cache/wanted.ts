import { createSelector } from '@reduxjs/toolkit'
import { CARDS_AHEAD, SONGS_AHEAD } from '@/config/cache'
import type { AudioSource } from '@/types/music'
import type { Song } from '@/types/song'
import { isPresent } from '@/utils/lists'
import { selectIsSubscriber } from '../auth/selectors'
import { selectIsSettledIn, selectUpcomingSongs } from '../feeds/selectors'
import { selectCurrentSong, selectIsStreaming, selectWantsSound } from '../player/selectors'
import { selectCurrentEntry } from '../queue/selectors'
import type { RootState } from '../reducer'
import { type FileKind, fileNamesOf } from './selectors'

/** A stream that has this much in hand can share the network. */
const SAFE_BUFFER_MS = 15_000
/** A player's count of what it has read can stop just short of the song's length. */
const BUFFER_SLACK_MS = 1000

export interface WantedFile {
  name: string
  kind: FileKind
  song: Song
  source: AudioSource
}

const isInCatalog = (song: Song) => song.source === 'catalog' && !song.isRemoved

function wanted (song: Song, kind: FileKind, source: AudioSource | string | undefined): WantedFile | undefined {
  if (!source) return undefined
  return { name: fileNamesOf(song)[kind], kind, song, source: typeof source === 'string' ? { url: source } : source }
}

const previewOf = (song: Song) => wanted(song, 'preview', song.previewUrl)
const coverOf = (song: Song) => wanted(song, 'cover', song.artworkUrl)

const selectQueuedNext = createSelector([(state: RootState) => state.queue], ({ entries, index }) =>
  entries.slice(index + 1, index + 1 + SONGS_AHEAD).map(entry => entry.song).filter(isInCatalog))

const selectCardsAhead = createSelector([selectUpcomingSongs], songs => songs.slice(0, CARDS_AHEAD + 1))

const selectNextCards = createSelector([selectCardsAhead, selectCurrentSong], (songs, current) =>
  songs.slice(0, SONGS_AHEAD + 1).filter(song => song.id !== current?.id))

/** The songs that one or two steps could start. A swipe can take over at any time, so the cards always count. */
export const selectNextSongs = createSelector(
  [selectQueuedNext, selectNextCards],
  (queued, cards) => [...queued, ...cards],
)

/** What the next songs would be played from: for a subscriber, the nearest streams, where they may be kept. */
const selectNextAudio = createSelector(
  [selectQueuedNext, selectNextCards, selectIsSubscriber, (state: RootState) => state.cache.streams],
  (queued, cards, isSubscriber, streams) => [queued, cards].flatMap(songs => songs.map((song, place) => {
    const stream = streams[song.id]
    if (!isSubscriber || stream === 'none') return previewOf(song)
    return place === 0 && typeof stream === 'object' && stream.isCacheable ? wanted(song, 'full', stream) : undefined
  })),
)

/** These are fetched so that likes play offline. Fetching only the liked ones would tell the server which they are. */
const selectHeardSongs = createSelector(
  [selectCurrentEntry, (state: RootState) => state.cache.swiped],
  (entry, swiped) => entry ? [entry.song, ...swiped] : swiped,
)

/** The files that should be on the device, the most urgent first. A file may be listed twice. */
export const selectWantedFiles = createSelector(
  [selectNextAudio, selectQueuedNext, selectCardsAhead, selectIsSettledIn, selectHeardSongs],
  (nextAudio, queued, cards, isSettledIn, heard) => [
    ...nextAudio,
    ...queued.map(coverOf),
    ...[...isSettledIn ? cards : [], ...heard].filter(isInCatalog).flatMap(song => [previewOf(song), coverOf(song)]),
  ].filter(isPresent),
)

/** The cards ahead count even before the listener has settled in, since an earlier launch may have fetched them. */
export function selectNamesToKeep (state: RootState): string[] {
  const cards = selectCardsAhead(state).flatMap(song => [fileNamesOf(song).preview, fileNamesOf(song).cover])
  return [...new Set([...selectWantedFiles(state).map(file => file.name), ...cards])]
}

/** Whether the current song is starting, or is streaming with little in hand. Nothing else should use the network. */
export function selectIsPlayerBusy (state: RootState): boolean {
  const { status, isHeld, progress: { positionMs, durationMs, bufferedMs = 0 } } = state.player
  if (isHeld || !(selectWantsSound(state) || status === 'expecting')) return false
  if (status !== 'playing') return true
  return selectIsStreaming(state) && bufferedMs + BUFFER_SLACK_MS < Math.min(durationMs, positionMs + SAFE_BUFFER_MS)
}
