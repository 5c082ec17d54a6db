import { expect, type Page } from '@playwright/test'
import { FIRST_FEED } from '@/config/feeds'
import { records } from '@/config/records'

export const FIRST_CURSOR = records.cursor.at(`AU:${FIRST_FEED.id}`)

/** Reads, or with a value writes, one key of the app's storage. */
const access = (page: Page, key: string, value?: string) => page.evaluate(async ([key, value]) => {
  const settled = request => new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result)
    request.onerror = reject
  })
  const database = await settled(indexedDB.open('riffdeck'))
  const transaction = database.transaction(database.objectStoreNames, 'readwrite')
  const entries = transaction.objectStore(database.objectStoreNames[0])
  const request = value === undefined ? entries.get(key) : entries.put(value, key)
  await new Promise(resolve => transaction.addEventListener('complete', resolve))
  database.close()
  return request.result
}, [key, value])

export const readStored = async (page: Page, { key }) => JSON.parse(await access(page, key) ?? 'null')

/** Closes the app, changes some fields of a record that it stored, and opens it again. */
export async function relaunchWith (page: Page, record, change) {
  await expect.poll(() => readStored(page, record)).not.toBeNull()
  const url = page.url()
  const blankPage = { contentType: 'text/html', body: '<link rel="icon" href="data:,">' }
  await page.route('/closed', route => route.fulfill(blankPage))
  await page.goto('/closed')
  const stored = await readStored(page, record)
  await access(page, record.key, JSON.stringify({ ...stored, ...change(stored) }))
  await page.goto(url)
}

/** Relaunches with these changes made to the first cards, in order. */
export const relaunchWithCards = (page: Page, ...changes) => relaunchWith(page, FIRST_CURSOR, ({ queue }) => ({
  queue: queue.map((song, place) => ({ ...song, ...changes[place] })),
}))

export const expectStoredReactions = (page: Page, { likes, skips }: { likes: number, skips: number }) =>
  expect.poll(() => readStored(page, records.reactions), 'the stored reactions')
    .toMatchObject({ like: { count: likes }, skip: { count: skips } })
