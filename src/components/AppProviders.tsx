import { createContext, type PropsWithChildren, use } from 'react'
import { Provider } from 'react-redux'
import type { Store } from '@/core'
import type { Host } from '@/types/host'
import type { Navigator } from '@/types/navigation'

interface App {
  store: Store
  host: Host
  navigator: Navigator
}

const AppContext = createContext<App | undefined>(undefined)

export function AppProviders ({ app, children }: PropsWithChildren<{ app: App }>) {
  return (
    <AppContext value={app}>
      <Provider store={app.store}>{children}</Provider>
    </AppContext>
  )
}

function useApp (): App {
  const app = use(AppContext)
  if (!app) throw new Error('A screen was rendered outside AppProviders')
  return app
}

export const useHost = (): Host => useApp().host
export const useNavigator = (): Navigator => useApp().navigator
