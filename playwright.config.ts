import { availableParallelism } from 'node:os'
import { defineConfig } from '@playwright/test'
import { launchOptions } from './test/browser/support/chromium'

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'out/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Tests spend much of their time listening, so more can run than the default of one for two cores.
  workers: Math.max(2, availableParallelism() - 1),
  reporter: 'list',
  // Tests wait on conditions, so long limits cost nothing and spare a loaded machine.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: process.env.BASE_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
  // The preview takes any free port, and Playwright hands the captured address to its workers as BASE_URL.
  webServer: process.env.BASE_URL
    ? undefined
    : {
        command: 'npm run preview',
        env: { PORT: '0', HOST: '', DATABASE_URL: '' },
        wait: { stdout: /ready at (?<base_url>\S+)/ },
        timeout: 900_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      },
})
