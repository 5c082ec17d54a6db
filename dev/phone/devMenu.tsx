import { useSyncExternalStore } from 'react'
import { DevSettings, StyleSheet } from 'react-native'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'
import { Button } from '@/components/common/Button'
import { files } from '@/plugins/files'
import { colors, spacing } from '@/theme'
import type { Observable } from '@/utils/observable'
import { Controls } from '../controls/Controls'
import type { Cover } from '../cover'
import type { Switches } from '../switches'

async function relaunch (meanwhile?: () => Promise<void>) {
  await meanwhile?.()
  DevSettings.reload()
}

function Panel ({ switches, onClose }: { switches: Observable<Switches>, onClose: () => void }) {
  const current = useSyncExternalStore(switches.subscribe, switches.get)
  return (
    <SafeAreaProvider>
      <SafeAreaView style={styles.page}>
        <Controls switches={current} onChange={next => switches.set(next)} files={files} relaunch={relaunch} />
        <Button label='Done' onPress={onClose} style={styles.done} />
      </SafeAreaView>
    </SafeAreaProvider>
  )
}

export function addControlsToDevMenu (switches: Observable<Switches>, cover: Cover) {
  DevSettings.addMenuItem('Riffdeck controls', () => cover(close => <Panel switches={switches} onClose={close} />))
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surface },
  done: { margin: spacing.lg },
})
