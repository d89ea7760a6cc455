import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import type { FastifyBaseLogger, FastifyInstance } from 'fastify';

import type { Feed } from './feed';
import { InvalidDataError, readDataPath } from './invalid-data-error';
import { readFeed } from './read-feed';

// Polling, unlike `fs.watch`, also sees a network share and a directory that is replaced whole.
const POLL_INTERVAL_MS = 1000;

/** Returns a text that changes when a file under `directory` is added, removed or written. */
function readRevision(directory: string): string {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((filePath) => {
      const stats = statSync(path.join(directory, filePath), { throwIfNoEntry: false });
      return [filePath, stats?.size, stats?.ctimeMs].join();
    })
    .join();
}

/** Holds the last valid content of the staff's directory. The constructor throws if it is invalid. */
export class FeedDirectory {
  private revision: string;
  private feed: Feed;
  private loggedErrorMessage: string | null = null;

  constructor(private readonly directory: string) {
    this.revision = readDataPath(directory, readRevision);
    this.feed = readFeed(directory);
  }

  getFeed = (): Feed => this.feed;

  /** Reloads each edit until `server` closes. */
  watchEdits(server: FastifyInstance): void {
    const intervalId = setInterval(() => this.reloadEdits(server.log), POLL_INTERVAL_MS);
    server.addHook('onClose', () => clearInterval(intervalId));
  }

  private reloadEdits(log: FastifyBaseLogger): void {
    try {
      const revision = readDataPath(this.directory, readRevision);
      if (revision !== this.revision) {
        this.revision = revision;
        this.feed = readFeed(this.directory);
        this.loggedErrorMessage = null;
        log.info('Reloaded the data directory');
      }
    } catch (error) {
      this.logFailure(log, error);
    }
  }

  private logFailure(log: FastifyBaseLogger, error: unknown): void {
    if (!(error instanceof InvalidDataError)) {
      log.error({ err: error }, 'Reloading the data directory failed');
      return;
    }
    if (error.message !== this.loggedErrorMessage) {
      this.loggedErrorMessage = error.message;
      for (const problem of error.problems) {
        log.error(problem, 'Invalid edit; the last valid data stays in service');
      }
    }
  }
}
