import { screen } from '@testing-library/react-native';

import { createGpu, createRig } from '@/tests/support/factories';
import { getButton, getField, getTab } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

import { DESKTOP, LAPTOP, renderResult } from './fixtures';

const getHeading = (name) => screen.getByRole('heading', { name });
const createRigWithGpu = (name) => createRig({ components: [createGpu(name)] });

describe('verdict', () => {
  it('meets a minimum of 16 GB of RAM with 32 GB and skips the blank requirements', async () => {
    await renderResult({ minRamGb: 16 });

    expect(getHeading('Meets minimum')).toBeOnTheScreen();
    expect(screen.getByText('Memory')).toBeOnTheScreen();
    expect(screen.getByText(/^(Met|Not met|Unknown)$/)).toHaveTextContent('Met');
  });

  it('asks for a manual check when the GPU of the rig is not in the catalog', async () => {
    await renderResult({ minGpu: 'GeForce GTX 1060' }, [createRigWithGpu('Frobnitz Turbo')]);

    expect(getHeading('Check manually')).toBeOnTheScreen();
    expect(screen.getByText('Unknown')).toBeOnTheScreen();
    expect(screen.getByText(/^“Frobnitz Turbo” is not in the catalog/)).toBeOnTheScreen();
  });

  it('is not met when one row falls short and another is unknown', async () => {
    await renderResult({ minCpu: 'Frobnitz Turbo', minRamGb: 64 });

    expect(getHeading('Does not meet')).toBeOnTheScreen();
    expect(screen.getByText('Has 32 GB of the 64 GB it needs.')).toBeOnTheScreen();
  });

  it('asks for requirements when the profile has none', async () => {
    await renderResult({});

    expect(getHeading('Check manually')).toBeOnTheScreen();
    expect(getButton('Add requirements')).toBeOnTheScreen();
  });

  it('follows the rig selector', async () => {
    const { user } = await renderResult({ minRamGb: 16 }, [DESKTOP, LAPTOP]);

    await user.press(getTab('Old laptop'));

    expect(getHeading('Does not meet')).toBeOnTheScreen();
  });

  it('names the only rig instead of offering a selector', async () => {
    await renderResult({ minRamGb: 16 });

    expect(screen.getByText('Checked against Desk PC')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
  });

  it('follows an edit of the requirements', async () => {
    const { user } = await renderResult({ minRamGb: 16 });
    await user.press(getButton('Edit requirements'));
    await user.paste(getField('Memory'), '64');

    await user.press(getButton('Save'));

    expect(getHeading('Does not meet')).toBeOnTheScreen();
  });

  it('is replaced by an offer to add a rig when there is none', async () => {
    await renderResult({ minRamGb: 16 }, []);

    expect(getButton(/Add a rig to see verdicts/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share result' })).not.toBeOnTheScreen();
  });
});

describe('recommended tier', () => {
  it('is the verdict when both tiers are met', async () => {
    await renderResult({ minRamGb: 8, recommendedRamGb: 16 });

    expect(getHeading('Meets recommended')).toBeOnTheScreen();
  });

  it('is not the verdict while the minimum is not met', async () => {
    await renderResult({ minStorageGb: 2000, recommendedRamGb: 16 });

    expect(getHeading('Does not meet')).toBeOnTheScreen();
  });

  it('shows its rows in its own tab', async () => {
    const { user } = await renderResult({ minRamGb: 16, recommendedRamGb: 64 });

    await user.press(getTab('Recommended'));

    expect(screen.getByText('Needs 64 GB')).toBeOnTheScreen();
    expect(screen.getByText('Not met')).toBeOnTheScreen();
  });

  it('is selected when the profile has no minimum', async () => {
    await renderResult({ recommendedRamGb: 16 });

    expect(getTab('Recommended')).toBeSelected();
  });

  it('has no tab when the profile does not state it', async () => {
    await renderResult({ minRamGb: 16 });

    expect(screen.queryByRole('tab', { name: 'Recommended' })).not.toBeOnTheScreen();
  });
});

describe('rows', () => {
  it('does not accept a laptop GPU for the desktop GPU of the same number', async () => {
    await renderResult({ minGpu: 'GTX 960' }, [LAPTOP]);

    expect(screen.getByText('Not met')).toBeOnTheScreen();
    expect(screen.getByText('Slower than the required model.')).toBeOnTheScreen();
  });

  it('marks a different part of nearly the same score as a close call', async () => {
    await renderResult({ minCpu: 'Ryzen 5 5600' });

    expect(screen.getByText('Close call')).toBeOnTheScreen();
  });

  it('shows the catalog match of a part entered as free text', async () => {
    await renderResult({ minGpu: 'GTX 1070' }, [createRigWithGpu('MSI RTX4070 Ventus 2X')]);

    expect(screen.getByText('GeForce RTX 4070')).toBeOnTheScreen();
  });

  it('says that storage is compared in total', async () => {
    await renderResult({ minStorageGb: 60 });

    expect(screen.getByText('1,000 GB in total')).toBeOnTheScreen();
  });

  it('lists the requirements of both tiers when there is no rig', async () => {
    await renderResult({ minGpu: 'GTX 1060 or RX 580', recommendedStorageGb: 90 }, []);

    expect(screen.getByText('GTX 1060 or RX 580')).toBeOnTheScreen();
    expect(screen.getByText('90 GB')).toBeOnTheScreen();
  });

  it('links to the requirement editor when a requirement is not recognized', async () => {
    const { user } = await renderResult({ id: 'game', minGpu: 'Frobnitz Turbo' });

    await user.press(screen.getByText('Edit requirements'));

    expect(screen).toHavePathname('/profiles/game/edit');
  });

  it('links to the rig editor when the rig lacks a required part', async () => {
    const rig = createRig();
    const { user } = await renderResult({ minGpu: 'GTX 1070' }, [rig]);

    await user.press(getButton('Edit rig'));

    expect(screen).toHavePathname(`/rigs/${rig.id}/edit`);
  });
});

describe('footnotes', () => {
  it('lists the notes as not checked', async () => {
    await renderResult({ minRamGb: 16, notes: 'SSD required' });

    expect(screen.getByText('Not checked')).toBeOnTheScreen();
    expect(screen.getByText('SSD required')).toBeOnTheScreen();
  });

  it('says once that scores are estimates', async () => {
    await renderResult({ minCpu: 'Core i5-8400', minGpu: 'GTX 1070' });

    expect(screen.getAllByText(/estimates/)).toHaveLength(1);
  });
});

describe('sharing', () => {
  it('shares the result of the selected rig as text', async () => {
    const { user, device } = await renderResult({ title: 'Night Circuit', minRamGb: 16 }, [DESKTOP, LAPTOP]);
    await user.press(getTab('Old laptop'));

    await user.press(getButton('Share result'));

    expect(device.state.sharedTexts).toEqual([
      expect.stringContaining('Night Circuit · Old laptop\nDoes not meet'),
    ]);
  });

  it('reports a share sheet that fails to open', async () => {
    const { user, device } = await renderResult({ minRamGb: 16 });
    jest.spyOn(device.services.sharing, 'shareText').mockRejectedValue(new Error('Simulated share failure'));

    await user.press(getButton('Share result'));

    expect(screen.getByText("Couldn't open the share sheet. Try again.")).toBeOnTheScreen();
  });
});

it('shows the not-found screen for an unknown profile id', async () => {
  await renderApp({ path: '/profiles/missing' });

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
