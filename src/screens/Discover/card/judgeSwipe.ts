import type { ReactionKind } from '@/types/reaction'

/** The share of the window's width that a drag has to pass. */
export const SWIPE_SHARE = 0.3

/** The speed, in points a second, that a fling has to pass. */
const FLING_SPEED = 800

/** A finger that rested this long before lifting isn't flinging, though the last speed measured may still say so. */
const REST_MS = 120

interface Release {
  /** From where the finger went down. Right is positive, as it is for `velocity`. */
  distance: number
  velocity: number
  /** The time since the finger last moved. */
  restMs: number
  /** As it is when the finger lifts, since the device may have turned during the drag. */
  windowWidth: number
  isCancelled: boolean
}

/** What a drag amounts to. `undefined` means that the card springs back. */
export function judgeSwipe (release: Release): ReactionKind | undefined {
  'worklet'
  const { distance, velocity, restMs, windowWidth, isCancelled } = release
  const isFling = Math.abs(velocity) > FLING_SPEED && restMs < REST_MS
  const isSwipe = isFling ? velocity * distance > 0 : Math.abs(distance) > windowWidth * SWIPE_SHARE
  if (isCancelled || !isSwipe) return undefined
  return distance > 0 ? 'like' : 'skip'
}
