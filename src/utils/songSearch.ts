import type { Song } from '@/types/song'
import { createSearch } from '../../common/matching/search'

export const songSearch = createSearch<Song>(song => `${song.title} ${song.artist}`)
