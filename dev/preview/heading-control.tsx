import type { FakeServices } from '../stand-ins';

export function HeadingControl(props: { services: FakeServices }): null {
  return null;
}
