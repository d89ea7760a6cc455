export { ArButton } from './ar-button';
export { PaywallScreen, PremiumOnly } from './paywall-screen';
export { PremiumSection } from './premium-section';
export { PrivacyScreen } from './privacy-screen';
export { TermsScreen } from './terms-screen';
export { usePremiumGate } from './use-premium-gate';
