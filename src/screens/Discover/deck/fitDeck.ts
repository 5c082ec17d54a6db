import type { Size } from '@/components/common/Room'
import { maxFontScale, sizes, spacing } from '@/theme'

export interface CardFit extends Size {
  /** Where the words go: below the artwork, over its foot, or beside it. */
  shape: 'upright' | 'poster' | 'sideways'
  artwork: number
  titleLines: number
}

export interface DeckFit {
  card: CardFit
  controls: 'below' | 'beside'
}

const { card: CARD } = sizes
/** Above the top card, where the ones behind it show. */
export const HEADROOM = CARD.peek * 2 + spacing.xs
const CONTROLS_BELOW = sizes.deckButton + spacing.lg + spacing.sm
const CONTROLS_BESIDE = (sizes.touch + spacing.sm * 2) * 2
const SIDEWAYS_WORDS = { min: 170, max: 250 }
const POSTER_WORDS = CARD.words - spacing.md
const ROOM_FOR_TWO_LINES = 1.5

const poster = (side: number): CardFit => ({ shape: 'poster', width: side, height: side, artwork: side, titleLines: 1 })

/** The height of the cover that no words lie over. */
export const clearHeightOf = ({ shape, artwork }: CardFit): number =>
  shape === 'poster' ? artwork - POSTER_WORDS : artwork

/** The largest card that fits the room together with the cards behind it and the buttons. */
export function fitDeck (room: Size, { isTablet, fontScale }: { isTablet: boolean, fontScale: number }): DeckFit {
  const above = { width: room.width - spacing.xxl * 2, height: room.height - HEADROOM - CONTROLS_BELOW }
  const words = Math.ceil(CARD.words * Math.min(Math.max(1, fontScale), maxFontScale.control))
  const largest = isTablet ? CARD.artwork.maxOnTablet : CARD.artwork.max
  const artwork = Math.min(above.width, above.height - words - spacing.md, largest)
  if (artwork >= CARD.artwork.min) {
    const card: CardFit = { shape: 'upright', width: artwork, height: artwork + words, artwork, titleLines: 1 }
    return { card, controls: 'below' }
  }

  const widthBetween = room.width - CONTROLS_BESIDE
  const height = Math.max(CARD.words, room.height - HEADROOM - spacing.sm)
  if (widthBetween >= height + SIDEWAYS_WORDS.min) {
    const width = Math.min(widthBetween, height + SIDEWAYS_WORDS.max)
    const titleLines = height > words * ROOM_FOR_TWO_LINES ? 2 : 1
    return { card: { shape: 'sideways', width, height, artwork: height, titleLines }, controls: 'beside' }
  }

  const sideAbove = Math.min(above.width, above.height)
  const sideBetween = Math.min(widthBetween, height)
  return sideAbove >= Math.min(sideBetween, CARD.artwork.min)
    ? { card: poster(sideAbove), controls: 'below' }
    : { card: poster(sideBetween), controls: 'beside' }
}
