import { type ChildProcess, spawn } from 'node:child_process'
import { createInterface } from 'node:readline'

export const BROWSER_ENTRY = 'dev/browser.tsx'
export const BUNDLE_PATH = '/dev/browser.bundle'

/** Expo's CLI then asks nothing and calls no other host. */
const UNATTENDED = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
}

/** Its greeting names Metro's private port, which people would take for the page's address. */
const GREETING = [
  'Starting project at',
  'Starting Metro Bundler',
  'Networking has been disabled',
  'Waiting on http',
  'Logs for your project',
]

/** Runs a command of Expo's CLI, which ends with this process at the latest. */
export function runExpo (args: string[], env: Record<string, string> = {}): ChildProcess {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, ...UNATTENDED, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  createInterface(child.stdout).on('line', line => {
    const isGreeting = GREETING.some(phrase => line.includes(phrase))
    if (line !== '' && !isGreeting) console.log(line)
  })
  process.once('exit', () => child.kill())
  return child
}
