import { foregroundChanged } from '@/store/app/slice'
import { connectionHinted } from '@/store/network/slice'
import type { Thunk } from '../context'
import { checkConnection } from '../network'
import { handlePlayerEvent } from '../playback/events'

/** The system can report a connection some seconds before it carries requests. */
const TRIES_ON_RECONNECT = 3

export const listenToDevice = (): Thunk => (dispatch, _, { device, player }) => {
  dispatch(foregroundChanged(device.isForeground()))
  device.onForegroundChange(isForeground => dispatch(foregroundChanged(isForeground)))
  device.onConnectionChange(isConnected => {
    dispatch(connectionHinted({ isConnected }))
    dispatch(checkConnection(isConnected ? TRIES_ON_RECONNECT : 1))
  })
  player.subscribe(event => dispatch(handlePlayerEvent(event)))
}
