const addresses = new Map<string, string>()

/** One address for each path, so that images stay cached. */
export function addressOf (path: string, file: File): string {
  const address = addresses.get(path) ?? URL.createObjectURL(file)
  addresses.set(path, address)
  return address
}

export function forgetAddress (path: string): void {
  const address = addresses.get(path)
  if (address) URL.revokeObjectURL(address)
  addresses.delete(path)
}
