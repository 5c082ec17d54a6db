import fc from 'fast-check'
import { fitDeck, HEADROOM } from '@/screens/Discover/deck/fitDeck'
import { sizes } from '@/theme'

const PHONE = { isTablet: false, fontScale: 1 }

test('in any room, the card, the cards behind it and the buttons fit', () => {
  const rooms = fc.record({ width: fc.integer({ min: 260, max: 1400 }), height: fc.integer({ min: 130, max: 1400 }) })
  const devices = fc.record({ isTablet: fc.boolean(), fontScale: fc.constantFrom(0.85, 1, 1.3, 3) })

  fc.assert(fc.property(rooms, devices, (room, device) => {
    const { card, controls } = fitDeck(room, device)
    expect(card.width + (controls === 'beside' ? sizes.touch * 2 : 0)).toBeLessThanOrEqual(room.width)
    expect(card.height + HEADROOM + (controls === 'below' ? sizes.deckButton : 0)).toBeLessThanOrEqual(room.height)
    expect(card.artwork).toBe(Math.min(card.width, card.height))
  }), { seed: 1 })
})

test.each([
  [390, 520, 'upright', 'below'],
  [375, 335, 'poster', 'below'],
  [320, 250, 'poster', 'beside'],
  [540, 190, 'sideways', 'beside'],
])('a room of %d x %d gets the %s card with its buttons %s', (width, height, shape, controls) => {
  expect(fitDeck({ width, height }, PHONE)).toMatchObject({ card: { shape }, controls })
})

test('a tablet gets a larger cover, and large text gets more room below it', () => {
  const room = { width: 700, height: 900 }
  const wordsOf = ({ card }) => card.height - card.artwork
  expect(fitDeck(room, { ...PHONE, isTablet: true }).card.artwork).toBeGreaterThan(fitDeck(room, PHONE).card.artwork)
  expect(wordsOf(fitDeck(room, { ...PHONE, fontScale: 1.3 }))).toBeGreaterThan(wordsOf(fitDeck(room, PHONE)))
})
