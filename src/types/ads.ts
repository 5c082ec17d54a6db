import type { ComponentType } from 'react'
import { z } from 'zod'

export const adStateSchema = z.object({
  swipesSinceAd: z.int().nonnegative(),
  lastInterstitialAt: z.iso.datetime().optional(),
})

export type AdState = z.infer<typeof adStateSchema>

export interface Ads {
  Banner: ComponentType
  /** Calls `onShown` when the ad covers the screen, and resolves when it is closed. Rejects if there is none to show. */
  showInterstitial: (onShown: () => void) => Promise<void>
}
