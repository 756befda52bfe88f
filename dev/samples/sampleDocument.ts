import { createComponentInput } from '@/src/data/schemas/component';
import { EMPTY_DOCUMENT, type StoredDocument } from '@/src/data/schemas/document';
import { EMPTY_PROFILE_FIELDS } from '@/src/data/schemas/profile';

import { createSampleRig } from './createSampleRig';

const DESK_PC = createSampleRig('desk-pc', 'Desk PC', [
  createComponentInput('cpu', { name: 'Ryzen 7 5800X3D', manufacturer: 'AMD' }),
  createComponentInput('gpu', { name: 'GeForce RTX 3070', manufacturer: 'NVIDIA' }),
  createComponentInput('ram', {
    name: 'Vengeance LPX DDR4',
    manufacturer: 'Corsair',
    capacityGb: 16,
    quantity: 2,
  }),
  createComponentInput('motherboard', { name: 'MAG B550 Tomahawk', manufacturer: 'MSI' }),
  createComponentInput('storage', { name: '980 Pro', manufacturer: 'Samsung', capacityGb: 2000 }),
  createComponentInput('storage', { name: 'MX500', manufacturer: 'Crucial', capacityGb: 1000 }),
  createComponentInput('psu', {
    name: 'RM750x',
    manufacturer: 'Corsair',
    watts: 750,
    notes: 'Serial 0000-0000',
  }),
  createComponentInput('monitor', { name: '27GP850', manufacturer: 'LG', sizeInch: 27, refreshHz: 165 }),
  createComponentInput('keyboard', { name: 'K8 Pro', manufacturer: 'Keychron' }),
  createComponentInput('mouse', { name: 'G502 Hero', manufacturer: 'Logitech' }),
]);

const LIVING_ROOM = createSampleRig('living-room', 'Living room', [
  createComponentInput('cpu', { name: 'Core i5-10400F', manufacturer: 'Intel' }),
  createComponentInput('gpu', { name: 'Radeon RX 580 8GB', manufacturer: 'AMD' }),
  createComponentInput('ram', {
    name: 'Fury Beast DDR4',
    manufacturer: 'Kingston',
    capacityGb: 8,
    quantity: 2,
  }),
  createComponentInput('storage', { name: 'Blue SN570', manufacturer: 'WD', capacityGb: 1000 }),
]);

/** Invented titles that cover every verdict between them. */
const PROFILES = [
  {
    id: 'wildfall',
    title: 'Wildfall',
    minCpu: 'Core i5-9400',
    minGpu: 'RTX 2070 / RX 6600 XT',
    minRamGb: 16,
    minStorageGb: 120,
  },
  {
    id: 'studio-cut',
    title: 'Studio Cut Pro',
    minCpu: 'Core i5-7500',
    minGpu: 'certified workstation card',
    minRamGb: 16,
  },
  { id: 'orbital-foundry', title: 'Orbital Foundry', minCpu: 'Core i5-4460', minGpu: 'GTX 960', minRamGb: 8 },
  {
    id: 'neon-circuit',
    title: 'Neon Circuit 2',
    minCpu: 'Intel i5 8400 or Ryzen 5 2600',
    minGpu: 'RTX2060 / RX 5700XT',
    minRamGb: 16,
    minStorageGb: 90,
    recommendedCpu: 'Core i7-10700K or Ryzen 5 5600X',
    recommendedGpu: 'RTX 3070 / RX 6800',
    recommendedRamGb: 32,
    recommendedStorageGb: 90,
    notes: 'SSD required',
  },
  {
    id: 'iron-meridian',
    title: 'Iron Meridian',
    minCpu: 'Core i5-8400',
    minGpu: 'GTX 1060 / RX 580',
    minRamGb: 12,
    minStorageGb: 60,
  },
  {
    id: 'harbor-lights',
    title: 'Harbor Lights',
    minCpu: 'Core i3-6100',
    minGpu: 'GTX 750 Ti',
    minRamGb: 8,
    recommendedGpu: 'GTX 1050 Ti',
    recommendedRamGb: 16,
  },
];

export const SAMPLE_DOCUMENT: StoredDocument = {
  ...EMPTY_DOCUMENT,
  rigs: [DESK_PC, LIVING_ROOM],
  profiles: PROFILES.map((fields) => ({ ...EMPTY_PROFILE_FIELDS, ...fields })),
};
