import { foregroundChanged } from '@/store/app/slice'
import { connectionHinted } from '@/store/network/slice'
import type { Thunk } from '../context'
import { checkConnection } from '../network'
import { handlePlayerEvent } from '../playback/playerEvents'

export const listenToDevice = (): Thunk => (dispatch, _, { device, player }) => {
  dispatch(foregroundChanged(device.isForeground()))
  device.onForegroundChange(isForeground => dispatch(foregroundChanged(isForeground)))
  device.onConnectionChange(isConnected => {
    dispatch(connectionHinted({ isConnected }))
    dispatch(checkConnection())
  })
  player.subscribe(event => dispatch(handlePlayerEvent(event)))
  player.prepare()
}
