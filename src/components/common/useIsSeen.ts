import { useEffect, useState } from 'react'

/** A little longer than the gap in a double tap. */
const TIME_TO_SEE_MS = 350

/** False for a moment whenever `key` changes, since a tap that soon was meant for what was there before. */
export function useIsSeen (key: unknown): boolean {
  const [shown, setShown] = useState({ key, isSeen: true })
  if (shown.key !== key) setShown({ key, isSeen: false })

  useEffect(() => {
    if (shown.isSeen) return
    const timer = setTimeout(() => setShown({ ...shown, isSeen: true }), TIME_TO_SEE_MS)
    return () => clearTimeout(timer)
  }, [shown])

  return shown.isSeen
}
