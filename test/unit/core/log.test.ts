import { logError } from '@/core/log'
import { shareLog } from '@/core/sharing'
import { MusicError } from '@/types/music'
import { createWorld, readLog } from '../../support/core'

beforeEach(() => jest.useFakeTimers())

test('an error is kept over a relaunch with its type, code, place and cause', async () => {
  const world = createWorld()
  const cause = Object.assign(new TypeError('no route'), { code: 'ENETDOWN' })
  await (await world.launch()).run(logError('searching', new MusicError('failed', { cause })))

  const [entry] = await (await world.launch()).run(readLog())

  expect(entry.activity).toBe('searching')
  expect(entry.trace).toMatch(/^MusicError failed\n[^]*log\.test\.ts[^]*caused by TypeError ENETDOWN\n/)
})

test.each([
  ['a message', new Error('GET /v1/search?term=Nullarbor')],
  ['a message that looks like a frame', new Error('bad title: Live\n  at Nullarbor')],
  ['a cause', new Error('failed', { cause: new SyntaxError('"Nullarbor" is not JSON') })],
  ['thrown text', 'Nullarbor'],
  ['a thrown object', { title: 'Nullarbor', code: 'no file Nullarbor.mp3' }],
])('a song in %s stays out of the log', async (_, error) => {
  const world = createWorld()
  const app = await world.launch()

  await app.run(logError('searching', error))

  expect(await app.logged()).toEqual(['searching'])
  expect([...world.logDisk.values.values()].join()).not.toContain('Nullarbor')
})

test('the log keeps the latest 30 kinds of error, and counts repeats', async () => {
  const app = await createWorld().launch()
  const error = new Error('failed')
  for (let step = 0; step < 50; step++) app.dispatch(logError(`step ${step}`, error))
  for (let step = 0; step < 100; step++) app.dispatch(logError('retrying', error))

  const entries = await app.run(readLog())

  expect(entries).toHaveLength(30)
  expect(entries.slice(-2)).toMatchObject([{ activity: 'step 49', times: 1 }, { activity: 'retrying', times: 100 }])
})

test('with a full disk the log goes on in memory, and says so', async () => {
  const world = createWorld()
  const app = await world.launch()
  world.logDisk.isFull = true

  await app.run(logError('searching', new Error('failed')))

  expect(await app.logged()).toEqual(['searching', 'saving the log'])
})

test('the log leaves the device only when the listener shares it', async () => {
  const app = await createWorld().launch()
  await app.run(shareLog('1.2.3'))
  expect(app.notices).toEqual(['Nothing has gone wrong, so the log is empty'])

  await app.run(logError('searching', new RangeError('failed')))
  expect(app.sharing.shared).toEqual([])

  await app.run(shareLog('1.2.3'))
  expect(app.sharing.shared[0].message).toMatch(/^Riffdeck 1.2.3 error log\n\n\S+ while searching \(1x\)\nRangeError\n/)
})
