import { type ReactNode, useDeferredValue, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { AppRuntime } from '../../src/runtime/create-app-runtime';
import { Root } from '../../src/runtime/root';
import type { FakeServices } from '../stand-ins';
import { HeadingControl } from './heading-control';
import { NotificationBanner } from './notification-banner';

interface PreviewRootProps {
  runtime: AppRuntime;
  services: FakeServices;
}

/** react-native-web resolves start and end styles from the `dir` prop, not the `direction` style. */
export function PreviewRoot({ runtime, services }: PreviewRootProps): ReactNode {
  const language = useDeferredValue(
    useStore(runtime.stores.settings, (settings) => settings.language),
  );
  const dir = language === 'ar' ? 'rtl' : 'ltr';
  useLayoutEffect(() => {
    Object.assign(document.documentElement, { dir, lang: language });
  }, [dir, language]);
  return (
    <View style={styles.root} {...{ dir }}>
      <Root runtime={runtime} />
      <NotificationBanner services={services} />
      <HeadingControl services={services} settings={runtime.stores.settings} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
