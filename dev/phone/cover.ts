import { useEffect } from 'react'
import { BackHandler } from 'react-native'
import { Navigation, OptionsModalPresentationStyle } from 'react-native-navigation'
import type { Cover } from '../cover'

const NAME = 'DevCover'

interface CoverRootProps {
  componentId: string
  render: Parameters<Cover>[0]
  onClosed: () => void
}

function CoverRoot ({ componentId, render, onClosed }: CoverRootProps) {
  // A new Activity closes it without asking.
  useEffect(() => onClosed, [onClosed])

  // The app doesn't know of this screen, and would take Back for the tab below.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      void Navigation.dismissModal(componentId)
      return true
    })
    return () => subscription.remove()
  }, [componentId])

  return render(() => Navigation.dismissModal(componentId).then(() => onClosed()))
}

export function createCover (): Cover {
  Navigation.registerComponent(NAME, () => CoverRoot)
  return render => new Promise((resolve, reject) => {
    const options = { modalPresentationStyle: OptionsModalPresentationStyle.fullScreen }
    Navigation.showModal({ component: { name: NAME, passProps: { render, onClosed: resolve }, options } }).catch(reject)
  })
}
