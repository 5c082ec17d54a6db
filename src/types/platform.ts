import type { ComponentType, PropsWithChildren } from 'react'
import type { CacheFolder } from './device'
import type { FileDialogs, FileStore } from './files'
import type { Host } from './host'
import type { Log } from './log'
import type { Navigator, ScreenName } from './navigation'

export interface ShellHooks {
  /** Wraps each screen, since each is a React root of its own. */
  Providers: ComponentType<PropsWithChildren>
  /** The system wants a window. Android asks again for each new Activity. */
  onLaunch: () => void
  /** The screen that now fills the window. Now Playing counts; smaller sheets and dialogs don't. */
  onScreenShown: (screen: ScreenName) => void
  onError: (activity: string, error: unknown) => void
}

/** Draws the tabs, headers and modals of the route table. */
export interface Shell extends Navigator {
  mount: (hooks: ShellHooks) => void
}

/** The parts that can't load in a browser, which is why an entry hands them in. */
export interface Platform {
  shell: Shell
  Gradient: Host['Gradient']
  files: FileStore
  dialogs: FileDialogs
  cacheFolder: CacheFolder
  /** A browser needs none, since its console is at hand. */
  logUncaughtErrors?: (log: Log) => void
}
