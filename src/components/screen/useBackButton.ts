import { useEffect } from 'react'
import { useScreen } from './ScreenContext'

/** Lets Android's Back leave a mode of a tab or a page, such as a selection, before it leaves the screen. */
export function useBackButton (onBack: () => void) {
  const { setBackAction } = useScreen()
  useEffect(() => {
    setBackAction(onBack)
    return () => setBackAction(undefined)
  }, [setBackAction, onBack])
}
