import { useEffect } from 'react'
import { Navigation, OptionsModalPresentationStyle } from 'react-native-navigation'
import type { Cover } from '../cover'

const NAME = 'DevCover'

interface CoverRootProps {
  componentId: string
  render: Parameters<Cover>[0]
  onClosed: () => void
}

function CoverRoot ({ componentId, render, onClosed }: CoverRootProps) {
  // Android's Back and a new Activity close it without asking.
  useEffect(() => onClosed, [onClosed])
  return render(() => Navigation.dismissModal(componentId).then(() => onClosed()))
}

export function createCover (): Cover {
  Navigation.registerComponent(NAME, () => CoverRoot)
  return render => new Promise((resolve, reject) => {
    const options = { modalPresentationStyle: OptionsModalPresentationStyle.fullScreen }
    Navigation.showModal({ component: { name: NAME, passProps: { render, onClosed: resolve }, options } }).catch(reject)
  })
}
