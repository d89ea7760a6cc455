import type { ProductId } from '../../contract/entitlements';
import type { BillingOutcome } from '../../src/services';
import { buildActiveCheck } from '../stand-ins/fake-billing';
import type { FakeCamera } from '../stand-ins/fake-camera';
import type { FakeMotion } from '../stand-ins/fake-motion';
import { MECCA } from './locations';
import type { Scenario, ScenarioAction, Scenarios } from './scenario';

const SCROLL_TO_PLAN: ScenarioAction[] = [{ kind: 'scrollTo', testId: 'about' }];

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

function buildPurchaseScenario(outcome: BillingOutcome | Promise<never>): Scenario {
  return {
    path: '/paywall',
    configureServices: ({ billing }) => {
      billing.purchaseOutcome = outcome;
    },
    actions: [{ kind: 'press', testId: 'purchase' }],
  };
}

function buildPlanScenario(productId: ProductId, { isCancelled = false } = {}): Scenario {
  return {
    path: '/settings',
    configureServices: ({ billing, clock }) => {
      billing.check = buildActiveCheck(productId, clock.getNow(), { isCancelled });
    },
    actions: SCROLL_TO_PLAN,
  };
}

/** A premium user who holds the phone upright. In Riyadh the Qibla is at 243.8°. */
export function buildArScenario(
  motion: Partial<FakeMotion> = {},
  camera: Partial<FakeCamera> = {},
): Scenario {
  return {
    path: '/ar-qibla',
    configureServices: (services) => {
      services.billing.grantPremium();
      Object.assign(services.motion, { pitchDegrees: 0 }, motion);
      Object.assign(services.camera, camera);
    },
  };
}

export const PREMIUM_SCENARIOS: Scenarios = {
  'paywall-plans': { path: '/paywall' },
  'paywall-lifetime': {
    path: '/paywall',
    actions: [{ kind: 'press', testId: 'premium_lifetime' }],
  },
  'paywall-loading': {
    path: '/paywall',
    configureServices: ({ billing }) => {
      billing.offerings = createPendingPromise();
    },
  },
  'paywall-store-unavailable': {
    path: '/paywall',
    configureServices: ({ billing }) => {
      billing.offerings = null;
    },
  },
  'paywall-purchasing': buildPurchaseScenario(createPendingPromise()),
  'paywall-pending': buildPurchaseScenario('pending'),
  'paywall-refused': buildPurchaseScenario('refused'),
  'paywall-success': buildPurchaseScenario('active'),
  'paywall-nothing-to-restore': {
    path: '/paywall',
    actions: [{ kind: 'press', testId: 'restore' }],
  },
  'paywall-already-premium': {
    path: '/paywall',
    configureServices: ({ billing }) => billing.grantPremium(),
  },
  'paywall-reconnect': {
    path: '/paywall',
    seedStores: ({ entitlement }) => {
      const verifiedAt = new Date('2027-01-01T12:00:00+03:00');
      entitlement.saveCheck(buildActiveCheck('premium_yearly', verifiedAt), verifiedAt);
    },
    configureServices: ({ billing }) => {
      billing.check = { status: 'unverified' };
    },
  },
  'premium-terms': { path: '/terms' },
  'premium-privacy': { path: '/privacy' },
  'premium-plan-free': { path: '/settings', actions: SCROLL_TO_PLAN },
  'premium-plan-yearly': buildPlanScenario('premium_yearly'),
  'premium-plan-cancelled': buildPlanScenario('premium_monthly', { isCancelled: true }),
  'premium-plan-lifetime': buildPlanScenario('premium_lifetime'),
  'ar-qibla-in-view': buildArScenario({ headingDegrees: 233 }),
  'ar-qibla-out-of-view': buildArScenario({ headingDegrees: 350 }),
  'ar-qibla-aligned': buildArScenario({ headingDegrees: 243.8 }),
  'ar-qibla-flat': buildArScenario({ pitchDegrees: -90 }),
  'ar-qibla-waiting': buildArScenario(
    { sensorState: 'silent' },
    { isGranted: createPendingPromise() },
  ),
  'ar-qibla-low-accuracy': buildArScenario({ headingDegrees: 233, fieldScale: 1.5 }),
  'ar-qibla-no-compass': buildArScenario({ sensorState: 'missing' }),
  'ar-qibla-near-kaaba': {
    path: '/ar-qibla',
    settings: { location: MECCA },
    configureServices: ({ billing, location }) => {
      billing.grantPremium();
      location.result = { status: 'denied' };
    },
  },
  'ar-qibla-camera-denied': buildArScenario({}, { isGranted: false }),
  'ar-qibla-camera-failed': buildArScenario({}, { failsToStart: true }),
};
