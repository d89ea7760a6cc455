import { gzipSync } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

import { hashContent } from './content-hash';

interface EncodedBody {
  etag: string;
  json: Buffer;
  gzip: Buffer;
}

// A CDN keeps a response for 15 seconds. A phone always revalidates, so its "updated at" is true.
const CACHE_CONTROL = 'public, max-age=0, s-maxage=15';

// A list is serialized, hashed and compressed once, not for each request.
const encodedBodies = new WeakMap<object[], EncodedBody>();

function encodeBody(records: object[]): EncodedBody {
  const json = Buffer.from(JSON.stringify(records));
  // The tag is weak because both encodings share it.
  const body = { etag: `W/"${hashContent(json)}"`, json, gzip: gzipSync(json) };
  encodedBodies.set(records, body);
  return body;
}

export function sendRecords(reply: FastifyReply, records: object[]): FastifyReply {
  const body = encodedBodies.get(records) ?? encodeBody(records);
  reply
    .type('application/json; charset=utf-8')
    .headers({ etag: body.etag, 'cache-control': CACHE_CONTROL, vary: 'accept-encoding' });
  if (negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip']) === 'gzip') {
    return reply.header('content-encoding', 'gzip').send(body.gzip);
  }
  return reply.send(body.json);
}
