import type { Donations, DonationTier } from '@/src/data/services/types';

import type { Outcomes } from './outcomes';

const TIERS: DonationTier[] = [
  { id: 'small', price: '$0.99' },
  { id: 'medium', price: '$2.99' },
  { id: 'large', price: '$6.99' },
];

const PENDING_FOREVER = new Promise<never>(() => {});

export function createFakeDonations(outcomes: Outcomes): Donations {
  return {
    async loadTiers() {
      if (outcomes.donation === 'loading') return PENDING_FOREVER;
      return outcomes.donation === 'unavailable' ? { status: 'unavailable' } : { status: 'ok', tiers: TIERS };
    },
    async buy() {
      return outcomes.donation === 'loading' ? PENDING_FOREVER : { status: outcomes.donation };
    },
  };
}
