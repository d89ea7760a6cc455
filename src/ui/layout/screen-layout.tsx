import type { ReactElement } from 'react';

import { ScreenFocusContext } from '../../storage';
import { Deferred } from './deferred';
import { FocusedStatusBar } from './screen';

interface ScreenLayoutProps {
  navigation: { isFocused: () => boolean };
  route: { name: string };
  children: ReactElement;
}

/** The `screenLayout` of the tabs. */
export function renderScreen({ navigation, children }: ScreenLayoutProps): ReactElement {
  return <ScreenFocusContext value={navigation.isFocused}>{children}</ScreenFocusContext>;
}

/** The `screenLayout` of a stack. The push transition starts at once, and the content mounts during it. */
export function renderStackScreen(props: ScreenLayoutProps): ReactElement {
  const isNavigator = props.route.name.startsWith('(');
  const screen = renderScreen(props);
  return isNavigator ? screen : <Deferred fallback={<FocusedStatusBar />}>{screen}</Deferred>;
}
