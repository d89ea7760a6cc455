import type {
  NotificationAccess,
  NotificationChannel,
  NotificationRequest,
} from '../../src/domain/alerts';
import type {
  Clock,
  ForegroundHandler,
  NotificationService,
  SystemSettingsPage,
} from '../../src/services';

export class FakeNotifications implements NotificationService {
  constructor(private readonly clock: Clock) {}

  /** The simulated user accepts the prompt while this is `requestable`. */
  permission: NotificationAccess['permission'] = 'granted';
  mutedChannels: NotificationChannel[] = [];
  /** `scheduleRequest` rejects these. */
  rejectedIds: string[] = [];
  channelNames: Record<NotificationChannel, string> | null = null;
  foregroundHandler: ForegroundHandler | null = null;
  readonly openedSettingsPages: SystemSettingsPage[] = [];
  readonly scheduledById = new Map<string, NotificationRequest>();
  readonly deliveredById = new Map<string, NotificationRequest>();

  private tapListener: ((request: NotificationRequest) => void) | null = null;
  private launchRequest: NotificationRequest | null = null;

  /** Soonest first. */
  get scheduledRequests(): NotificationRequest[] {
    return [...this.scheduledById.values()].sort(
      (first, second) => first.instant.getTime() - second.instant.getTime(),
    );
  }

  /** Delivers the requests that are due on the clock. Returns those that the system displays. */
  deliverDueRequests(): NotificationRequest[] {
    const now = this.clock.getNow();
    const displayedRequests = [];
    for (const request of this.scheduledRequests.filter(({ instant }) => instant <= now)) {
      this.scheduledById.delete(request.id);
      if (this.foregroundHandler?.(request) !== 'hidden') {
        this.deliveredById.set(request.id, request);
        displayedRequests.push(request);
      }
    }
    return displayedRequests;
  }

  /** Simulates a tap. While the app is closed, it is the tap that launches the app. */
  tapNotification(request: NotificationRequest): void {
    this.deliveredById.delete(request.id);
    this.launchRequest = this.tapListener ? null : request;
    this.tapListener?.(request);
  }

  requestPermission = (): Promise<boolean> => {
    if (this.permission === 'requestable') {
      this.permission = 'granted';
    }
    return Promise.resolve(this.permission === 'granted');
  };

  getAccess = (): Promise<NotificationAccess> =>
    Promise.resolve({ permission: this.permission, mutedChannels: this.mutedChannels });

  createChannels = (names: Record<NotificationChannel, string>): Promise<void> => {
    this.channelNames = names;
    return Promise.resolve();
  };

  listScheduledRequests = (): Promise<NotificationRequest[]> =>
    Promise.resolve(this.scheduledRequests);

  scheduleRequest = (request: NotificationRequest): Promise<void> => {
    if (this.rejectedIds.includes(request.id)) {
      return Promise.reject(new Error(`rejectedIds contains the id "${request.id}"`));
    }
    this.scheduledById.set(request.id, request);
    return Promise.resolve();
  };

  cancelRequest = (id: string): Promise<void> => {
    this.scheduledById.delete(id);
    return Promise.resolve();
  };

  listDeliveredRequests = (): Promise<NotificationRequest[]> =>
    Promise.resolve([...this.deliveredById.values()]);

  dismissNotification = (id: string): Promise<void> => {
    this.deliveredById.delete(id);
    return Promise.resolve();
  };

  setForegroundHandler = (handler: ForegroundHandler | null): void => {
    this.foregroundHandler = handler;
  };

  subscribeToTaps = (listener: (request: NotificationRequest) => void): (() => void) => {
    this.tapListener = listener;
    if (this.launchRequest) {
      this.tapNotification(this.launchRequest);
    }
    return () => {
      this.tapListener = null;
    };
  };

  openSystemSettings = (page: SystemSettingsPage): Promise<void> => {
    this.openedSettingsPages.push(page);
    return Promise.resolve();
  };
}
