import {
  APIError,
  APIException,
  type AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  type JWSTransactionDecodedPayload,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';

import { type Entitlement, isProductId, LIFETIME_PRODUCT_ID } from '../../contract/entitlements';
import { InvalidReceiptError, type StoreVerifier } from './store-verifier';

export interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  rootCertificates: Buffer[];
  createApiClient: (environment: Environment) => AppStoreServerAPIClient;
}

interface StoreEnvironment {
  verifier: SignedDataVerifier;
  apiClient: AppStoreServerAPIClient;
}

// App Review and TestFlight buy in the sandbox. The library checks no signature in the others.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

async function decodeTransaction(
  environments: StoreEnvironment[],
  signedTransaction: string,
): Promise<[JWSTransactionDecodedPayload, StoreEnvironment]> {
  for (const environment of environments) {
    try {
      return [
        await environment.verifier.verifyAndDecodeTransaction(signedTransaction),
        environment,
      ];
    } catch (error) {
      if (!(error instanceof VerificationException)) {
        throw error;
      }
      if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) {
        throw new InvalidReceiptError(
          `purchaseToken failed with ${VerificationStatus[error.status]}`,
        );
      }
    }
  }
  throw new InvalidReceiptError(`purchaseToken must be from ${ENVIRONMENTS.join(' or ')}`);
}

async function fetchLifetimeEntitlement(
  { apiClient, verifier }: StoreEnvironment,
  transactionId: string,
): Promise<Entitlement> {
  const { signedTransactionInfo } = await apiClient.getTransactionInfo(transactionId);
  if (signedTransactionInfo === undefined) {
    throw new Error('getTransactionInfo returned no signedTransactionInfo');
  }
  const { revocationDate } = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  return {
    active: revocationDate === undefined,
    productId: LIFETIME_PRODUCT_ID,
    expiresAt: null,
    willRenew: false,
  };
}

async function fetchSubscriptionEntitlement(
  { apiClient, verifier }: StoreEnvironment,
  originalTransactionId: string,
  now: Date,
): Promise<Entitlement> {
  const { data: groups = [] } = await apiClient.getAllSubscriptionStatuses(originalTransactionId);
  const latest = groups
    .flatMap(({ lastTransactions = [] }) => lastTransactions)
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (latest?.signedTransactionInfo === undefined || latest.signedRenewalInfo === undefined) {
    throw new Error('getAllSubscriptionStatuses returned no item for originalTransactionId');
  }
  const { productId, expiresDate, revocationDate } = await verifier.verifyAndDecodeTransaction(
    latest.signedTransactionInfo,
  );
  if (!isProductId(productId) || expiresDate === undefined) {
    throw new InvalidReceiptError('purchaseToken is of a subscription to another product');
  }
  const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
  const isInGracePeriod = latest.status === Status.BILLING_GRACE_PERIOD;
  const expiryMs = isInGracePeriod ? (renewal.gracePeriodExpiresDate ?? expiresDate) : expiresDate;
  const active =
    (latest.status === Status.ACTIVE || isInGracePeriod) &&
    revocationDate === undefined &&
    expiryMs > now.getTime();
  return {
    active,
    productId,
    expiresAt: new Date(expiryMs).toISOString(),
    willRenew: active && renewal.autoRenewStatus === AutoRenewStatus.ON,
  };
}

/** A transaction stays validly signed after a refund or a renewal, so its state is always fetched. */
export function createAppStoreVerifier(options: AppStoreOptions): StoreVerifier {
  const { bundleId, appAppleId, rootCertificates, createApiClient } = options;
  const environments = ENVIRONMENTS.map((environment) => ({
    // With online checks the library would reject an old transaction whose certificate has expired.
    verifier: new SignedDataVerifier(rootCertificates, false, environment, bundleId, appAppleId),
    apiClient: createApiClient(environment),
  }));

  return async function verifyReceipt({ productId, purchaseToken }, now) {
    const [transaction, environment] = await decodeTransaction(environments, purchaseToken);
    const { transactionId, originalTransactionId } = transaction;
    if (transaction.productId !== productId || !transactionId || !originalTransactionId) {
      throw new InvalidReceiptError(`purchaseToken is not a purchase of productId ${productId}`);
    }
    try {
      return productId === LIFETIME_PRODUCT_ID
        ? await fetchLifetimeEntitlement(environment, transactionId)
        : await fetchSubscriptionEntitlement(environment, originalTransactionId, now);
    } catch (error) {
      if (error instanceof APIException && error.apiError === APIError.TRANSACTION_ID_NOT_FOUND) {
        throw new InvalidReceiptError('purchaseToken is unknown to the App Store');
      }
      throw error;
    }
  };
}
