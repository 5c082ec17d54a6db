import { followDrag } from '@/components/reorder/dragPath'

// Row 20 of 100, in the middle of a window that shows ten.
const pickup = { from: 20, rowCount: 100, rowHeight: 64, rowTop: 320, windowHeight: 640, offset: 960, maxOffset: 5760 }

describe('a dragged row', () => {
  it.each([
    [0, 20], [31, 20], [33, 21], [-33, 19], [130, 22],
  ])('moved by %i lands at %i, and the list stays still', (travel, to) => {
    expect(followDrag(pickup, pickup.offset, travel, 1000)).toEqual({ to, offset: pickup.offset })
  })

  it('scrolls the list at its edge, faster the further it is pushed', () => {
    const scrolled = travel => followDrag(pickup, pickup.offset, travel, 100).offset - pickup.offset

    expect(scrolled(256)).toBeGreaterThan(0)
    expect(scrolled(300)).toBeGreaterThan(scrolled(256) * 2)
    expect(scrolled(-320)).toBeLessThan(0)
  })

  it("doesn't scroll toward the edge that it is leaving", () => {
    expect(followDrag({ ...pickup, rowTop: -10 }, pickup.offset, 8, 1000).offset).toBe(pickup.offset)
  })

  it('lands where it is seen, however far past the edge the finger is', () => {
    expect(followDrag(pickup, pickup.offset, 900, 0).to).toBe(24)
  })

  it('stops at both ends of the list', () => {
    expect(followDrag(pickup, pickup.offset, 400, 60_000)).toEqual({ to: 99, offset: pickup.maxOffset })
    expect(followDrag(pickup, pickup.offset, -400, 60_000)).toEqual({ to: 0, offset: 0 })
  })
})
