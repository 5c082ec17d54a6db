import type { ScreenHandle } from '@/components/screen/ScreenContext'

interface ShellHandle extends ScreenHandle {
  hasBackAction: () => boolean
  goBack: () => void
}

/** Completes what a shell can do for a screen. The shell calls `goBack` when Android's Back is pressed on it. */
export function createHandle ({ name, close, setTitle }: Omit<ScreenHandle, 'setBackAction'>): ShellHandle {
  let closing: Promise<void> | undefined
  let backAction: (() => void) | undefined
  const closeOnce = () => (closing ??= close())

  return {
    name,
    setTitle,
    close: closeOnce,
    setBackAction: action => { backAction = action },
    hasBackAction: () => backAction !== undefined,
    goBack: () => (backAction ?? closeOnce)(),
  }
}
