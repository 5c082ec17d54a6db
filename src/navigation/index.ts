import { Navigation } from 'react-native-navigation'
import { HEADER_BUTTONS, isModal, SCREEN_NAMES } from '@/screens/routes'
import type { Route } from '@/types/navigation'
import type { Shell } from '@/types/platform'
import { createObservable } from '@/utils/observable'
import { followStage } from './followStage'
import { screenLayout, stackId, TABS_ID, tabsLayout } from './layouts'
import { DEFAULT_OPTIONS } from './options'
import { createScreenRoot } from './screenRoot'
import { reportFront, type Stage } from './stage'

/** iOS never answers a presentation that it refuses, which must not block the next one for good. */
const LONGEST_TRANSITION_MS = 1500

export function createNativeShell (): Shell {
  const stage = createObservable<Stage>([])
  let busyUntil = 0

  async function closeModals () {
    if (stage.get().some(({ name }) => isModal(name))) await Navigation.dismissAllModals()
  }

  async function show ([name, routeProps]: Route, onId: string | undefined) {
    const layout = screenLayout(name, routeProps)
    if (isModal(name)) await Navigation.showModal(layout)
    else if (onId !== undefined) await Promise.all([closeModals(), Navigation.push(onId, layout)])
  }

  /** Buttons stay live until the new screen covers them, so a second tap is dropped until then. */
  function open (route: Route, onId = stage.get()[0]?.id) {
    if (performance.now() < busyUntil) return
    busyUntil = performance.now() + LONGEST_TRANSITION_MS
    void show(route, onId).finally(() => { busyUntil = 0 })
  }

  return {
    open: (...route) => open(route),

    setRoot (root, tab = 'Discover') {
      stage.set([])
      void Navigation.setRoot({ root: root === 'Tabs' ? tabsLayout(tab) : screenLayout(root) })
    },

    selectTab (tab) {
      void closeModals().then(() => {
        void Navigation.popToRoot(stackId(tab), { animations: { pop: { enabled: false } } })
        Navigation.mergeOptions(TABS_ID, { bottomTabs: { currentTabId: stackId(tab) } })
      })
    },

    mount ({ Providers, onLaunch, onScreenShown }) {
      for (const name of SCREEN_NAMES) Navigation.registerComponent(name, () => createScreenRoot(name, Providers, stage))

      const report = reportFront(onScreenShown)
      stage.subscribe(() => report(stage.get()))
      followStage(stage)

      Navigation.events().registerNavigationButtonPressedListener(({ buttonId, componentId }) => {
        const button = HEADER_BUTTONS.find(({ opens }) => opens === buttonId)
        if (button) open([button.opens], componentId)
      })

      // Android keeps default options with the Activity, so each new one needs them again.
      Navigation.events().registerAppLaunchedListener(() => {
        Navigation.setDefaultOptions(DEFAULT_OPTIONS)
        onLaunch()
      })
    },
  }
}
