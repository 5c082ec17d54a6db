import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import type { KeyValueStore } from '@/types/device'

export const createKeyValueStore = (): KeyValueStore => createAsyncStorage('riffdeck')

/** The log has a database of its own, so that it can tell of trouble with the other. */
export const createLogStore = (): KeyValueStore => createAsyncStorage('riffdeck-log')
