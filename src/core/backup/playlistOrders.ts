import { records } from '@/config/records'
import { put, type Storage } from '../storage'
import type { Backup } from './format'

type Orders = Backup['playlistOrders']

export async function readPlaylistOrders (storage: Storage): Promise<Orders> {
  const ids = await storage.listIds(records.playlistOrder)
  const stored = await storage.readMany(ids.map(records.playlistOrder.at))
  return ids.flatMap((playlistId, index) => stored[index] ? [{ playlistId, songIds: stored[index] }] : [])
}

/** An order made on this device stays. Resolves to how many were added. */
export async function addPlaylistOrders (storage: Storage, orders: Orders): Promise<number> {
  const own = await storage.readMany(orders.map(({ playlistId }) => records.playlistOrder.at(playlistId)))
  const missing = orders.filter((_, index) => !own[index])
  await storage.writeOrFail(missing.map(order => put(records.playlistOrder.at(order.playlistId), order.songIds)))
  return missing.length
}
