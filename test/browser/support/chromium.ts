import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import type { LaunchOptions } from '@playwright/test'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe']

function findChromium () {
  const { CHROMIUM_PATH, PATH = '' } = process.env
  const folders: string[] = PATH.split(delimiter)
  const onPath = NAMES.flatMap(name => folders.map(folder => join(folder, name)))
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath
  const found = candidates.find(path => existsSync(path))
  if (found) return found
  throw new Error(CHROMIUM_PATH
    ? `CHROMIUM_PATH is ${CHROMIUM_PATH}, where there is no file.`
    : 'Chromium is missing. Install it so that it is on PATH, or set CHROMIUM_PATH to its program.')
}

export const launchOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  // A phone needs no tap before it plays.
  args: ['--autoplay-policy=no-user-gesture-required', '--disable-background-networking', '--disable-component-update'],
})
