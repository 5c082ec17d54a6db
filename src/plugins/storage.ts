import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import type { KeyValueStore } from '@/types/device'

export const createKeyValueStore = (): KeyValueStore => createAsyncStorage('riffdeck')
