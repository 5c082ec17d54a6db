import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit'
import type { RootState } from '@/store/reducer'
import type { CacheFolder, Device, KeyValueStore } from '@/types/device'
import type { FileDialogs, FileStore } from '@/types/files'
import type { Services } from '@/types/host'
import type { Log } from '@/types/log'
import type { Navigator } from '@/types/navigation'
import type { LocalSource, Player } from '@/types/player'
import type { Sharing } from '@/types/sharing'
import type { Song } from '@/types/song'
import type { TagReader } from '@/types/tags'
import type { Serial } from '@/utils/serial'
import type { Timers } from '@/utils/timers'
import type { QueueStore } from './playback/queueStore'
import type { ReactionStore } from './reactionStore'
import type { Storage } from './storage'

/** Everything outside that the core talks to. */
export interface Ports extends Services {
  keyValueStore: KeyValueStore
  log: Log
  player: Player
  device: Device
  cacheFolder: CacheFolder
  files: FileStore
  dialogs: FileDialogs
  sharing: Sharing
  readTags: TagReader
  navigator: Navigator
}

type TimerName =
  | 'notice' | 'undo' | 'connection' | 'feed' | 'firstDeal'
  | 'unavailable' | 'stall' | 'slowStart' | 'giveWay' | 'sleep'

/** The thunks' extra argument. */
export interface Context extends Omit<Ports, 'keyValueStore'> {
  storage: Storage
  reactions: ReactionStore
  queueStore: QueueStore
  /** The downloads under way, by file name. */
  downloads: Map<string, AbortController>
  /** How playback opens an imported song without knowing the Offline Library. */
  locateTrack: (song: Song) => Thunk<Promise<LocalSource>>
  /** For work that must not overlap other work on the same thing. */
  inTurn: Record<'history' | 'localLibrary' | 'playlists', Serial>
  timers: Timers<TimerName>
}

export type Thunk<Result = void> = ThunkAction<Result, RootState, Context, UnknownAction>
export type Dispatch = ThunkDispatch<RootState, Context, UnknownAction>
