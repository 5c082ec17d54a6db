import { fillsWindow } from '@/screens/routes'
import type { ScreenName } from '@/types/navigation'

export interface OpenScreen {
  id: string
  name: ScreenName
}

/** What can be seen, from back to front: a root, a tab or a page, and then any sheets and dialogs. */
export type Stage = readonly OpenScreen[]

/** The screen that fills the window. */
export const frontOf = (stage: Stage) => stage.filter(({ name }) => fillsWindow(name)).at(-1)

/** Makes a listener for changes of the stage, which reports only those of its front. */
export function reportFront (onScreenShown: (name: ScreenName) => void) {
  let lastId: string | undefined
  return (stage: Stage) => {
    const front = frontOf(stage)
    if (!front || front.id === lastId) return
    lastId = front.id
    onScreenShown(front.name)
  }
}
