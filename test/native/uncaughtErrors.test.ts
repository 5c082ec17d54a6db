import { setImmediate } from 'node:timers/promises'
import { createLog } from '@/core/log'
import { logUncaughtErrors } from '@/plugins/uncaughtErrors'
import { createDisk } from '../support/core/disk'

test('a fatal error is on the disk before it ends the app', async () => {
  const disk = createDisk()
  const reports = []
  global.ErrorUtils.setGlobalHandler((error, isFatal) => reports.push({ error, isFatal, stored: disk.values.size }))
  logUncaughtErrors(createLog(disk.connect()))
  const error = new RangeError('too deep')

  global.ErrorUtils.reportFatalError(error)
  await setImmediate()

  expect(reports).toEqual([{ error, isFatal: true, stored: 1 }])
})

test('a rejection that nothing handled is logged', async () => {
  const track = jest.fn()
  const log = createLog(createDisk().connect())
  global.HermesInternal = { enablePromiseRejectionTracker: track }
  jest.spyOn(console, 'error').mockImplementation(() => {})
  logUncaughtErrors(log)

  track.mock.calls[0][0].onUnhandled(1, new TypeError('not a function'))

  expect(await log.read()).toMatchObject([{ trace: expect.stringMatching(/^TypeError/) }])
})
