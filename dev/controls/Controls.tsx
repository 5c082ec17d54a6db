import type { PropsWithChildren } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Chip } from '@/components/common/Chip'
import { Text } from '@/components/common/Text'
import { spacing } from '@/theme'
import type { ProductId } from '@/types/billing'
import type { FileStore } from '@/types/files'
import { createLocalBilling } from '../services/billing'
import { forgetPermission } from '../services/music/account'
import { devStore } from '../services/store'
import type { Switches } from '../switches'
import { Choice, Group } from './Choice'
import { eraseAppData } from './eraseAppData'

const PRODUCTS = { 'Offline Library': 'offline_library', 'Remove Ads': 'remove_ads' } as const
const ACCESS = { 'On request': 'ask', Denied: 'denied', Restricted: 'restricted' } as const
const LATENCIES = { None: 0, '300 ms': 300, '2 s': 2000, '20 s': 20_000 }
const OUTCOMES = { Succeeds: 'purchased', Cancelled: 'cancelled', Pending: 'pending', Fails: 'failed' } as const

interface ControlsProps extends PropsWithChildren {
  switches: Switches
  onChange: (switches: Switches) => void
  files: FileStore
  /** Starts the app again, after `meanwhile` if there is one. */
  relaunch: (meanwhile?: () => Promise<void>) => void
}

/** The panel of switches, for the browser and the phone. Its children are the controls that only one of them has. */
export function Controls ({ switches, onChange, files, relaunch, children }: ControlsProps) {
  const { subscriber, sync, auth, latency, purchase, owned, release } = switches
  const billing = createLocalBilling({ switches: () => switches, store: devStore })
  const set = (change: Partial<Switches>) => onChange({ ...switches, ...change })
  const toggleOwned = (id: ProductId) =>
    set({ owned: owned.includes(id) ? owned.filter(other => other !== id) : [...owned, id] })

  async function reinstall () {
    await eraseAppData(files)
    await forgetPermission(devStore)
    await billing.forgetReceipt()
  }

  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <Text role='heading' variant='card'>Dev controls</Text>
      {children}
      <Group label='Streaming account, once connected'>
        <Chip label='Subscriber' isSelected={subscriber} onPress={() => set({ subscriber: !subscriber })} />
        <Chip label='Library sync' isSelected={sync} onPress={() => set({ sync: !sync })} />
      </Group>
      <Choice label='Music access' options={ACCESS} value={auth} onChange={auth => set({ auth })} />
      <Choice label='Latency' options={LATENCIES} value={latency} onChange={latency => set({ latency })} />
      <Choice label='Next purchase' options={OUTCOMES} value={purchase} onChange={purchase => set({ purchase })} />
      <Group label='Owned without buying'>
        {Object.entries(PRODUCTS).map(([label, id]) => (
          <Chip key={id} label={label} isSelected={owned.includes(id)} onPress={() => toggleOwned(id)} />
        ))}
      </Group>
      <Choice
        label='Services, from the next launch'
        options={{ 'Stand-ins': false, 'As released': true }}
        value={release}
        onChange={release => set({ release })}
      />
      <Group label='Actions'>
        <Chip icon='checkmark' label='Approve pending purchase' onPress={() => relaunch(billing.approvePending)} />
        <Chip icon='arrow-undo' label='Refund purchases' onPress={() => relaunch(billing.refundAll)} />
        <Chip icon='refresh' label='Relaunch' onPress={() => relaunch()} />
        <Chip icon='trash' label='Reinstall' onPress={() => relaunch(reinstall)} />
      </Group>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.xl },
})
