import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { DonationResult, DonationTier, DonationTiersResult } from '@/src/data/services/types';

interface DonationState {
  /** `null` until the store has answered. */
  tiersResult: DonationTiersResult | null;
  loadTiers: () => Promise<void>;
  isBuying: boolean;
  purchaseStatus: DonationResult['status'] | null;
  buyTier: (tierId: DonationTier['id']) => Promise<void>;
}

/** Donation state lives only as long as the screen; nothing is stored or unlocked. */
export function useDonations(): DonationState {
  const { donations } = useServices();
  const [tiersResult, setTiersResult] = useState<DonationTiersResult | null>(null);
  const [isBuying, setIsBuying] = useState(false);
  const [purchaseStatus, setPurchaseStatus] = useState<DonationResult['status'] | null>(null);

  const loadTiers = useCallback(
    () => donations.loadTiers().then(setTiersResult, () => setTiersResult({ status: 'unavailable' })),
    [donations],
  );
  useEffect(() => void loadTiers(), [loadTiers]);

  async function buyTier(tierId: DonationTier['id']): Promise<void> {
    setIsBuying(true);
    setPurchaseStatus(null);
    const { status } = await donations.buy(tierId).catch(() => ({ status: 'failed' }) as const);
    setPurchaseStatus(status);
    setIsBuying(false);
  }

  return { tiersResult, loadTiers, isBuying, purchaseStatus, buyTier };
}
