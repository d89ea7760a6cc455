import type { RuntimeContext } from '../runtime-context';

export function startEntitlementSync(context: RuntimeContext): () => void {
  return () => undefined;
}
