import { createKeyValueStore } from '@/plugins/storage'
import type { FileStore } from '@/types/files'
import { chunk } from '@/utils/lists'

const FOLDERS = ['tracks', 'covers']

/** Older Androids take no more keys in one call. */
const KEYS_PER_CALL = 999

/** Removes what uninstalling the app would. */
export async function eraseAppData (files: FileStore) {
  for (const folder of FOLDERS) {
    for (const name of await files.list(folder)) await files.remove(`${folder}/${name}`)
  }
  const store = createKeyValueStore()
  for (const keys of chunk(await store.getAllKeys(), KEYS_PER_CALL)) await store.removeMany(keys)
}
