import { Emblem } from '@/components/common/Emblem'
import { IconButton } from '@/components/common/IconButton'
import { Touchable } from '@/components/common/Touchable'
import { playOrPause } from '@/components/player/playbackWords'
import { useDispatch } from '@/components/useDispatch'
import { tapCard } from '@/core/deck/play'
import { t } from '@/lang'
import { useSongStatus } from '@/store/player/hooks'
import { useUndoableSwipe } from '@/store/reactions/hooks'
import type { ReactionKind } from '@/types/reaction'

const VERDICTS = {
  like: { label: t.common.like, icon: 'heart', accent: 'pink' },
  skip: { label: t.discover.skip, icon: 'close', accent: 'cyan' },
} as const

export function VerdictButton ({ kind, size, onPress }: { kind: ReactionKind, size: number, onPress: (() => void) | undefined }) {
  const { label, ...emblem } = VERDICTS[kind]
  return <Touchable aria-label={label} isDisabled={!onPress} onPress={onPress}><Emblem size={size} {...emblem} /></Touchable>
}

export function UndoButton ({ onPress }: { onPress: () => void }) {
  const canUndo = useUndoableSwipe() !== undefined
  return <IconButton icon='arrow-undo' isFilled tone='soft' label={t.common.undo} isDisabled={!canUndo} onPress={onPress} />
}

export function PlayCardButton ({ songId }: { songId: string | undefined }) {
  const dispatch = useDispatch()
  const isPlaying = useSongStatus(songId) === 'playing'
  return <IconButton {...playOrPause(isPlaying)} isFilled tone='soft' isDisabled={songId === undefined} onPress={() => dispatch(tapCard())} />
}
