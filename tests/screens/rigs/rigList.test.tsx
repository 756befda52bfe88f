import { screen } from '@testing-library/react-native';

import {
  createCpu,
  createDocument,
  createGpu,
  createProfile,
  createRam,
  createRig,
} from '@/tests/support/factories';
import { getButton } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

const renderList = (rigs, profiles = []) => renderApp({ document: createDocument({ rigs, profiles }) });

it('shows "No rigs yet" on a fresh install', async () => {
  await renderApp();

  expect(screen.getByText('No rigs yet')).toBeOnTheScreen();
  expect(getButton('Add your first rig')).toBeEnabled();
});

it('disables "Add rig" and shows the limit note with three rigs', async () => {
  await renderList([createRig(), createRig(), createRig()]);

  expect(getButton('Add rig')).toBeDisabled();
  expect(screen.getByText('Limit of 3 rigs reached')).toBeOnTheScreen();
});

it('opens a new editor from "Add rig" with two rigs', async () => {
  const { user } = await renderList([createRig(), createRig()]);

  await user.press(getButton('Add rig'));

  expect(screen).toHavePathname('/rigs/new');
});

describe('rig card', () => {
  it('shows the CPU, the GPU and the RAM total', async () => {
    const components = [createCpu('Ryzen 5 5600X'), createGpu('GeForce RTX 3060'), createRam(16, 2)];
    await renderList([createRig({ components })]);

    expect(getButton(/Desk PC/)).toHaveTextContent(/Ryzen 5 5600X.*GeForce RTX 3060.*32 GB/);
  });

  it('shows only the highest-scoring GPU', async () => {
    const components = [createGpu('UHD Graphics 630'), createGpu('GeForce RTX 3070')];
    await renderList([createRig({ components })]);

    expect(screen.getByText('GeForce RTX 3070')).toBeOnTheScreen();
    expect(screen.queryByText('UHD Graphics 630')).not.toBeOnTheScreen();
  });

  it('says "Not added" for each missing spec', async () => {
    await renderList([createRig({ components: [createCpu('Ryzen 5 5600X')] })]);

    expect(screen.getAllByText('Not added')).toHaveLength(2);
  });

  it('counts only the games whose minimum is met', async () => {
    const profiles = [
      createProfile({ minRamGb: 8 }),
      createProfile({ minRamGb: 32 }),
      createProfile({ minGpu: 'GeForce GTX 1060' }),
    ];
    await renderList([createRig({ components: [createRam(16)] })], profiles);

    expect(await screen.findByText('1 component · runs 1 of 3 games')).toBeOnTheScreen();
  });

  it('omits the game count without saved games', async () => {
    await renderList([createRig({ components: [createRam(16)] })]);

    expect(screen.getByText('1 component')).toBeOnTheScreen();
  });

  it('counts no games for a rig without components', async () => {
    await renderList([createRig()], [createProfile({ minRamGb: 8 })]);

    expect(screen.getByText('No components yet')).toBeOnTheScreen();
    expect(screen.queryByText(/runs/)).not.toBeOnTheScreen();
  });

  it('opens the detail of its rig', async () => {
    const { user } = await renderList([createRig(), createRig({ id: 'laptop', name: 'Laptop' })]);

    await user.press(getButton(/Laptop/));

    expect(screen).toHavePathname('/rigs/laptop');
  });
});
