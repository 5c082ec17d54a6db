import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { type ReactElement, type Ref, useLayoutEffect, useState } from 'react'

export interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>
}

const NO_ANCHOR = { disabled: true }

/**
 * Updates its child only after React has committed, in a render that can't be interrupted and comes before the paint.
 * FlashList changes its own records as it renders, so an abandoned render leaves it with rows that have no item.
 */
function Uninterrupted ({ children }: { children: ReactElement }) {
  const [committed, setCommitted] = useState(children)
  // eslint-disable-next-line react-hooks/set-state-in-effect -- The second, synchronous render is the purpose.
  useLayoutEffect(() => setCommitted(children), [children])
  return committed
}

/** A recycling list. Rows that arrive at its top are seen there, where FlashList would scroll past them. */
export function List<Item> (props: ListProps<Item>) {
  return <Uninterrupted><FlashList maintainVisibleContentPosition={NO_ANCHOR} {...props} /></Uninterrupted>
}
