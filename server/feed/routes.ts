import fastifyEtag from '@fastify/etag';
import type { FastifyInstance, FastifyReply } from 'fastify';

import { isSeason } from '../../contract/season';
import { sendError } from '../errors';
import type { Feed } from './feed';
import { sendRecords } from './send-records';

export interface FeedRouteOptions {
  getFeed: () => Feed;
}

interface QueryRoute {
  Querystring: Record<string, unknown>;
}

const LOGO_CACHE_CONTROL = 'public, max-age=86400';

function sendSeasonList(
  reply: FastifyReply,
  feed: Feed,
  season: unknown,
  listName: 'fixtures' | 'rightsHolders',
): FastifyReply {
  if (typeof season !== 'string' || !isSeason(season)) {
    return sendError(reply, 400, 'season must be two consecutive years, such as 2026-2027');
  }
  const records = feed.seasons.get(season)?.[listName];
  return records ? sendRecords(reply, records) : sendError(reply, 404, 'season is unknown');
}

function sendBroadcasts(reply: FastifyReply, feed: Feed, fixtureId: unknown): FastifyReply {
  if (typeof fixtureId !== 'string' || fixtureId === '') {
    return sendError(reply, 400, 'fixtureId must be the id of one fixture');
  }
  const records = [...feed.seasons.values()]
    .map((season) => season.broadcastsByFixtureId.get(fixtureId))
    .find((broadcasts) => broadcasts !== undefined);
  return records ? sendRecords(reply, records) : sendError(reply, 404, 'fixtureId is unknown');
}

/** Logos are served from memory, so no request names a path on the disk. */
function sendLogo(reply: FastifyReply, feed: Feed, fileName: string): FastifyReply {
  const logo = feed.logosByFileName.get(fileName);
  if (logo === undefined) {
    return sendError(reply, 404, 'The logo is unknown');
  }
  return reply.type('image/png').header('cache-control', LOGO_CACHE_CONTROL).send(logo);
}

export async function registerFeedRoutes(
  server: FastifyInstance,
  { getFeed }: FeedRouteOptions,
): Promise<void> {
  await server.register(fastifyEtag);
  server.get<QueryRoute>('/v1/fixtures', ({ query }, reply) =>
    sendSeasonList(reply, getFeed(), query.season, 'fixtures'),
  );
  server.get<QueryRoute>('/v1/broadcasters', ({ query }, reply) =>
    sendSeasonList(reply, getFeed(), query.season, 'rightsHolders'),
  );
  server.get<QueryRoute>('/v1/broadcasts', ({ query }, reply) =>
    sendBroadcasts(reply, getFeed(), query.fixtureId),
  );
  server.get<{ Params: { '*': string } }>('/logos/*', ({ params }, reply) =>
    sendLogo(reply, getFeed(), params['*']),
  );
}
