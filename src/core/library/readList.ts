import type { UnknownAction } from '@reduxjs/toolkit'
import { selectIsSubscriber } from '@/store/auth/selectors'
import type { RemoteList } from '@/store/library/remoteList'
import type { RootState } from '@/store/reducer'
import { MusicError } from '@/types/music'
import type { Thunk } from '../context'

interface ListSource<Item> {
  select: (state: RootState) => RemoteList<Item>
  changed: (list: RemoteList<Item>) => UnknownAction
  /** `offer` takes the items so far, and returns whether the rest are still wanted. */
  read: (offer: (items: readonly Item[]) => boolean) => Promise<readonly Item[]>
}

/**
 * Reads a list into the store, and resolves to whether it got there. A first read shows each page as it comes, and a
 * later one leaves the old items up until it has them all. Any other change to the list makes the read void.
 */
export const readList = <Item>({ select, changed, read }: ListSource<Item>): Thunk<Promise<boolean>> => async (dispatch, getState) => {
  let list = select(getState())
  if (list.status === 'reading' || !selectIsSubscriber(getState())) return false

  const isCurrent = () => select(getState()) === list

  function update (changes: Partial<RemoteList<Item>>): boolean {
    if (!isCurrent()) return false
    list = { ...list, ...changes }
    dispatch(changed(list))
    return true
  }

  update({ status: 'reading' })
  try {
    const items = await read(items => list.isWhole || items.length <= list.items.length ? isCurrent() : update({ items }))
    return update({ items, status: 'ready', isWhole: true })
  } catch (error) {
    update({ status: 'failed', error: MusicError.kindOf(error) })
    return false
  }
}
