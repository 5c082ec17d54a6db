import type { ReactNode } from 'react'

/** Covers the whole app with a view from outside it, and resolves once that view has closed. */
export type Cover = (render: (close: () => void) => ReactNode) => Promise<void>
