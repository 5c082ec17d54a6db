import { unparse, type UnparseConfig } from 'papaparse'
import { t } from '@/lang'
import type { Song } from '@/types/song'
import { chunk } from '@/utils/lists'
import { readAllLikes } from '../reactions/liked'
import { createOutgoingFile } from './folder'
import { runTransfer } from './run'

/** Without it, Excel reads the file in the system's own code page. */
const BYTE_ORDER_MARK = '\uFEFF'

/** As playlist transfer tools write it, so it is never translated. */
const HEADER = 'Track name,Artist name,Album,Playlist name,Type,ISRC'
const toRow = ({ title, artist, album, isrc }: Song) => [title, artist, album, t.liked.playlistName, 'Playlist', isrc]

const ROWS_PER_STEP = 1000
const NEWLINE = '\r\n'

// The library's own pattern misses a formula that holds a line break, and one that starts with a full-width sign.
const AS_TEXT: UnparseConfig = { newline: NEWLINE, quotes: true, escapeFormulae: /^\s*[=+\-@＝＋－＠]/ }

export const exportLikes = () => runTransfer('exportLikes', () => async (dispatch, _, { files, dialogs }) => {
  const songs = await dispatch(readAllLikes())
  const file = createOutgoingFile(files, 'likes', 'csv')
  await file.write(BYTE_ORDER_MARK + HEADER + NEWLINE)
  for (const step of chunk(songs, ROWS_PER_STEP)) await file.write(unparse(step.map(toRow), AS_TEXT) + NEWLINE)
  return await dialogs.save(file.path, 'text/csv') ? t.liked.exported(songs.length) : undefined
})
