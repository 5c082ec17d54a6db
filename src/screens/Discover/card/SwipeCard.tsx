import { memo, useCallback, useEffect, useMemo } from 'react'
import { StyleSheet } from 'react-native'
import Animated from 'react-native-reanimated'
import { useNavigator } from '@/components/AppProviders'
import { useIsSeen } from '@/components/common/useIsSeen'
import { useDispatch } from '@/components/useDispatch'
import { tapCard, touchCard } from '@/core/deck/play'
import { colors, radii, shadows } from '@/theme'
import type { CardFit } from '../deck/fitDeck'
import type { DeckActions, PlacedCard } from '../deck/useDeck'
import { CardControls } from './CardControls'
import { CardStatus } from './CardStatus'
import { CardSurface } from './CardSurface'
import type { CardHandlers } from './useCardGesture'
import { useCardMotion } from './useCardMotion'
import { useCardStyles } from './useCardStyles'
import { Verdict } from './Verdict'

const VERDICT_ICON_SHARE = 0.38

interface SwipeCardProps extends PlacedCard {
  fit: CardFit
  actions: DeckActions
}

/** One card, from the back of the stack to off the screen. */
export const SwipeCard = memo(function SwipeCard (props: SwipeCardProps) {
  const { card, depth, leavesAs, returnsFrom, fit, actions } = props
  const dispatch = useDispatch()
  const navigator = useNavigator()
  const isTop = depth === 0 && !leavesAs
  // Only a tap has to wait. A drag is deliberate, and quick swipes must all count.
  const isSeen = useIsSeen(depth === 0)

  const motion = useCardMotion(returnsFrom, useCallback(() => actions.forget(card), [actions, card]))
  const { position, shade } = useCardStyles(motion, depth, fit)
  useEffect(() => {
    if (leavesAs) motion.flyOff(leavesAs)
    else motion.settle()
  }, [motion, leavesAs])

  const handlers = useMemo<CardHandlers>(() => ({
    onTouch: () => dispatch(touchCard()),
    onTap: () => isSeen && dispatch(tapCard()),
    onHold: () => navigator.open('AddToPlaylist', { songs: [card.song] }),
    onSwipe: kind => actions.swipe(card, kind),
    onUndo: actions.undo,
  }), [dispatch, navigator, actions, card, isSeen])

  const iconSize = Math.round(fit.artwork * VERDICT_ICON_SHARE)
  return (
    <Animated.View
      testID={isTop ? 'top-card' : undefined}
      aria-hidden={!isTop}
      style={[StyleSheet.absoluteFill, isTop ? styles.top : styles.other, position]}
    >
      <CardSurface card={card} fit={fit} motion={motion} handlers={handlers} isTop={isTop} />
      {isTop && <CardStatus song={card.song} fit={fit} />}
      <CardControls song={card.song} handlers={handlers} isTop={isTop} isRoomy={fit.shape === 'upright'} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.shade, shade]} />
      <Verdict kind='like' motion={motion} iconSize={iconSize} />
      <Verdict kind='skip' motion={motion} iconSize={iconSize} />
    </Animated.View>
  )
})

const styles = StyleSheet.create({
  top: { borderRadius: radii.card, boxShadow: shadows.card },
  other: { pointerEvents: 'none' },
  shade: { borderRadius: radii.card, backgroundColor: colors.page, pointerEvents: 'none' },
})
