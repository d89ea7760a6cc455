export function ArButton(): null {
  return null;
}
export function PremiumSection(): null {
  return null;
}
export { usePremiumGate } from './use-premium-gate';
