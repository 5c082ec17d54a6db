import { useEffect, useRef, useState } from 'react'
import { flushSync } from 'react-dom'
import { StyleSheet, View } from 'react-native'
import { Chip } from '@/components/common/Chip'
import type { Size } from '@/components/common/Room'
import { colors, sizes } from '@/theme'
import { Choice, Group } from '../../controls/Choice'
import { Controls } from '../../controls/Controls'
import { formatSwitches, type Switches } from '../../switches'
import { files } from '../files'
import { setOfflineCookie } from '../offline'
import { DeviceFrame } from './DeviceFrame'

const DEVICES = {
  'Small phone': { width: 320, height: 568 },
  Phone: { width: 390, height: 844 },
  Tablet: { width: 820, height: 1180 },
}

const appAddress = (switches: Switches) => `/?${['frame=0', formatSwitches(switches)].filter(Boolean).join('&')}`

/** Changes the switches as a listener changes a system setting: by leaving the app and coming back. */
function applySwitches (app: Window, switches: Switches) {
  app.history.replaceState(null, '', appAddress(switches))

  Object.defineProperty(app.document, 'visibilityState', { value: 'hidden', configurable: true })
  app.document.dispatchEvent(new Event('visibilitychange'))
  Reflect.deleteProperty(app.document, 'visibilityState')
  app.document.dispatchEvent(new Event('visibilitychange'))
}

/** The desktop page: the dev controls beside the app, which runs in an iframe so that its window is a phone's size. */
export function Workbench ({ initialSwitches }: { initialSwitches: Switches }) {
  const frame = useRef<HTMLIFrameElement>(null)
  const [switches, setSwitches] = useState(initialSwitches)
  const [launchAddress, setLaunchAddress] = useState<string | undefined>(appAddress(initialSwitches))
  const [device, setDevice] = useState<Size>(DEVICES.Phone)
  const [isRotated, setIsRotated] = useState(false)
  const [isOffline, setIsOffline] = useState(false)

  useEffect(() => {
    const goOnline = () => setOfflineCookie(false)
    window.addEventListener('pagehide', goOnline)
    return () => window.removeEventListener('pagehide', goOnline)
  }, [])

  function changeSwitches (next: Switches) {
    setSwitches(next)
    history.replaceState(null, '', `?${formatSwitches(next)}`)
    if (frame.current?.contentWindow) applySwitches(frame.current.contentWindow, next)
  }

  async function relaunch (meanwhile?: () => Promise<void>) {
    flushSync(() => setLaunchAddress(undefined))
    await meanwhile?.()
    setLaunchAddress(appAddress(switches))
  }

  const toggleOffline = () => setIsOffline(setOfflineCookie(!isOffline))

  return (
    <View style={styles.page}>
      <DeviceFrame size={isRotated ? { width: device.height, height: device.width } : device}>
        {launchAddress !== undefined && (
          <iframe
            ref={frame}
            title='Riffdeck'
            src={launchAddress}
            data-offline={isOffline}
            allow='autoplay'
            style={{ flex: 1, border: 0 }}
          />
        )}
      </DeviceFrame>
      <View role='complementary' style={styles.panel}>
        <Controls switches={switches} onChange={changeSwitches} files={files} relaunch={relaunch}>
          <Choice label='Screen' options={DEVICES} value={device} onChange={setDevice} />
          <Group label='Device'>
            <Chip label='Landscape' isSelected={isRotated} onPress={() => setIsRotated(!isRotated)} />
            <Chip label='Airplane mode' isSelected={isOffline} onPress={toggleOffline} />
          </Group>
        </Controls>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  panel: { width: 440, borderLeftWidth: sizes.border, borderLeftColor: colors.hairline },
})
