/**
 * Aborts `sendRequest` and rejects after `timeoutMs`. The signal alone is not enough: on Android,
 * Expo's `fetch` never settles the read of a body that was aborted or cut off.
 */
export function runWithTimeout<Value>(
  timeoutMs: number,
  sendRequest: (signal: AbortSignal) => Promise<Value>,
): Promise<Value> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(new Error(`The request exceeded its timeout of ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    sendRequest(controller.signal)
      .finally(() => clearTimeout(timeoutId))
      .then(resolve, reject);
  });
}
