import type { FakeServices } from '../stand-ins';

/** A phone answers in a later task, so the alerts are not planned within the user's input. */
export function emulateNativeLatency({ notifications }: FakeServices): void {
  const { listScheduledRequests } = notifications;
  notifications.listScheduledRequests = async () => {
    await new Promise((resolve) => setTimeout(resolve, 0));
    return listScheduledRequests();
  };
}
