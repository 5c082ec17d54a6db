import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Size } from '@/components/common/Room'
import { useLayout } from '@/components/common/useLayout'
import { useDeckStatus } from '@/store/feeds/hooks'
import { SwipeCard } from '../card/SwipeCard'
import { DeckFrame } from './DeckFrame'
import { EmptyDeck } from './EmptyDeck'
import { fitDeck } from './fitDeck'
import { SkeletonCards } from './SkeletonCards'
import { useDeck } from './useDeck'

export function Deck ({ width, height }: Size) {
  const { isTablet, fontScale } = useLayout()
  const fit = useMemo(() => fitDeck({ width, height }, { isTablet, fontScale }), [width, height, isTablet, fontScale])
  const status = useDeckStatus()
  const { top, placed, actions } = useDeck()

  if (status !== 'ready' && status !== 'loading' && placed.length === 0) {
    return <View style={StyleSheet.absoluteFill}><EmptyDeck status={status} onUndo={() => actions.undo()} /></View>
  }
  return (
    <DeckFrame fit={fit} top={top} actions={actions}>
      {status === 'loading' && <SkeletonCards fit={fit.card} />}
      {placed.map(place => <SwipeCard key={place.card.song.id} fit={fit.card} actions={actions} {...place} />)}
    </DeckFrame>
  )
}
