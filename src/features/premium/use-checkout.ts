import { useLingui } from '@lingui/react/macro';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useState } from 'react';

import type { ProductId } from '../../../contract/entitlements';
import { useServices } from '../../services';
import { useShowToast } from '../../ui';

export interface Checkout {
  activeOperation: 'purchase' | 'restore' | null;
  purchaseProduct: (productId: ProductId) => Promise<void>;
  restorePurchases: () => Promise<void>;
}

/** Shows a toast for each failure. Other outcomes reach the screen through the entitlement store. */
export function useCheckout(): Checkout {
  const { t } = useLingui();
  const { billing } = useServices();
  const showToast = useShowToast();
  const [activeOperation, setActiveOperation] = useState<Checkout['activeOperation']>(null);

  function showError(message: string): void {
    showToast({ icon: WarningCircleIcon, tone: 'danger', message });
  }

  async function purchaseProduct(productId: ProductId): Promise<void> {
    setActiveOperation('purchase');
    const outcome = await billing.purchase(productId);
    setActiveOperation(null);
    if (outcome === 'refused') {
      showError(t`The purchase didn’t go through. Check your connection and payment method.`);
    } else if (outcome === 'none' || outcome === 'unavailable') {
      showError(t`The purchase couldn’t be confirmed. If you were charged, use Restore purchases.`);
    }
  }

  async function restorePurchases(): Promise<void> {
    setActiveOperation('restore');
    const outcome = await billing.restore();
    setActiveOperation(null);
    if (outcome === 'none') {
      showToast({ icon: InfoIcon, message: t`This store account has no purchase to restore.` });
    } else if (outcome === 'unavailable') {
      showError(t`Purchases couldn’t be restored. Check your connection and try again.`);
    }
  }

  return { activeOperation, purchaseProduct, restorePurchases };
}
