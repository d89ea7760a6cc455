import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { shouldPlayAdhan } from '../../domain/alerts';
import { useServices } from '../../services';
import { useAdhanPlayback, useRequestAlertRefresh, useStores } from '../../storage';
import { AdhanPlayer } from './adhan-player';

function openPath(path: string): void {
  // `navigate` would push a second Home above the open screens.
  if (path === '/' && router.canDismiss()) {
    router.dismissTo(path);
  } else {
    router.navigate(path);
  }
}

/** Requests the refresh at launch, responds to notification taps and shows the adhan's Stop control. */
export function NotificationHost(): ReactNode {
  const { clock, notifications } = useServices();
  const { adhan } = useStores();
  const requestRefresh = useRequestAlertRefresh();
  const playback = useAdhanPlayback();

  useEffect(requestRefresh, [requestRefresh]);

  useEffect(
    () =>
      notifications.subscribeToTaps((request) => {
        if (shouldPlayAdhan(request, clock.getNow())) {
          adhan.setState({ playback: { kind: 'alert', request } });
        }
        openPath(request.path);
      }),
    [adhan, clock, notifications],
  );

  return playback.kind === 'alert' && <AdhanPlayer request={playback.request} />;
}
