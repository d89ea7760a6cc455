import { type ReactNode, useEffect, useState } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';

import appIcon from '../../assets/images/icon.png';
import type { NotificationRequest } from '../../src/domain/alerts';
import { MS_PER_SECOND } from '../../src/domain/time';
import { RADIUS, SPACING, Text } from '../../src/ui';
import type { FakeServices } from '../stand-ins';

const BANNER_DURATION_MS = 10_000;
const CLOCK_RUN_WINDOW_MS = 10_000;

/** A scenario's clock is fixed. It runs only through the last seconds before a notification. */
function tickFixedClock({ clock, notifications }: FakeServices): void {
  const [nextRequest] = notifications.scheduledRequests;
  const nowMs = clock.getNow().getTime();
  if (
    clock.fixedInstant !== null &&
    nextRequest !== undefined &&
    nextRequest.instant.getTime() - nowMs <= CLOCK_RUN_WINDOW_MS
  ) {
    clock.fixedInstant = new Date(nowMs + MS_PER_SECOND);
  }
}

/** Stands in for the system's banner: shows a due notification, and reports a tap on it. */
export function NotificationBanner({ services }: { services: FakeServices }): ReactNode {
  const [request, setRequest] = useState<NotificationRequest | null>(null);

  useEffect(() => {
    const intervalId = setInterval(() => {
      tickFixedClock(services);
      services.notifications.deliverDueRequests().forEach((dueRequest) => setRequest(dueRequest));
    }, MS_PER_SECOND);
    return () => clearInterval(intervalId);
  }, [services]);

  useEffect(() => {
    const timeoutId = setTimeout(() => setRequest(null), BANNER_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [request]);

  return (
    request && (
      <Pressable
        role="button"
        onPress={() => {
          setRequest(null);
          services.notifications.tapNotification(request);
        }}
        style={styles.banner}
        testID="notification-banner"
      >
        <Image aria-hidden source={appIcon} style={styles.icon} />
        <View style={styles.text}>
          <Text font="semibold">{request.title}</Text>
          <Text variant="caption">{request.body}</Text>
        </View>
      </Pressable>
    )
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: SPACING.sm,
    start: SPACING.sm,
    end: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: 'white',
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.3)',
  },
  icon: { width: 38, height: 38, borderRadius: 9 },
  text: { flex: 1 },
});
