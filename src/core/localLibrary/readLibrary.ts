import { TRACKS_FOLDER } from '@/config/imports'
import { records } from '@/config/records'
import { type LocalTrack, UNSETTLED } from '@/types/localTrack'
import { chunk } from '@/utils/lists'
import { nowIso } from '@/utils/time'
import type { Context } from '../context'
import { put } from '../storage'
import { describeFile } from './describeFile'
import { discard } from './discard'
import { stemOf } from './fileNames'

/** Few enough to parse within a frame. */
const ROWS_PER_READ = 250

export async function readTracks ({ storage }: Context, ids: string[]) {
  const tracks: LocalTrack[] = []
  const unsettledIds: string[] = []
  for (const part of chunk(ids, ROWS_PER_READ)) {
    const stored = await storage.readMany(part.map(records.track.at))
    for (const [index, id] of part.entries()) {
      const track = stored[index]
      if (track === UNSETTLED) unsettledIds.push(id)
      else if (track) tracks.push(track)
    }
  }
  return { tracks, unsettledIds }
}

/** A file may be the listener's only copy, so one whose record is lost or damaged gets a new record from its tags. */
async function recoverTrack (context: Context, name: string): Promise<LocalTrack | undefined> {
  const origin = { id: stemOf(name), fileUri: `${TRACKS_FOLDER}/${name}`, originalName: '', importedAt: nowIso() }
  const track = await describeFile(context, origin).catch(() => undefined)
  if (track) context.storage.write([put(records.track.at(track.id), track)])
  return track
}

/** Reads every track, and squares the records with the folder. Nothing may be importing meanwhile. */
export async function readLibrary (context: Context): Promise<{ tracks: LocalTrack[], missingIds: string[] }> {
  const { tracks, unsettledIds } = await readTracks(context, await context.storage.listIds(records.track))
  const unclaimed = new Map((await context.files.list(TRACKS_FOLDER)).map(name => [stemOf(name), name]))
  const missingIds = tracks.map(track => track.id).filter(id => !unclaimed.delete(id))

  for (const id of unsettledIds) {
    unclaimed.delete(id)
    await discard(context, id)
  }
  for (const name of unclaimed.values()) {
    const track = await recoverTrack(context, name)
    if (track) tracks.push(track)
  }
  return { tracks, missingIds }
}
