import { hasAdhanSound, type NotificationRequest, shouldPlayAdhan } from '../../domain/alerts';
import type { ForegroundPresentation } from '../../services';
import type { AdhanPlayback } from '../../storage';
import type { RuntimeContext } from '../runtime-context';
import { dismissNotifications } from './dismiss-notifications';

function isPlaying({ kind }: AdhanPlayback): boolean {
  return kind === 'alert' || kind === 'preview';
}

/** Plays until the recording ends or `signal` aborts. It never rejects. */
async function playAdhan(
  { services, stores }: RuntimeContext,
  playback: AdhanPlayback,
  signal: AbortSignal,
): Promise<void> {
  function endPlayback(outcome: AdhanPlayback): void {
    if (!signal.aborted) {
      stores.adhan.setState({ playback: outcome });
    }
  }

  // Stops an adhan that the system is still playing.
  await dismissNotifications(services, hasAdhanSound);
  // An alert respects a muted phone, as its notification would: the user can be in a mosque.
  const playsInSilentMode = playback.kind !== 'alert' || playback.request.channel === 'adhanAlarm';
  // The automatic screen lock would send the app to the background, which ends the playback.
  const releaseWakeLock = services.screenWake.acquireLock();
  try {
    await services.audio.playAdhan({ playsInSilentMode, signal });
    endPlayback({ kind: 'stopped' });
  } catch (error) {
    services.logger.logError('Playing the adhan failed', error);
    // The system's notification was hidden, so an alert's text must stay on screen.
    endPlayback(
      playback.kind === 'alert' ? { ...playback, kind: 'alertFailed' } : { kind: 'previewFailed' },
    );
  } finally {
    releaseWakeLock();
  }
}

/** Keeps the audio player in step with the adhan store, one sound at a time. Returns the stop functions. */
export function startAdhanPlayback(context: RuntimeContext): (() => void)[] {
  const { clock, notifications } = context.services;
  const { adhan, device } = context.stores;
  let controller: AbortController | null = null;

  function handleForegroundRequest(request: NotificationRequest): ForegroundPresentation {
    if (device.getState().isForeground && shouldPlayAdhan(request, clock.getNow())) {
      adhan.setState({ playback: { kind: 'alert', request } });
      return 'hidden';
    }
    return isPlaying(adhan.getState().playback) ? 'muted' : 'normal';
  }

  notifications.setForegroundHandler(handleForegroundRequest);
  return [
    () => notifications.setForegroundHandler(null),
    () => controller?.abort(),
    adhan.subscribe(({ playback }) => {
      controller?.abort();
      if (isPlaying(playback)) {
        controller = new AbortController();
        void playAdhan(context, playback, controller.signal);
      }
    }),
    // expo-audio only pauses in the background, and would resume whenever the app is opened again.
    device.subscribe(({ isForeground }) => {
      if (!isForeground && isPlaying(adhan.getState().playback)) {
        adhan.setState({ playback: { kind: 'stopped' } });
      }
    }),
  ];
}
