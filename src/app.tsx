import { AppProviders } from '@/components/AppProviders'
import { createCore } from '@/core'
import { launch, showScreen } from '@/core/boot'
import { createLog } from '@/core/log'
import { createDevice } from '@/plugins/device'
import { createPlayer } from '@/plugins/player'
import { sharing } from '@/plugins/sharing'
import { createKeyValueStore, createLogStore } from '@/plugins/storage'
import { batchUpdates } from '@/store/batchUpdates'
import type { Services } from '@/types/host'
import type { Platform } from '@/types/platform'
import type { TagReader } from '@/types/tags'

/** The tag reader is large and only imports need it, so it stays off the launch path. */
const readTags: TagReader = async (source, log) => (await import('@/plugins/tags')).readTags(source, log)

/** Runs Riffdeck on what an entry hands in. It is synchronous, because the launch event doesn't wait. */
export function start (services: Services, { shell, Gradient, logUncaughtErrors, ...platform }: Platform): void {
  const log = createLog(createLogStore())
  logUncaughtErrors?.(log)

  const device = createDevice()
  const store = createCore({
    ...services,
    ...platform,
    log,
    device,
    sharing,
    readTags,
    navigator: shell,
    player: createPlayer(),
    keyValueStore: createKeyValueStore(),
  })
  const host = {
    Gradient,
    AdBanner: services.ads?.Banner,
    hasBilling: services.billing !== undefined,
    isTablet: device.isTablet,
  }
  const app = { store: batchUpdates(store), navigator: shell, host }

  shell.mount({
    Providers: ({ children }) => <AppProviders app={app}>{children}</AppProviders>,
    onLaunch: () => { void store.dispatch(launch()) },
    onScreenShown: screen => store.dispatch(showScreen(screen)),
    onError: log.error,
  })
}
