import { useState, useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'
import { Navigation } from 'react-native-navigation'
import type { ScreenHandle } from '@/components/screen/ScreenContext'
import { RoutedScreen } from '@/screens/RoutedScreen'
import { isModal } from '@/screens/routes'
import type { ScreenName } from '@/types/navigation'
import type { ShellHooks } from '@/types/platform'
import type { Observable } from '@/utils/observable'
import { frontOf, type Stage } from './stage'

function createHandle (name: ScreenName, id: string): ScreenHandle {
  let closing: Promise<void> | undefined

  async function close () {
    try {
      await (isModal(name) ? Navigation.dismissModal(id) : Navigation.pop(id))
    } catch {
      // Back has closed it already.
    }
  }

  return {
    name,
    close: () => (closing ??= close()),
    // Navigation warns of options merged while a screen is still mounting, which is when effects set a title.
    setTitle: text => queueMicrotask(() => Navigation.mergeOptions(id, { topBar: { title: { text } } })),
  }
}

function isCovered (stage: Stage, id: string) {
  const top = stage.at(-1)
  return top !== undefined && top.id !== id && isModal(top.name)
}

/** Makes the React root of one screen. */
export function createScreenRoot (name: ScreenName, Providers: ShellHooks['Providers'], stage: Observable<Stage>) {
  return function ScreenRoot ({ componentId, routeProps }: { componentId: string, routeProps?: object }) {
    const [handle] = useState(() => createHandle(name, componentId))
    const isInFront = useSyncExternalStore(stage.subscribe, () => frontOf(stage.get())?.id === componentId)
    // Android's modals share the window with what they cover, where TalkBack would still find it.
    const isUnderModal = useSyncExternalStore(stage.subscribe, () => isCovered(stage.get(), componentId))
    return (
      <View aria-hidden={isUnderModal} collapsable={false} style={styles.fill}>
        <Providers>
          <RoutedScreen handle={handle} isInFront={isInFront} routeProps={routeProps} />
        </Providers>
      </View>
    )
  }
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
