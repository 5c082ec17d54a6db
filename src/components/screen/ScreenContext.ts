import { createContext, use } from 'react'
import type { ScreenName } from '@/types/navigation'

/** What a shell gives to each screen that it draws. It stays the same for the screen's whole life. */
export interface ScreenHandle {
  name: ScreenName
  /** Resolves once the page, sheet or dialog is gone. Calling it twice closes nothing else. */
  close: () => Promise<void>
  setTitle: (title: string) => void
  /** What Android's Back does, in place of leaving the screen at once. */
  setBackAction: (action: (() => void) | undefined) => void
}

export const ScreenContext = createContext<ScreenHandle | undefined>(undefined)

export function useScreen (): ScreenHandle {
  const screen = use(ScreenContext)
  if (!screen) throw new Error('useScreen needs a ScreenFrame above it')
  return screen
}
