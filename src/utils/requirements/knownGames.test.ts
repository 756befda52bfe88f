import { getGameFacts } from '@/src/data/catalog/games/getGameFacts';
import { LIMITS } from '@/src/data/schemas/limits';
import { compareRig } from '@/src/utils/comparison/compareRig';
import { describeRequirement } from '@/src/utils/comparison/describeRequirement';
import { createCpu, createDrive, createGpu, createRam, createRig } from '@/tests/support/factories';

import { searchKnownGames } from './knownGames';

const listTiers = ({ minimum, recommended }) => (recommended ? [minimum, recommended] : [minimum]);
const createRigWith = (cpu, gpu, ramGb) =>
  createRig({ components: [createCpu(cpu), createGpu(gpu), createRam(ramGb), createDrive(2000)] });

describe('searchKnownGames', () => {
  it.each([
    ['cyber', 'Cyberpunk 2077'],
    ['poe2', 'Path of Exile 2'],
    ['GTA', 'Grand Theft Auto IV: Complete Edition'],
    ['diablo 4', 'Diablo IV'],
    ['stalker', 'S.T.A.L.K.E.R. 2: Heart of Chornobyl'],
  ])('ranks the game meant by %j first', (query, expectedTitle) => {
    expect(searchKnownGames(query)[0].title).toBe(expectedTitle);
  });

  it('suggests nothing for one character', () => {
    expect(searchKnownGames('c')).toEqual([]);
  });

  it('suggests at most 8 games', () => {
    expect(searchKnownGames('the')).toHaveLength(8);
  });

  it('builds a tier from models and graphics facts', () => {
    expect(searchKnownGames('Final Fantasy XVI')[0]).toMatchObject({
      minimum: {
        gpu: 'Radeon RX 5700 / Arc A580 / GeForce GTX 1070; 8 GB VRAM; DirectX 12',
        ramGb: 16,
        storageGb: 170,
      },
      requiresSsd: true,
    });
  });

  it('states cores and clock where no CPU model is named', () => {
    expect(searchKnownGames('Dota 2')[0].minimum.cpu).toBe('2C; 2.8 GHz');
  });
});

describe('every known game', () => {
  const facts = getGameFacts();
  const games = facts.map(({ title }) => searchKnownGames(title)[0]);

  it('is the first result for its own title', () => {
    expect(games.map(({ title }) => title)).toEqual(facts.map(({ title }) => title));
  });

  it('has chip texts that fit the profile editor', () => {
    const lengths = games.flatMap(listTiers).flatMap(({ cpu, gpu }) => [cpu?.length ?? 0, gpu?.length ?? 0]);

    expect(Math.max(...lengths)).toBeLessThanOrEqual(LIMITS.profileChipTextLength);
  });

  it.each(['cpu', 'gpu'])('names only recognized %s models and families', (type) => {
    const names = new Set(facts.flatMap(listTiers).flatMap((tier) => tier[`${type}s`] ?? []));

    const unrecognizedNames = [...names].filter((name) => {
      const description = describeRequirement(type, name);
      return description.hasUnrecognizedModel || description.names.length !== 1;
    });

    expect(unrecognizedNames).toEqual([]);
  });

  it.each([
    ['Core i5-12400F', 'GeForce RTX 4060'],
    ['Ryzen 5 5600X', 'Radeon RX 6700 XT'],
    ['Core i5-8400', 'GeForce GTX 1070'],
  ])('gets a decided minimum verdict for a %s with a %s', (cpu, gpu) => {
    const rig = createRigWith(cpu, gpu, 16);

    expect(games.filter(({ minimum }) => compareRig(rig, minimum).verdict === 'unknown')).toEqual([]);
  });

  it('is met in both tiers by a high-end rig', () => {
    const rig = createRigWith('Ryzen 7 9800X3D', 'GeForce RTX 4090', 64);

    expect(games.flatMap(listTiers).filter((tier) => compareRig(rig, tier).verdict !== 'met')).toEqual([]);
  });
});
