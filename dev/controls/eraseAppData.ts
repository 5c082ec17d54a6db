import { COVERS_FOLDER, TRACKS_FOLDER } from '@/config/imports'
import { KEYS_PER_CALL } from '@/core/storage/writeQueue'
import { createKeyValueStore } from '@/plugins/storage'
import type { FileStore } from '@/types/files'
import { chunk } from '@/utils/lists'

/** Removes what uninstalling the app would. */
export async function eraseAppData (files: FileStore) {
  for (const folder of [TRACKS_FOLDER, COVERS_FOLDER]) {
    for (const name of await files.list(folder)) await files.remove(`${folder}/${name}`)
  }
  const store = createKeyValueStore()
  for (const keys of chunk(await store.getAllKeys(), KEYS_PER_CALL)) await store.removeMany(keys)
}
