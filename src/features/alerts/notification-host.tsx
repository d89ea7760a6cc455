import { router, useSegments } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { type NotificationRequest, shouldPlayAdhan } from '../../domain/alerts';
import { useServices } from '../../services';
import { useAdhanPlayback, useRequestAlertRefresh, useStores } from '../../storage';
import { AdhanPlayer } from './adhan-player';

/** Requests the refresh at launch, responds to notification taps and shows the adhan's Stop control. */
export function NotificationHost(): ReactNode {
  const { clock, notifications } = useServices();
  const { adhan } = useStores();
  const requestRefresh = useRequestAlertRefresh();
  const playback = useAdhanPlayback();
  const isOnTab = useSegments().includes('(tabs)');

  const handleTap = useEffectEvent((request: NotificationRequest) => {
    if (shouldPlayAdhan(request, clock.getNow())) {
      adhan.setState({ playback: { kind: 'alert', request } });
    }
    // `navigate` would push a second Home above the open screens.
    if (request.path === '/' && !isOnTab) {
      router.dismissTo(request.path);
    } else {
      router.navigate(request.path);
    }
  });

  useEffect(requestRefresh, [requestRefresh]);
  useEffect(() => notifications.subscribeToTaps((request) => handleTap(request)), [notifications]);

  return (
    'request' in playback && (
      <AdhanPlayer request={playback.request} hasFailed={playback.kind === 'alertFailed'} />
    )
  );
}
