import { BackHandler, Keyboard } from 'react-native'
import { Navigation } from 'react-native-navigation'
import { HEADER_BUTTONS, isModal, SCREEN_NAMES } from '@/screens/routes'
import type { Route, TabName } from '@/types/navigation'
import type { Shell } from '@/types/platform'
import { screenLayout, stackId, TABS_ID, tabsLayout } from './layouts'
import { DEFAULT_OPTIONS, NO_MODAL_ANIMATION } from './options'
import { createScreenRoot } from './screenRoot'
import { reportFront } from './stage'
import { trackNativeStage } from './tracker'

/** iOS never answers a presentation that it refuses, which must not block the next one for good. */
const LONGEST_TRANSITION_MS = 1500

export function createNativeShell (): Shell {
  const tracker = trackNativeStage()
  const { stage, selectedTab, hasModals, onTabSelected, onRootSet } = tracker
  let busyUntil = 0

  async function closeModals () {
    // Here iOS doesn't read the modals' own options.
    if (hasModals()) await Navigation.dismissAllModals(NO_MODAL_ANIMATION)
  }

  async function show (...[name, routeProps]: Route) {
    const tab = selectedTab()
    if (isModal(name)) {
      await Navigation.showModal(screenLayout(name, { routeProps }))
    } else if (tab) {
      await Promise.all([closeModals(), Navigation.push(stackId(tab), screenLayout(name, { tab, routeProps }))])
    }
  }

  /** Buttons stay live until the new screen covers them, so a second tap is dropped until then. */
  function open (...route: Route) {
    if (performance.now() < busyUntil) return
    busyUntil = performance.now() + LONGEST_TRANSITION_MS
    // Android would leave a search field's keyboard up, typing into the screen below.
    Keyboard.dismiss()
    void show(...route).finally(() => { busyUntil = 0 })
  }

  function switchTo (tab: TabName) {
    Navigation.mergeOptions(TABS_ID, { bottomTabs: { currentTabId: stackId(tab) } })
    onTabSelected(tab)
  }

  /** Back leaves the app only from the first tab. Navigation's own option for this switches tabs without an event. */
  function backToFirstTab () {
    const tab = selectedTab()
    const isOnOtherTab = tab !== undefined && tab !== 'Discover' && stage.get().at(-1)?.name === tab
    if (isOnOtherTab) switchTo('Discover')
    return isOnOtherTab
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
        switchTo(tab)
      })
    },

    mount (hooks) {
      const { onLaunch, onScreenShown } = hooks
      for (const name of SCREEN_NAMES) Navigation.registerComponent(name, () => createScreenRoot(name, hooks, tracker))

      const report = reportFront(onScreenShown)
      stage.subscribe(() => report(stage.get()))

      Navigation.events().registerNavigationButtonPressedListener(({ buttonId }) => {
        const button = HEADER_BUTTONS.find(({ opens }) => opens === buttonId)
        if (button) open(button.opens)
      })

      BackHandler.addEventListener('hardwareBackPress', backToFirstTab)

      // Android keeps default options with the Activity, so each new one needs them again.
      Navigation.events().registerAppLaunchedListener(() => {
        Navigation.setDefaultOptions(DEFAULT_OPTIONS)
        onLaunch()
      })
    },
  }
}
