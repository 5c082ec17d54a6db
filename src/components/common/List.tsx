import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import type { Ref } from 'react'

export interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>
}

const NO_ANCHOR = { disabled: true }

/** A recycling list. Rows that arrive at its top are seen there, where FlashList would scroll past them. */
export function List<Item> (props: ListProps<Item>) {
  return <FlashList maintainVisibleContentPosition={NO_ANCHOR} {...props} />
}
