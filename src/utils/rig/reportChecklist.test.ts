import { createComponent, createCpu, createDrive, createGpu, createRam } from '@/tests/support/factories';

import { createChecklist, hasUndecodableName } from './reportChecklist';

const createMonitor = (name, manufacturer = null) => createComponent('monitor', name, { manufacturer });

describe('createChecklist', () => {
  it.each([
    ['another spelling of a chip', createCpu('Ryzen 7 5800X3D'), createCpu('5800x3d')],
    ['a variant of an ambiguous chip', createGpu('GeForce GTX 1060 6GB'), createGpu('GTX 1060')],
    ['memory under any name', createComponent('ram', '32 GB', { capacityGb: 32 }), createRam(16, 2)],
    ['a name that includes the manufacturer', createMonitor('27GP850', 'LG'), createMonitor('lg 27gp-850')],
    ['a name with more words', createMonitor('UltraGear 27GP850-B'), createMonitor('27GP850')],
    ['a drive whose capacity is not recorded', createDrive(1000), createDrive(null)],
  ])('unchecks %s as already in the rig', (_description, reported, existing) => {
    expect(createChecklist([reported], [existing])).toMatchObject([{ isInRig: true, isChecked: false }]);
  });

  it.each([
    ['a chip with another suffix', createGpu('GeForce RTX 3060 Ti'), createGpu('GeForce RTX 3060')],
    ['a drive of another capacity', createDrive(2000), createDrive(1000)],
    ['a longer model number', createMonitor('VG279QM'), createMonitor('VG279Q')],
    ['a part beside a name of only separators', createMonitor('27GP850'), createMonitor('-')],
    ['the same name on another type', createComponent('mouse', 'G Pro'), createComponent('headset', 'G Pro')],
  ])('checks %s as new', (_description, reported, existing) => {
    expect(createChecklist([reported], [existing])).toMatchObject([{ isInRig: false, isChecked: true }]);
  });

  it.each([
    ['processor', createCpu('Ryzen 7 5800X3D'), createCpu('Ryzen 5 3600')],
    [
      'motherboard',
      createComponent('motherboard', 'B550 AORUS'),
      createComponent('motherboard', 'B450 Tomahawk'),
    ],
    ['memory total', createRam(16, 2), createRam(8, 3)],
  ])('unchecks another %s as a conflict', (_description, reported, existing) => {
    expect(createChecklist([reported], [existing])).toMatchObject([
      { isInRig: false, conflicts: [existing], isChecked: false },
    ]);
  });

  it.each([
    [58, [true, true]],
    [59, [true, false]],
    [60, [false, false]],
  ])('stays within the component limit for a rig of %d', (existingCount, expectedStates) => {
    const existing = Array.from({ length: existingCount }, () => createComponent('cooler', 'Fan'));

    const items = createChecklist([createCpu('Core i5-8400'), createGpu('Arc A750')], existing);

    expect(items.map(({ isChecked }) => isChecked)).toEqual(expectedStates);
  });
});

describe('hasUndecodableName', () => {
  it.each([
    ['\uFFFDcran', true],
    ['Écran', false],
  ])('returns for "%s" %s', (name, expected) => {
    expect(hasUndecodableName(createMonitor(name))).toBe(expected);
  });
});
