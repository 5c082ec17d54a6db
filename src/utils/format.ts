const twoDigits = (value: number): string => String(value).padStart(2, '0')

/** "3:07", or "1:02:03" from an hour up. */
export function formatDuration (ms: number): string {
  const total = Math.max(0, Math.floor(ms / 1000))
  const hours = Math.floor(total / 3600)
  const minutes = Math.floor(total / 60) % 60
  const seconds = twoDigits(total % 60)
  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`
}

const SIZE_UNITS = ['B', 'KB', 'MB', 'GB']

/** "812 KB", "4.2 MB" or "500 MB", in steps of 1,024. */
export function formatFileSize (bytes: number): string {
  let amount = bytes
  let unit = 0
  while (Math.round(amount) >= 1024 && unit < SIZE_UNITS.length - 1) {
    amount /= 1024
    unit += 1
  }
  const decimals = amount < 100 ? 1 : 0
  return `${Number(amount.toFixed(decimals))} ${SIZE_UNITS[unit]}`
}

/** "25,000" */
export const formatNumber = (value: number): string => value.toLocaleString('en')

/** "1 song" or "25,000 songs". For the English catalogs. */
export const formatCount = (count: number, one: string, many = `${one}s`): string =>
  `${formatNumber(count)} ${count === 1 ? one : many}`
