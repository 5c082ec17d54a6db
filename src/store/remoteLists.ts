import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react'
import type { MusicErrorKind } from '@/types/music'

/** The cache of the lists that services hold. Each part of `core/` adds its own queries. */
export const remoteLists = createApi({
  reducerPath: 'remoteLists',
  baseQuery: fakeBaseQuery<MusicErrorKind>(),
  // A library can take a hundred requests to read again.
  keepUnusedDataFor: Infinity,
  endpoints: () => ({}),
})
