import type { FastifyReply } from 'fastify'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import { searchSongs } from '../catalog/search'
import { readSongs } from '../catalog/songs'
import { API_LIMITS, feedParamsSchema, feedQuerySchema, PATHS, searchQuerySchema, songsQuerySchema } from '../contract/requests'
import { songListSchema } from '../contract/responses'
import type { Reader } from '../database/reader'
import type { Settings } from '../settings'
import { FAILURES } from './failures'
import { createFeedCache } from './feedCache'

const response = { 200: songListSchema, ...FAILURES }

/** An answer depends on its URL alone, so any cache may share it. */
const shareable = (reply: FastifyReply): FastifyReply => reply.header('cache-control', 'public, max-age=60')

export const catalogRoutes: FastifyPluginAsyncZod<{ reader: Reader, settings: Settings }> = async (app, { reader, settings }) => {
  const feedPage = createFeedCache(reader, settings.feedCacheSeconds)

  app.get(`/${PATHS.feeds}/:kind/:query`, {
    schema: { summary: `Up to ${API_LIMITS.pageSize} songs of a feed, and none past its end`, params: feedParamsSchema, querystring: feedQuerySchema, response },
  }, async ({ params: { kind, query }, query: { storefront, offset } }, reply) => {
    const { body, etag } = await feedPage({ kind, query, storefront, offset })
    return shareable(reply).header('etag', etag).type('application/json; charset=utf-8').send(body)
  })

  app.get(`/${PATHS.search}`, {
    schema: { summary: `Up to ${API_LIMITS.searchResults} songs whose title and artist hold every word`, querystring: searchQuerySchema, response },
  }, async ({ query }, reply) => {
    const songs = await searchSongs(reader, query.term, query.storefront)
    return shareable(reply).send({ songs })
  })

  app.get(`/${PATHS.songs}`, {
    schema: { summary: 'Songs by id, without the unknown ones', querystring: songsQuerySchema, response },
  }, async ({ query }, reply) => {
    const songs = await readSongs(reader, query.id, query.storefront)
    return shareable(reply).send({ songs })
  })
}
