import { COVERS_FOLDER, TRACKS_FOLDER } from '@/config/imports'
import { records } from '@/config/records'
import type { Context } from '../context'
import { drop } from '../storage'
import { stemOf } from './fileNames'

/** Deletes the files of an unsettled track, and then its record. What fails is tried again when the library next loads. */
export async function discard ({ files, storage }: Context, id: string): Promise<void> {
  try {
    for (const folder of [TRACKS_FOLDER, COVERS_FOLDER]) {
      const names = (await files.list(folder)).filter(name => stemOf(name) === id)
      for (const name of names) await files.remove(`${folder}/${name}`)
    }
    await storage.writeOrFail([drop(records.track.at(id))])
  } catch {
    // The record still says that the track is unsettled.
  }
}
