import type { Donations } from './types';

/** The app includes no billing library, so the store is always unavailable. */
export const donationService: Donations = {
  loadTiers: async () => ({ status: 'unavailable' }),
  buy: async () => ({ status: 'unavailable' }),
};
