import { memo } from 'react'
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { t } from '@/lang'
import { useSongMode } from '@/store/player/hooks'
import { radii } from '@/theme'
import type { Card } from '@/types/feed'
import type { CardFit } from '../deck/fitDeck'
import { CardFace } from './CardFace'
import { type CardHandlers, useCardGesture } from './useCardGesture'
import type { CardMotion } from './useCardMotion'
import { useCardNote } from './useCardNote'

const SPOKEN_ACTIONS = [
  { name: 'activate', label: t.player.playOrPause },
  { name: 'like', label: t.common.like },
  { name: 'skip', label: t.discover.skip },
  { name: 'undo', label: t.common.undo },
]

interface CardSurfaceProps {
  card: Card
  fit: CardFit
  motion: CardMotion
  handlers: CardHandlers
  isTop: boolean
}

/** The part of a card that takes gestures, and offers the same actions to a screen reader. */
export const CardSurface = memo(function CardSurface ({ card, fit, motion, handlers, isTop }: CardSurfaceProps) {
  const { song } = card
  const note = useCardNote(card)
  const gesture = useCardGesture(motion, handlers)
  const mode = useSongMode(song)
  const facts = [t.common.songBy(song.title, song.artist), song.genre, mode && t.player.modes[mode]]

  function act ({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'like' || actionName === 'skip') handlers.onSwipe(actionName)
    else if (actionName === 'undo') handlers.onUndo()
    else handlers.onTap()
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role='button'
        tabIndex={isTop ? 0 : -1}
        aria-label={facts.filter(Boolean).join(', ')}
        accessibilityHint={note?.text}
        accessibilityActions={SPOKEN_ACTIONS}
        onAccessibilityAction={act}
        // A browser would follow the touch with a click on whatever a long press has just opened.
        onTouchEnd={event => event.cancelable && event.preventDefault()}
        style={styles.surface}
      >
        <CardFace card={card} fit={fit} />
      </View>
    </GestureDetector>
  )
})

const styles = StyleSheet.create({
  surface: { flex: 1, borderRadius: radii.card },
})
