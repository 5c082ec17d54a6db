import type { KeyValueStore } from '@/types/device'
import { type AuthState, MusicError } from '@/types/music'
import type { Switches } from '../../switches'

const ASKED_KEY = 'music:asked'

export const ACCOUNT_STOREFRONT = 'AU'

/** A reinstalled app has to ask again. */
export const forgetPermission = (store: KeyValueStore): Promise<void> => store.removeMany([ASKED_KEY])

/** The listener's standing with the service. The `auth` switch is the answer that the prompt gets. */
export function createAccount (store: KeyValueStore, switches: () => Switches) {
  async function read (): Promise<AuthState> {
    const { [ASKED_KEY]: wasAsked } = await store.getMany([ASKED_KEY])
    const { auth, subscriber, sync } = switches()
    const noAccess = { canPlayCatalog: false, librarySyncOn: false }
    if (!wasAsked) return { status: 'notDetermined', ...noAccess }
    if (auth !== 'ask') return { status: auth, ...noAccess }
    return { status: 'authorized', canPlayCatalog: subscriber, librarySyncOn: sync, storefront: ACCOUNT_STOREFRONT }
  }

  async function requireSubscription (): Promise<AuthState> {
    const auth = await read()
    if (!auth.canPlayCatalog) throw new MusicError('refused')
    return auth
  }

  return {
    read,
    requireSubscription,
    async authorize (): Promise<AuthState> {
      await store.setMany({ [ASKED_KEY]: 'true' })
      return await read()
    },
    async requireSync (): Promise<void> {
      const { librarySyncOn } = await requireSubscription()
      if (!librarySyncOn) throw new MusicError('syncOff')
    },
  }
}
