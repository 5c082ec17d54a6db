import { join, parse } from 'node:path'
import { listFolder } from './folderFiles'
import { type ImportedFile, importImageFile, importSongFiles, type PreviewOptions } from './mediaFiles'
import { mapOnEveryCore, reportFileFault } from './mediaJobs'
import { readReleaseDate } from './releaseDate'
import { type ImportRow, type Source, UNKNOWN_ARTIST } from './source'
import { cleanText, listSome, readIsrc, splitList } from './text'

function toRow (path: string, { id, tags, durationMs, sound, cover }: ImportedFile): ImportRow {
  const { name, base } = parse(path)
  return {
    id,
    isIdDerived: true,
    title: tags.title ?? (cleanText(name.normalize()) || base),
    artist: tags.artist ?? UNKNOWN_ARTIST,
    artists: tags.artists,
    album: tags.album,
    genres: tags.genres && splitList(tags.genres.join(';')),
    releaseDate: readReleaseDate(tags.releaseDate ?? '').date,
    isrc: readIsrc(tags.isrc ?? ''),
    link: tags.link,
    durationMs,
    ...sound,
    ...cover,
  }
}

/** Every audio file in a folder and below it. A song with no cover of its own takes the one beside it. */
export const folderSource = (root: string, options: PreviewOptions = {}): Source => async function * (tools) {
  const { songs, ignored } = await listFolder(root)
  if (ignored.length > 0) tools.note(`Ignored files that are neither songs nor their covers: ${listSome(ignored)}`)

  const files = songs.map(song => ({
    ...song,
    path: join(root, song.name),
    refuse: (cause: string) => tools.refuse(song.name, cause),
  }))
  const imported = [...await importSongFiles(files, tools, options)]

  const needed = new Set(imported.flatMap(([file, song]) => song.cover ? [] : file.cover ?? []))
  const covers = await mapOnEveryCore([...needed], 'Scaling covers', tools, name =>
    importImageFile(join(root, name), tools.media)
      .catch(reportFileFault(cause => tools.note(`Ignored ${name}, which ${cause}`))))

  for (const [file, song] of imported) yield { ...covers.get(file.cover ?? ''), ...toRow(file.path, song) }
}
