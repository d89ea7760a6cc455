import type { IsoDate } from '../time';
import type { NotificationChannel, NotificationRequest } from './notification-request';

/** What the system currently allows. */
export interface NotificationAccess {
  /** `requestable`: the system can still prompt. `blocked`: only its settings can grant it. */
  permission: 'granted' | 'requestable' | 'blocked';
  /** The channels that the user turned off, or stripped of their sound or vibration. */
  mutedChannels: NotificationChannel[];
}

export type DeliveryProblem =
  | { kind: 'permissionRequestable' | 'permissionBlocked' | 'schedulingFailed' }
  | { kind: 'channelMuted'; channel: NotificationChannel };

/** The outcome of a refresh. */
export interface DeliveryStatus {
  problem: DeliveryProblem | null;
  /** The last date with all its prayer alerts scheduled. Null if every prayer alert is off. */
  lastCompleteDate: IsoDate | null;
}

/** Returns the most fundamental reason why `requests` cannot be delivered as planned. */
export function findDeliveryProblem(
  requests: NotificationRequest[],
  { permission, mutedChannels }: NotificationAccess,
  failureCount: number,
): DeliveryProblem | null {
  if (requests.length > 0 && permission !== 'granted') {
    return { kind: permission === 'blocked' ? 'permissionBlocked' : 'permissionRequestable' };
  }
  if (failureCount > 0) {
    return { kind: 'schedulingFailed' };
  }
  // Muting the notice to open the app affects no alert.
  const mutedRequest = requests.find(
    ({ channel }) => channel !== 'notice' && mutedChannels.includes(channel),
  );
  return mutedRequest ? { kind: 'channelMuted', channel: mutedRequest.channel } : null;
}
