import { createI18n } from '@/src/data/locales/createI18n';
import { createComponent, createCpu, createDrive, createGpu, createRam } from '@/tests/support/factories';

import { formatCatalogDetail, formatComponentDetail, formatComponentLabel } from './formatComponent';

const { t } = createI18n('en');

describe('formatComponentDetail', () => {
  it.each([
    ['memory modules', createRam(16, 2), '2 × 16 GB'],
    ['a drive', createDrive(2000), '2,000 GB'],
    ['a power supply', createComponent('psu', 'RM750x', { watts: 750 }), '750 W'],
    ['a monitor', createComponent('monitor', '27GP850', { sizeInch: 27, refreshHz: 165 }), '27″ · 165 Hz'],
    ['a quantity without figures', createComponent('cooler', 'Fan', { quantity: 3 }), '× 3'],
    ['a recognized CPU', createCpu('Ryzen 7 5800X3D'), '8 cores'],
    ['a recognized GPU', createGpu('GeForce RTX 3070'), '8 GB'],
  ])('describes %s', (_description, component, expectedText) => {
    expect(formatComponentDetail(component, t)).toBe(expectedText);
  });

  it.each([
    ['variants that differ in VRAM', 'GTX 1060'],
    ['shared memory', 'UHD Graphics 630'],
    ['no catalog entry', 'Prototype card'],
  ])('is empty for a GPU with %s', (_description, name) => {
    expect(formatComponentDetail(createGpu(name), t)).toBe('');
  });
});

describe('formatComponentLabel', () => {
  it('joins the type and the entered figures', () => {
    expect(formatComponentLabel(createRam(16, 2), t)).toBe('Memory · 2 × 16 GB');
  });

  it('omits catalog facts', () => {
    expect(formatComponentLabel(createCpu('Ryzen 7 5800X3D'), t)).toBe('Processor');
  });
});

describe('formatCatalogDetail', () => {
  it.each([
    ['AMD · 1 core', { type: 'cpu', manufacturer: 'AMD', perfScore: 5, coreCount: 1 }],
    ['NVIDIA · 8 GB', { type: 'gpu', manufacturer: 'NVIDIA', perfScore: 300, vramGb: 8 }],
    ['Intel', { type: 'gpu', manufacturer: 'Intel', perfScore: 10, vramGb: null }],
    ['Corsair · 2 × 8 GB', { type: 'ram', manufacturer: 'Corsair', quantity: 2, capacityGb: 8 }],
    ['Logitech', { type: 'mouse', manufacturer: 'Logitech' }],
  ])('returns "%s" for %j', (expectedText, fields) => {
    expect(formatCatalogDetail({ name: 'Model', perfScore: null, ...fields }, t)).toBe(expectedText);
  });
});
