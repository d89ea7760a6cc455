import type { Logger } from '../../src/services';

export class FakeLogger implements Logger {
  readonly entries: { message: string; error: unknown }[] = [];

  logError = (message: string, error: unknown): void => {
    this.entries.push({ message, error });
  };
}
