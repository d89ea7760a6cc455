import type { FakeServices } from '../stand-ins';

export function NotificationBanner(props: { services: FakeServices }): null {
  return null;
}
