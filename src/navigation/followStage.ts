import { Navigation } from 'react-native-navigation'
import { isModal, isScreenName } from '@/screens/routes'
import type { Observable } from '@/utils/observable'
import type { Stage } from './stage'

/**
 * Tab presses and Back never reach JS as commands, so the stage follows the native side's events.
 * A screen under a transparent modal gets none: it stays on the stage until another takes its place.
 */
export function followStage (stage: Observable<Stage>) {
  const events = Navigation.events()

  events.registerComponentDidAppearListener(({ componentId: id, componentName: name }) => {
    if (!isScreenName(name)) return
    const others = stage.get().filter(screen => screen.id !== id)
    stage.set(isModal(name) ? [...others, { id, name }] : [{ id, name }, ...others.filter(screen => isModal(screen.name))])
  })

  events.registerComponentDidDisappearListener(({ componentId }) => {
    stage.set(stage.get().filter(({ id, name }) => id !== componentId || !isModal(name)))
  })
}
