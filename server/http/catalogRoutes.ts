import compress from '@fastify/compress'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import { ARTIST_PAGE_SIZE, readArtistPage } from '../../common/feeds/artist'
import { FEED_LIMITS } from '../../common/feeds/page'
import { openArtistStore } from '../catalog/artists'
import { listFeeds } from '../catalog/feedList'
import { readFeed, readFeedByCount } from '../catalog/feeds'
import { searchSongs } from '../catalog/search'
import { readSongs } from '../catalog/songs'
import {
  API_LIMITS, artistQuerySchema, countedQuerySchema, feedParamsSchema, feedQuerySchema, PATHS, regionQuerySchema,
  searchQuerySchema, songsQuerySchema,
} from '../contract/requests'
import { ANSWERS } from '../contract/responses'
import type { Reader } from '../database/reader'
import type { Settings } from '../settings'
import { ANY_CACHE, createAnswerCache, SHARED_CACHES } from './caching'
import { FAILURES } from './failures'

interface Options {
  reader: Reader
  settings: Settings
}

export const catalogRoutes: FastifyPluginAsyncZod<Options> = async (app, { reader, settings }) => {
  // Here and not for media, which is compressed already and is read by range.
  await app.register(compress, { encodings: ['br', 'gzip'] })
  const cached = createAnswerCache(settings.feedCacheSeconds)

  app.get(`/${PATHS.feeds}`, {
    schema: {
      summary: 'The feeds that have songs, in the order of their chips',
      querystring: regionQuerySchema,
      response: { 200: ANSWERS.feeds, ...FAILURES },
    },
  }, ({ query: { storefront } }, reply) => cached(reply, SHARED_CACHES, async () => {
    const feeds = await listFeeds(reader)
    return { feeds: feeds.map(feed => ({ ...feed, storefront })) }
  }))

  app.get(`/${PATHS.feeds}/:kind/:query`, {
    schema: {
      summary: "A feed's next songs, and all that has changed above them",
      params: feedParamsSchema,
      querystring: feedQuerySchema,
      response: { 200: ANSWERS.feedPage, ...FAILURES },
    },
  }, ({ params, query: { storefront, offset, size } }, reply) =>
    cached(reply, SHARED_CACHES, () => readFeed(reader, { ...params, storefront }, offset, size)))

  app.get(`/${PATHS.feedsByCount}/:kind/:query`, {
    schema: {
      summary: `Up to ${FEED_LIMITS.pageSize} songs of a feed as it is now, and none past its end`,
      params: feedParamsSchema,
      querystring: countedQuerySchema,
      response: { 200: ANSWERS.songs, ...FAILURES },
    },
  }, ({ params, query: { storefront, offset } }, reply) => cached(reply, ANY_CACHE, async () => {
    return { songs: await readFeedByCount(reader, { ...params, storefront }, offset) }
  }))

  app.get(`/${PATHS.artist}`, {
    schema: {
      summary: `Up to ${ARTIST_PAGE_SIZE} songs by an artist, and the top songs of similar artists`,
      querystring: artistQuerySchema,
      response: { 200: ANSWERS.artist, ...FAILURES },
    },
  }, ({ query: { name, storefront, offset } }, reply) =>
    cached(reply, ANY_CACHE, () => readArtistPage(openArtistStore(reader, storefront), name, offset)))

  app.get(`/${PATHS.search}`, {
    schema: {
      summary: `Up to ${API_LIMITS.searchResults} songs whose title and artist hold every word`,
      querystring: searchQuerySchema,
      response: { 200: ANSWERS.songs, ...FAILURES },
    },
  }, async ({ query }, reply) => {
    const songs = await searchSongs(reader, query.term, query.storefront)
    return reply.header('cache-control', ANY_CACHE).send({ songs })
  })

  app.get(`/${PATHS.songs}`, {
    schema: {
      summary: 'Songs by id, without the unknown ones',
      querystring: songsQuerySchema,
      response: { 200: ANSWERS.songs, ...FAILURES },
    },
  }, async ({ query }, reply) => {
    const songs = await readSongs(reader, query.id, query.storefront)
    return reply.header('cache-control', ANY_CACHE).send({ songs })
  })
}
