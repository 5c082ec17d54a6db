import type { ComponentType } from 'react'
import { z } from 'zod'

export const adStateSchema = z.object({
  swipesSinceAd: z.int().nonnegative(),
  lastInterstitialAt: z.iso.datetime().optional(),
})

export type AdState = z.infer<typeof adStateSchema>

export interface Ads {
  Banner: ComponentType
  /** Calls `onShown` once the ad covers the screen, and resolves when it closes. Rejects if there is none to show. */
  showInterstitial: (onShown: () => void) => Promise<void>
}
