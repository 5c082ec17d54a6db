import { createAction } from '@reduxjs/toolkit'
import type { Song } from '@/types/song'

/** An answer brought these songs, so their stored copies can take the newer details. */
export const songsReceived = createAction<Song[]>('catalog/songsReceived')

/** An answer showed that the catalog no longer has the songs with these ids. */
export const songsRemoved = createAction<string[]>('catalog/songsRemoved')
