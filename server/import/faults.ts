const MOST_LISTED = 100

export interface Faults {
  add: (place: string, cause: string) => void
  isEmpty: () => boolean
  throwIfAny: () => void
}

/** Keeps the first few faults and counts the rest, so that a million bad rows take no more memory than a hundred. */
export function collectFaults (): Faults {
  const listed: string[] = []
  let count = 0
  return {
    add (place, cause) {
      if (++count <= MOST_LISTED) listed.push(`${place}: ${cause}`)
    },
    isEmpty: () => count === 0,
    throwIfAny () {
      const rest = count > MOST_LISTED ? [`and ${(count - MOST_LISTED).toLocaleString('en')} more`] : []
      if (count > 0) throw new Error([...listed, ...rest].join('\n'))
    },
  }
}
