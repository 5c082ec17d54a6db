import { AppState } from 'react-native'

/** iOS's `inactive` (a system prompt, Control Centre) still has the app on screen. */
export const isForeground = () => AppState.currentState !== 'background'

export function onForegroundChange (listener: (isForeground: boolean) => void) {
  let last = isForeground()
  return AppState.addEventListener('change', () => {
    if (isForeground() === last) return
    last = !last
    listener(last)
  })
}

export async function untilForeground () {
  if (isForeground()) return
  await new Promise<void>(resolve => {
    const subscription = onForegroundChange(() => {
      subscription.remove()
      resolve()
    })
  })
}
