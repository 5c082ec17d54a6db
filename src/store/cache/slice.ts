import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { CachedFile } from '@/types/device'
import type { AudioSource } from '@/types/music'
import type { Song } from '@/types/song'
import { hashText } from '@/utils/hash'

const LIKES_KEPT = 300
const SWIPES_TO_DOWNLOAD = 20

/** A full stream that was asked for ahead of time, and what came of it. */
type Stream = AudioSource | 'asked' | 'none'

interface CacheState {
  /** What the cache folder holds, by name. */
  files: Record<string, CachedFile>
  /** Files that are not tried again until the connection has come back. */
  givenUp: Record<string, true>
  /** By song id. */
  streams: Record<string, Stream>
  /** The `songHash` of the latest likes, newest first. */
  likedHashes: string[]
  /** The latest swiped songs whose files may still have to be downloaded, newest first. */
  swiped: Song[]
  /** The listener has cleared the cache, and no song has started since. */
  isCleared: boolean
}

/** The name of each of a song's files starts with this, so that the folder needs no index. */
export const songHash = (songId: string): string => hashText(songId).toString(36)

const initialState: CacheState = {
  files: {},
  givenUp: {},
  streams: {},
  likedHashes: [],
  swiped: [],
  isCleared: false,
}

export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    filesAdded (state, { payload }: PayloadAction<CachedFile[]>) {
      for (const file of payload) state.files[file.name] = file
    },
    filesRemoved (state, { payload }: PayloadAction<CachedFile[]>) {
      for (const file of payload) delete state.files[file.name]
    },
    fileGivenUp (state, { payload }: PayloadAction<string>) {
      state.givenUp[payload] = true
    },
    cacheFailuresForgotten (state) {
      state.givenUp = {}
      state.streams = {}
    },
    streamsChanged (state, { payload }: PayloadAction<Record<string, Stream>>) {
      state.streams = payload
    },
    likedHashesRead (state, { payload }: PayloadAction<string[]>) {
      state.likedHashes = payload
    },
    likesChanged (state, { payload: { liked, unliked } }: PayloadAction<{ liked: Song[], unliked: Song[] }>) {
      const changed = new Set([...liked, ...unliked].map(song => songHash(song.id)))
      const olderHashes = state.likedHashes.filter(hash => !changed.has(hash))
      state.likedHashes = [...liked.map(song => songHash(song.id)), ...olderHashes].slice(0, LIKES_KEPT)
    },
    swipedSongsChanged (state, { payload }: PayloadAction<Song[]>) {
      state.swiped = payload.slice(0, SWIPES_TO_DOWNLOAD)
    },
    cacheCleared (state) {
      state.swiped = []
      state.isCleared = true
    },
    cachingResumed (state) {
      state.isCleared = false
    },
  },
})

export const {
  filesAdded, filesRemoved, fileGivenUp, cacheFailuresForgotten, streamsChanged, likedHashesRead, likesChanged,
  swipedSongsChanged, cacheCleared, cachingResumed,
} = cacheSlice.actions
