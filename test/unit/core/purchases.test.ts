import { buy, productsQuery, restorePurchases } from '@/core/purchases/buy'
import { refreshEntitlements } from '@/core/purchases/entitlements'
import { selectEntitlements, selectPurchaseState } from '@/store/purchases/selectors'
import { StoreUnreachableError } from '@/types/billing'
import { wav } from '../../support/audioFiles'
import { createDisk, createWorld, settle } from '../../support/core'
import { pickable } from '../../support/files'
import { createPaidWorld, openLibrary } from '../../support/localLibrary'

const DAY_MS = 86_400_000
const NOTHING = { offlineLibrary: false, removeAds: false }

let world, app

const status = (id = 'offline_library') => selectPurchaseState(app.state(), id) ?? 'forSale'
const unreachable = method => jest.spyOn(world.billing, method).mockRejectedValueOnce(new StoreUnreachableError())

async function launch () {
  app = await openLibrary(world)
}

async function comeBack () {
  app.device.setForeground(false)
  app.device.setForeground(true)
  await settle()
}

beforeEach(async () => {
  jest.useFakeTimers()
  world = createPaidWorld()
  await launch()
})

test('prices come from the store, and can be asked for again when it was out of reach', async () => {
  unreachable('getProducts')
  expect(await app.run(productsQuery.initiate())).toMatchObject({ error: 'unreachable' })
  expect(await app.run(productsQuery.initiate())).toMatchObject({ data: [{ price: '$4.99' }, { price: '$2.99' }] })
})

test('with no Billing nothing unlocks', async () => {
  world = createWorld()
  await launch()
  await app.run(buy('offline_library'))
  await app.run(restorePurchases())
  expect([status(), status('remove_ads'), app.notices]).toEqual(['forSale', 'forSale', ["Purchases aren't available"]])
})

describe('a purchase', () => {
  it.each([
    ['purchased', 'owned'],
    ['cancelled', 'forSale'],
    ['pending', 'pending'],
    ['failed', 'failed'],
  ])('that is %s leaves the product %s', async (outcome, expected) => {
    world.switches.purchase = outcome
    await app.run(buy('offline_library'))
    expect([status(), status('remove_ads')]).toEqual([expected, 'forSale'])
    expect(app.notices).toEqual(outcome === 'purchased' ? ['Offline Library unlocked'] : [])
  })

  it('fails when the store is out of reach, and can be retried', async () => {
    unreachable('purchase')
    await app.run(buy('remove_ads'))
    expect(status('remove_ads')).toBe('failed')
    await app.run(buy('remove_ads'))
    expect(status('remove_ads')).toBe('owned')
  })

  it('is made once, however often it is tapped', async () => {
    const purchase = jest.spyOn(world.billing, 'purchase')
    await Promise.all([app.run(buy('remove_ads')), app.run(buy('remove_ads'))])
    await app.run(buy('remove_ads'))
    expect(purchase).toHaveBeenCalledTimes(1)
  })

  it('arrives at the next launch if the app is killed before it hears', async () => {
    const { purchase } = world.billing
    world.billing.purchase = id => purchase(id).then(() => new Promise(() => {}))
    app.dispatch(buy('offline_library'))
    await settle()
    expect(status()).toBe('buying')
    await launch()
    expect(status()).toBe('owned')
  })

  it('arrives on return to the foreground once it is approved', async () => {
    world.switches.purchase = 'pending'
    await app.run(buy('offline_library'))
    await comeBack()
    expect(status()).toBe('pending')
    await world.billing.approvePending()
    await comeBack()
    expect(status()).toBe('owned')
  })

  it('holds against a receipt that lags, or was asked for before it', async () => {
    let answer
    jest.spyOn(world.billing, 'readEntitlements')
      .mockReturnValueOnce(new Promise(resolve => { answer = resolve }))
      .mockResolvedValueOnce(NOTHING)
    const earlier = app.run(refreshEntitlements())
    await app.run(buy('offline_library'))
    answer(NOTHING)
    await earlier
    expect(status()).toBe('owned')
  })

  it.each([
    ['awaits approval', 'pending', 'pending'],
    ['no receipt has shown yet', 'purchased', 'owned'],
  ])('that %s outlives a relaunch, but not for ever', async (_, outcome, expected) => {
    world.switches.purchase = outcome
    jest.spyOn(world.billing, 'readEntitlements').mockResolvedValue(NOTHING)
    await app.run(buy('offline_library'))

    await comeBack()
    await launch()
    expect(status()).toBe(expected)

    jest.setSystemTime(Date.now() + 4 * DAY_MS)
    await comeBack()
    expect(status()).toBe('forSale')
  })

  it('logs a fault of the store, but not a lost connection', async () => {
    unreachable('purchase').mockRejectedValueOnce(new TypeError('A bug'))
    await app.run(buy('remove_ads'))
    expect(await app.logged()).toEqual([])
    await app.run(buy('remove_ads'))
    expect(await app.logged()).toEqual(['asking the app store'])
  })

  it('that the store refuses as already owned unlocks', async () => {
    Object.assign(world.switches, { purchase: 'failed', owned: ['offline_library'] })
    await app.run(buy('offline_library'))
    expect(status()).toBe('owned')
  })
})

describe('entitlements', () => {
  it('stay cached, with the time of the last answer, while the store is out of reach', async () => {
    await app.run(buy('offline_library'))
    const cached = { ...NOTHING, offlineLibrary: true, lastVerifiedAt: new Date().toISOString() }
    jest.setSystemTime(Date.now() + 400 * DAY_MS)

    unreachable('readEntitlements')
    await launch()
    expect(selectEntitlements(app.state())).toEqual(cached)
    await comeBack()
    expect(selectEntitlements(app.state())).toEqual({ ...cached, lastVerifiedAt: new Date().toISOString() })
  })

  it('go at a refund, which stops the music and deletes nothing', async () => {
    await app.run(buy('offline_library'))
    await app.import(pickable('A.wav', wav()), pickable('B.wav', wav()))
    await app.play('A')

    await world.billing.refundAll()
    await comeBack()
    expect(status()).toBe('forSale')
    expect([app.heard(), app.notices.at(-1)]).toEqual([undefined, 'Unlock Offline Library to play your files'])
    await app.play('A')
    expect([app.heard(), app.notices.at(-1)]).toEqual([undefined, 'Unlock Offline Library to play your files'])

    await launch()
    await app.run(buy('offline_library'))
    await app.play('B')
    expect([app.names(), app.heard()]).toEqual([['A', 'B'], 'B'])
  })
})

describe('Restore', () => {
  it('brings both products back after a reinstall', async () => {
    await app.run(buy('offline_library'))
    await app.run(buy('remove_ads'))
    world.disk = createDisk()
    await world.billing.forgetReceipt()
    await launch()
    expect(selectEntitlements(app.state())).toMatchObject(NOTHING)

    await Promise.all([app.run(restorePurchases()), app.run(restorePurchases())])
    expect(selectEntitlements(app.state())).toMatchObject({ offlineLibrary: true, removeAds: true })
    expect(app.notices).toEqual(['Restored Offline Library and Remove Ads'])
  })

  it('says when there is nothing to restore', async () => {
    await app.run(restorePurchases())
    expect(app.notices).toEqual(['No purchases to restore'])
  })

  it('says when the store is out of reach, and takes nothing away', async () => {
    await app.run(buy('offline_library'))
    unreachable('restore')
    await app.run(restorePurchases())
    expect([status(), app.notices.at(-1)]).toEqual(['owned', expect.stringContaining("Couldn't reach the store")])
  })
})
