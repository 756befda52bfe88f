import { donationService } from './donationService';

it('reports the store as unavailable when loading tiers', async () => {
  expect(await donationService.loadTiers()).toEqual({ status: 'unavailable' });
});

it('reports the store as unavailable when buying', async () => {
  expect(await donationService.buy('small')).toEqual({ status: 'unavailable' });
});
