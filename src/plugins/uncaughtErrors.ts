import type { Log } from '@/types/log'

interface Hermes {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean
    onUnhandled: (id: number, error: unknown) => void
  }) => void
}

/** Gives the log whatever nothing else has caught. */
export function logUncaughtErrors (log: Log): void {
  const report = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    log.error('running', error)
    // A fatal error ends the app, so the entry has to be on the disk first. A read waits for earlier writes.
    void log.read().then(() => report(error, isFatal))
  })

  // React Native tracks rejections in debug builds only. The console keeps them in sight there.
  const hermes: Hermes | null | undefined = Reflect.get(globalThis, 'HermesInternal')
  hermes?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled (_, error) {
      log.error('working in the background', error)
      console.error(error)
    },
  })
}
