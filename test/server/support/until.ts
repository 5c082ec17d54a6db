import { setTimeout as pause } from 'node:timers/promises'

/** Repeats a check until it passes. */
export async function until (check) {
  for (let triesLeft = 1000; ; triesLeft--) {
    try {
      return await check()
    } catch (error) {
      if (triesLeft === 0) throw error
      await pause(25)
    }
  }
}
