export const purchases = {
  products: { offline_library: 'Offline Library', remove_ads: 'Remove Ads' },
  buy: (price: string | undefined) => price ? `Buy · ${price}` : 'Buy',
  restore: 'Restore',
  restorePurchases: 'Restore purchases',
  notes: {
    owned: 'Purchased',
    pending: 'Awaiting approval',
    failed: "The purchase didn't go through",
    unreachable: "Couldn't reach the store",
    unavailable: "Purchases aren't available",
  },
  unlocked: { offline_library: 'Offline Library unlocked', remove_ads: 'Ads removed' },
  restored: (names: string[]) => `Restored ${names.join(' and ')}`,
  nothingToRestore: 'No purchases to restore',
  restoreFailed: "Couldn't reach the store. Check your connection and try again.",
}
