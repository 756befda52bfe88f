import { createCpu, createGpu, createRam, createRig, createTier } from '@/tests/support/factories';

import { applyUpgrade } from './applyUpgrade';
import { compareRig } from './compareRig';

const NO_UPGRADE = { cpuName: null, gpuName: null, ramGb: null };
const tier = createTier({ cpu: 'Core i5', gpu: 'GTX 970', ramGb: 8 });
const createTestRig = () =>
  createRig({
    components: [createCpu('Core i5-8400'), createGpu('GTX 1080'), createRam(4, 2), createRam(8)],
  });

describe('applyUpgrade', () => {
  it.each([
    [{}, ['Core i5-8400', 'GeForce GTX 1080', '16 GB']],
    [{ cpuName: 'Ryzen 5 5600' }, ['Ryzen 5 5600', 'GeForce GTX 1080', '16 GB']],
    [{ gpuName: 'GeForce GTX 950' }, ['Core i5-8400', 'GeForce GTX 950', '16 GB']],
    [{ ramGb: 32 }, ['Core i5-8400', 'GeForce GTX 1080', '32 GB']],
  ])('replaces the parts that %j names', (upgrade, expected) => {
    const preview = applyUpgrade(createTestRig(), { ...NO_UPGRADE, ...upgrade });

    expect(compareRig(preview, tier).rows.map(({ actual }) => actual)).toEqual(expected);
  });

  it('leaves the rig unchanged', () => {
    const rig = createTestRig();
    const snapshot = JSON.stringify(rig);

    applyUpgrade(rig, { cpuName: 'Ryzen 5 5600', gpuName: 'RTX 3070', ramGb: 32 });

    expect(JSON.stringify(rig)).toBe(snapshot);
  });
});
