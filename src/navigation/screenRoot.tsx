import { useEffect, useState, useSyncExternalStore } from 'react'
import { BackHandler, StyleSheet, View } from 'react-native'
import { Navigation } from 'react-native-navigation'
import { RoutedScreen } from '@/screens/RoutedScreen'
import { isModal } from '@/screens/routes'
import type { ScreenName } from '@/types/navigation'
import type { ShellHooks } from '@/types/platform'
import { createHandle } from './handle'
import { tabOf } from './layouts'
import { frontOf, type Stage } from './stage'
import type { Tracker } from './tracker'

const BACK_BUTTON_ID = 'RNN.hardwareBackButton'

const createNativeHandle = (name: ScreenName, id: string, onError: ShellHooks['onError']) => createHandle({
  name,
  async close () {
    try {
      await (isModal(name) ? Navigation.dismissModal(id) : Navigation.pop(id))
    } catch (error) {
      // Most likely it has gone already, by Back or on the way to a tab.
      onError('closing a screen', error)
    }
  },
  // Navigation warns of options merged while a screen is still mounting, which is when effects set a title.
  setTitle: text => queueMicrotask(() => Navigation.mergeOptions(id, { topBar: { title: { text } } })),
})

function isCovered (stage: Stage, id: string) {
  const top = stage.at(-1)
  return top !== undefined && top.id !== id && isModal(top.name)
}

/** Only another tab is out of sight. A screen of the same stack shows while a page slides in or out over it. */
function isOutOfSight ([shown]: Stage, id: string) {
  return shown !== undefined && tabOf(id) !== undefined && tabOf(id) !== tabOf(shown.id)
}

/** Makes the React root of one screen. */
export function createScreenRoot (name: ScreenName, { Providers, onError }: ShellHooks, tracker: Tracker) {
  const { stage, visitedTabs } = tracker
  return function ScreenRoot ({ componentId, routeProps }: { componentId: string, routeProps?: object }) {
    const [handle] = useState(() => createNativeHandle(name, componentId, onError))
    const tab = tabOf(componentId)
    // iOS 26 mounts every tab at launch, and each would read its lists while the first song is starting.
    const isWanted = useSyncExternalStore(visitedTabs.subscribe, () => !tab || visitedTabs.get().has(tab))
    const isInFront = useSyncExternalStore(stage.subscribe, () => frontOf(stage.get())?.id === componentId)
    const isHidden = useSyncExternalStore(stage.subscribe, () => isOutOfSight(stage.get(), componentId))
    // What a transparent modal covers stays in the window, where a screen reader would still find it.
    const isUnderModal = useSyncExternalStore(stage.subscribe, () => isCovered(stage.get(), componentId))

    useEffect(() => {
      const subscription = Navigation.events().registerNavigationButtonPressedListener(press => {
        if (press.componentId === componentId && press.buttonId === BACK_BUTTON_ID) handle.goBack()
      })
      return () => subscription.remove()
    }, [componentId, handle])

    // A tab or a page takes Back only while it has a mode to leave, such as a selection.
    useEffect(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        const takesBack = !isModal(name) && stage.get().at(-1)?.id === componentId && handle.hasBackAction()
        if (takesBack) handle.goBack()
        return takesBack
      })
      return () => subscription.remove()
    }, [componentId, handle])

    return (
      <View aria-hidden={isUnderModal} collapsable={false} style={styles.fill}>
        <Providers>
          {isWanted && (
            <RoutedScreen handle={handle} isInFront={isInFront} isHidden={isHidden} routeProps={routeProps} />
          )}
        </Providers>
      </View>
    )
  }
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
