export const nowIso = (): string => new Date().toISOString()

/** A time in the future counts as long ago too: the clock was set back, and waiting for it could take years. */
export const msSince = (time: string | number): number => Math.abs(Date.now() - new Date(time).getTime())

export const delay = (ms: number): Promise<void> => new Promise(resolve => setTimeout(resolve, ms))

/** 1 s, doubling up to 30 s. */
export const backoffMs = (failures: number): number => Math.min(30_000, 500 * 2 ** failures)
