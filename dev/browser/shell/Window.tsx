import { useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { frontOf } from '@/navigation/stage'
import { isModal } from '@/screens/routes'
import type { TabName } from '@/types/navigation'
import type { Observable } from '@/utils/observable'
import { Layer } from './Layer'
import { Scene } from './Scene'
import { type Entry, type NavigationState, stageOf } from './state'
import { TabBar } from './TabBar'

interface WindowProps {
  state: Observable<NavigationState>
  onClose: (id: string) => Promise<void>
  onPressTab: (tab: TabName) => void
}

export function Window ({ state, onClose, onPressTab }: WindowProps) {
  const current = useSyncExternalStore(state.subscribe, state.get)
  const stage = stageOf(current)
  const [base, ...modals] = stage

  const scene = (entry: Entry) => (
    <Scene
      entry={entry}
      isInFront={entry === frontOf(stage)}
      isHidden={!stage.includes(entry)}
      isOnTop={entry === stage.at(-1)}
      onClose={onClose}
    />
  )

  return (
    <SafeAreaProvider>
      <Layer isCovered={modals.length > 0}>
        <View style={styles.stacks}>
          {current.entries.filter(({ name }) => !isModal(name)).map(entry => (
            <Layer key={entry.id} role='main' isHidden={entry !== base}>{scene(entry)}</Layer>
          ))}
        </View>
        {current.tab && <TabBar selected={current.tab} onPress={onPressTab} />}
      </Layer>
      {modals.map(entry => <Layer key={entry.id} isCovered={entry !== modals.at(-1)}>{scene(entry)}</Layer>)}
    </SafeAreaProvider>
  )
}

const styles = StyleSheet.create({
  stacks: { flex: 1 },
})
