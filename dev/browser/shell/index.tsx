import { flushSync } from 'react-dom'
import type { Root } from 'react-dom/client'
import { reportFront } from '@/navigation/stage'
import type { TabName } from '@/types/navigation'
import type { Shell } from '@/types/platform'
import { createObservable } from '@/utils/observable'
import { close, type NavigationState, open, selectTab, setRoot, stageOf, switchTab } from './state'
import { Window } from './Window'

/** Does in a page what react-native-navigation does on a phone, from the same route table. */
export function createBrowserShell (root: Root): Shell {
  const state = createObservable<NavigationState>({ entries: [] })

  async function closeEntry (id: string) {
    // The caller may be an effect, where React can't flush.
    await Promise.resolve()
    flushSync(() => state.set(close(state.get(), id)))
  }

  function pressTab (tab: TabName) {
    const current = state.get()
    state.set(tab === current.tab ? selectTab(current, tab) : switchTab(current, tab))
  }

  return {
    setRoot: (name, tab = 'Discover') => state.set(setRoot(name, tab)),
    selectTab: tab => state.set(selectTab(state.get(), tab)),
    open: (...route) => state.set(open(state.get(), ...route)),

    mount ({ Providers, onLaunch, onScreenShown }) {
      const report = reportFront(onScreenShown)
      state.subscribe(() => report(stageOf(state.get())))

      root.render(<Providers><Window state={state} onClose={closeEntry} onPressTab={pressTab} /></Providers>)
      onLaunch()
    },
  }
}
