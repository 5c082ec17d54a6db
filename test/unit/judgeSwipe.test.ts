import { judgeSwipe } from '@/screens/Discover/card/judgeSwipe'

const release = facts =>
  judgeSwipe({ distance: 0, velocity: 0, restMs: 0, windowWidth: 400, isCancelled: false, ...facts })

test.each([
  [29, undefined], [30, undefined], [31, 'like'],
  [-29, undefined], [-30, undefined], [-31, 'skip'],
])('a drag of %d percent of the window gives %s', (percent, verdict) => {
  expect(release({ distance: percent * 4 })).toBe(verdict)
})

test.each([
  [799, undefined], [800, undefined], [801, 'like'],
  [-799, undefined], [-800, undefined], [-801, 'skip'],
])('a short fling at %d points a second gives %s', (velocity, verdict) => {
  expect(release({ distance: Math.sign(velocity) * 20, velocity })).toBe(verdict)
})

test('a fling against the drag springs back, however far the card had gone', () => {
  expect(release({ distance: 300, velocity: -801 })).toBeUndefined()
  expect(release({ distance: -20, velocity: 2000 })).toBeUndefined()
})

test('drifting back slowly while still past the threshold counts', () => {
  expect(release({ distance: 200, velocity: -799 })).toBe('like')
})

test('a cancelled drag springs back', () => {
  expect(release({ distance: 300, velocity: 2000, isCancelled: true })).toBeUndefined()
})

test('a finger that came to rest is judged by distance alone', () => {
  expect(release({ distance: 100, velocity: 2000, restMs: 300 })).toBeUndefined()
  expect(release({ distance: 200, velocity: -2000, restMs: 300 })).toBe('like')
})

test('after a turn of the device, the width at finger-up decides', () => {
  expect(release({ distance: 150, windowWidth: 390 })).toBe('like')
  expect(release({ distance: 150, windowWidth: 844 })).toBeUndefined()
})
