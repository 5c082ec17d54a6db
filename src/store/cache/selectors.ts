import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import type { CachedFile } from '@/types/device'
import type { Song } from '@/types/song'
import { hashText } from '@/utils/hash'
import type { RootState } from '../reducer'
import { songHash } from './slice'

export type FileKind = 'preview' | 'cover' | 'full'

/** Each is `<song>-<kind>-<address>`, so a song whose media has moved is downloaded afresh. */
export const fileNamesOf = weakMapMemoize((song: Song): Record<FileKind, string> => {
  const nameOf = (kind: FileKind, address = '') => `${songHash(song.id)}-${kind}-${hashText(address).toString(36)}`
  return {
    preview: nameOf('preview', song.previewUrl),
    cover: nameOf('cover', song.artworkUrl),
    // A stream has a new address each time it is opened.
    full: nameOf('full', song.title),
  }
})

export function describeFile ({ name }: CachedFile) {
  const [hash = '', kind] = name.split('-')
  return { hash, kind }
}

export const sizeOf = (files: CachedFile[]) => files.reduce((sum, file) => sum + file.bytes, 0)

export const selectCachedFile = (state: RootState, song: Song, kind: FileKind): CachedFile | undefined =>
  state.cache.files[fileNamesOf(song)[kind]]

export const selectIsCached = (state: RootState, song: Song) => selectCachedFile(state, song, 'preview') !== undefined

/** Every file but those that the player is using. */
export const selectRemovableFiles = createSelector(
  [(state: RootState) => state.cache.files, (state: RootState) => state.player.source],
  (files, source) => Object.values(files).filter(({ url }) => url !== source?.url && url !== source?.artworkUrl),
)
