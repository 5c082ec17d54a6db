import { type AriaRole, type CSSProperties, type PropsWithChildren, useEffect, useState } from 'react'

interface LayerProps extends PropsWithChildren {
  role?: AriaRole
  /** Out of reach, but still in view. */
  isCovered?: boolean
  /** Out of reach and out of view. It keeps its size, and so its lists keep their place. */
  isHidden?: boolean
}

/** Fills its parent. When it goes, the focus returns to whatever opened it. */
export function Layer ({ role, isCovered, isHidden, children }: LayerProps) {
  const [opener] = useState(document.activeElement)
  useEffect(() => () => {
    if (opener instanceof HTMLElement) opener.focus({ preventScroll: true })
  }, [opener])

  const isInert = isCovered ?? isHidden
  return <div role={role} inert={isInert} aria-hidden={isInert} style={isHidden ? hidden : layer}>{children}</div>
}

const layer: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  overflow: 'clip',
  isolation: 'isolate',
}
const hidden: CSSProperties = { ...layer, visibility: 'hidden', opacity: 0 }
