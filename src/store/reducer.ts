import { combineSlices } from '@reduxjs/toolkit'
import { adsSlice } from './ads/slice'
import { appSlice } from './app/slice'
import { authSlice } from './auth/slice'
import { cacheSlice } from './cache/slice'
import { feedsSlice } from './feeds/slice'
import { hiddenArtistsSlice } from './hiddenArtists/slice'
import { historySlice } from './history/slice'
import { localLibrarySlice } from './localLibrary/slice'
import { networkSlice } from './network/slice'
import { noticesSlice } from './notices/slice'
import { playerSlice } from './player/slice'
import { preferencesSlice } from './preferences/slice'
import { purchasesSlice } from './purchases/slice'
import { queueSlice } from './queue/slice'
import { reactionsSlice } from './reactions/slice'
import { recommendationsSlice } from './recommendations/slice'
import { remoteLists } from './remoteLists'
import { transferSlice } from './transfer/slice'

export const reducer = combineSlices(
  adsSlice,
  appSlice,
  authSlice,
  cacheSlice,
  feedsSlice,
  hiddenArtistsSlice,
  historySlice,
  networkSlice,
  noticesSlice,
  localLibrarySlice,
  playerSlice,
  preferencesSlice,
  purchasesSlice,
  queueSlice,
  reactionsSlice,
  recommendationsSlice,
  remoteLists,
  transferSlice,
)

export type RootState = ReturnType<typeof reducer>
