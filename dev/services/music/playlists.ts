import { z } from 'zod'
import type { KeyValueStore } from '@/types/device'
import { MusicError } from '@/types/music'
import { createSerial } from '@/utils/serial'
import type { Playlist } from './collection'

const EDITS_KEY = 'music:playlist-edits'

/** An edit to an unknown id creates that playlist. */
const editSchema = z.object({ id: z.string(), name: z.string().optional(), songId: z.string().optional() })

type Edit = z.infer<typeof editSchema>

function applyEdits (starters: Playlist[], edits: Edit[]): Playlist[] {
  const playlists = new Map(starters.map(starter => [starter.id, { ...starter, songIds: [...starter.songIds] }]))
  for (const { id, name, songId } of edits) {
    const playlist = playlists.get(id) ?? { id, name: '', canEdit: true, createdByApp: true, songIds: [] }
    if (name !== undefined) playlist.name = name
    if (songId !== undefined) playlist.songIds.push(songId)
    playlists.set(id, playlist)
  }
  return [...playlists.values()]
}

/** Stores only the edits, so that the starting playlists can change size between launches. */
export function createPlaylists (store: KeyValueStore, starters: Playlist[]) {
  const inOrder = createSerial()

  async function readEdits (): Promise<Edit[]> {
    const { [EDITS_KEY]: stored } = await store.getMany([EDITS_KEY])
    return z.array(editSchema).parse(JSON.parse(stored ?? '[]'))
  }

  const list = async (): Promise<Playlist[]> => applyEdits(starters, await readEdits())

  async function find (id: string): Promise<Playlist> {
    const playlist = (await list()).find(candidate => candidate.id === id)
    if (!playlist) throw new MusicError('failed')
    return playlist
  }

  /** Writes take turns, so that none overwrites another. Resolves to the playlist's id. */
  function record (edit: Partial<Edit>): Promise<string> {
    return inOrder(async () => {
      const edits = await readEdits()
      const id = edit.id ?? `created-${edits.length + 1}`
      await store.setMany({ [EDITS_KEY]: JSON.stringify([...edits, { ...edit, id }]) })
      return id
    })
  }

  return {
    list,
    find,
    create: async (name: string): Promise<Playlist> => await find(await record({ name })),
    async edit (edit: Edit): Promise<void> {
      const { canEdit } = await find(edit.id)
      if (!canEdit) throw new MusicError('failed')
      await record(edit)
    },
  }
}
