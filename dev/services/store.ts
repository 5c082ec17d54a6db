import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import type { KeyValueStore } from '@/types/device'

/** What real services would keep on their own servers. It is apart from the app's data, so it outlives a reinstall. */
export const devStore: KeyValueStore = createAsyncStorage('riffdeck-dev')
