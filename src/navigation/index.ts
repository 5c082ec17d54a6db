import { Navigation } from 'react-native-navigation'
import { HEADER_BUTTONS, isModal, SCREEN_NAMES } from '@/screens/routes'
import type { Route } from '@/types/navigation'
import type { Shell } from '@/types/platform'
import { screenLayout, stackId, TABS_ID, tabsLayout } from './layouts'
import { DEFAULT_OPTIONS } from './options'
import { createScreenRoot } from './screenRoot'
import { reportFront } from './stage'
import { trackNativeStage } from './tracker'

/** iOS never answers a presentation that it refuses, which must not block the next one for good. */
const LONGEST_TRANSITION_MS = 1500

export function createNativeShell (): Shell {
  const { stage, selectedTab, hasModals, onTabSelected, onRootSet } = trackNativeStage()
  let busyUntil = 0

  async function closeModals () {
    if (hasModals()) await Navigation.dismissAllModals()
  }

  async function show (...[name, routeProps]: Route) {
    const tab = selectedTab()
    if (isModal(name)) await Navigation.showModal(screenLayout(name, { routeProps }))
    else if (tab) await Promise.all([closeModals(), Navigation.push(stackId(tab), screenLayout(name, { tab, routeProps }))])
  }

  /** Buttons stay live until the new screen covers them, so a second tap is dropped until then. */
  function open (...route: Route) {
    if (performance.now() < busyUntil) return
    busyUntil = performance.now() + LONGEST_TRANSITION_MS
    void show(...route).finally(() => { busyUntil = 0 })
  }

  return {
    open,

    setRoot (root, tab = 'Discover') {
      onRootSet(root === 'Tabs' ? tab : undefined)
      void Navigation.setRoot({ root: root === 'Tabs' ? tabsLayout(tab) : screenLayout(root) })
    },

    selectTab (tab) {
      void closeModals().then(() => {
        void Navigation.popToRoot(stackId(tab), { animations: { pop: { enabled: false } } })
        Navigation.mergeOptions(TABS_ID, { bottomTabs: { currentTabId: stackId(tab) } })
        onTabSelected(tab)
      })
    },

    mount ({ Providers, onLaunch, onScreenShown }) {
      for (const name of SCREEN_NAMES) Navigation.registerComponent(name, () => createScreenRoot(name, Providers, stage))

      const report = reportFront(onScreenShown)
      stage.subscribe(() => report(stage.get()))

      Navigation.events().registerNavigationButtonPressedListener(({ buttonId }) => {
        const button = HEADER_BUTTONS.find(({ opens }) => opens === buttonId)
        if (button) open(button.opens)
      })

      // Android keeps default options with the Activity, so each new one needs them again.
      Navigation.events().registerAppLaunchedListener(() => {
        Navigation.setDefaultOptions(DEFAULT_OPTIONS)
        onLaunch()
      })
    },
  }
}
