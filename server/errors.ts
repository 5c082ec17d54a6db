/** The cause in plain words. A refused connection to a host with several addresses has no message of its own. */
export function explain (error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(explain).join('; ')
  return error instanceof Error ? error.message : String(error)
}

export function failCommand (error: unknown): void {
  console.error(explain(error))
  process.exitCode = 1
}
