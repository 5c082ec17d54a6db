import type { UnknownAction } from '@reduxjs/toolkit'
import { records, type StoredRecord } from '@/config/records'
import { adCountsChanged } from '@/store/ads/slice'
import { selectAuth } from '@/store/auth/selectors'
import { authRead } from '@/store/auth/slice'
import { selectListedFeeds } from '@/store/feeds/selectors'
import { feedListRestored } from '@/store/feeds/slice'
import { selectHiddenArtists } from '@/store/hiddenArtists/selectors'
import { hiddenArtistsChanged } from '@/store/hiddenArtists/slice'
import { preferencesChanged } from '@/store/preferences/slice'
import { selectEntitlements, selectUnconfirmed } from '@/store/purchases/selectors'
import { entitlementsChanged, unconfirmedChanged } from '@/store/purchases/slice'
import type { RootState } from '@/store/reducer'
import type { Thunk } from '../context'
import { put } from '../storage'

function saved<Value> (
  record: StoredRecord<Value>,
  select: (state: RootState) => Value | undefined,
  restored: (value: Value) => UnknownAction,
) {
  const restore = (): Thunk<Promise<void>> => async (dispatch, _, { storage }) => {
    const value = await storage.read(record)
    if (value !== undefined) dispatch(restored(value))
  }
  const save = (): Thunk => (_, getState, { storage }) => {
    const value = select(getState())
    if (value !== undefined) storage.write([put(record, value)])
  }
  return { select, restore, save }
}

/** The small parts of the state that are read at launch and written whole whenever they change. */
export const SAVED_STATE = [
  saved(records.preferences, state => state.preferences, preferencesChanged),
  saved(records.auth, selectAuth, authRead),
  saved(records.entitlements, selectEntitlements, entitlementsChanged),
  saved(records.unconfirmedPurchases, selectUnconfirmed, unconfirmedChanged),
  saved(records.ads, state => state.ads.counts, adCountsChanged),
  saved(records.feeds, selectListedFeeds, feedListRestored),
  saved(records.hiddenArtists, selectHiddenArtists, hiddenArtistsChanged),
]
