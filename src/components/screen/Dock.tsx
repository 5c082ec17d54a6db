import { useState } from 'react'
import { View } from 'react-native'
import { useHost } from '@/components/AppProviders'
import { MiniPlayer } from '@/components/player/MiniPlayer'
import { useShowsAds } from '@/store/ads/hooks'
import { ErrorBoundary } from './ErrorBoundary'

function Ad () {
  const { AdBanner } = useHost()
  const showsAds = useShowsAds()
  if (!AdBanner || !showsAds) return null
  return (
    <ErrorBoundary fallback={() => null}>
      <View testID='ad-banner'><AdBanner /></View>
    </ErrorBoundary>
  )
}

/** What lies between a screen and the tabs. It keeps its height while hidden, so the screen isn't laid out again. */
export function Dock ({ hasAds, isHidden }: { hasAds: boolean, isHidden?: boolean }) {
  const [height, setHeight] = useState(0)
  return (
    <View onLayout={event => setHeight(event.nativeEvent.layout.height)} style={isHidden && { height }}>
      {!isHidden && hasAds && <Ad />}
      {!isHidden && <MiniPlayer />}
    </View>
  )
}
