import { Navigation } from 'react-native-navigation'
import { isModal, isScreenName, TABS } from '@/screens/routes'
import type { TabName } from '@/types/navigation'
import { isPresent } from '@/utils/lists'
import { createObservable } from '@/utils/observable'
import { tabOf } from './layouts'
import type { OpenScreen, Stage } from './stage'

/**
 * Follows what the native side shows, since tab presses and Back happen there.
 * The selected tab is kept apart from appearances: iOS reports that a tab appeared once it has mounted, even if it
 * was left before that, and on iOS 26 navigation passes through every tab at launch.
 */
export function trackNativeStage () {
  const stage = createObservable<Stage>([])
  const visitedTabs = createObservable<ReadonlySet<TabName>>(new Set())
  /** The top of each tab's stack. A root has no tab. */
  const tops = new Map<TabName | undefined, OpenScreen>()
  const modals = new Map<string, OpenScreen>()
  let selectedTab: TabName | undefined

  const publish = () => stage.set([tops.get(selectedTab), ...modals.values()].filter(isPresent))

  function onTabSelected (tab: TabName | undefined) {
    selectedTab = tab
    if (tab) visitedTabs.set(new Set(visitedTabs.get()).add(tab))
    publish()
  }

  function onRootSet (tab: TabName | undefined) {
    tops.clear()
    modals.clear()
    visitedTabs.set(new Set(tab && [tab]))
    onTabSelected(tab)
  }

  const events = Navigation.events()

  events.registerBottomTabPressedListener(({ tabIndex }) => onTabSelected(TABS[tabIndex]))

  events.registerComponentDidAppearListener(({ componentId: id, componentName: name }) => {
    if (!isScreenName(name)) return
    if (isModal(name)) modals.set(id, { id, name })
    else tops.set(tabOf(id), { id, name })
    publish()
  })

  events.registerComponentDidDisappearListener(({ componentId }) => {
    if (modals.delete(componentId)) publish()
  })

  return {
    stage,
    visitedTabs,
    selectedTab: () => selectedTab,
    hasModals: () => modals.size > 0,
    onTabSelected,
    onRootSet,
  }
}

export type Tracker = ReturnType<typeof trackNativeStage>
