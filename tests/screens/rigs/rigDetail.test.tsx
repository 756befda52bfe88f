import { fireEvent, screen } from '@testing-library/react-native';

import { createDeviceWith, readStoredDocument } from '@/tests/support/device';
import {
  createComponent,
  createCpu,
  createDocument,
  createDrive,
  createRam,
  createRig,
} from '@/tests/support/factories';
import { getButton } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

import { getHeading, listTexts } from './helpers';

function renderDetail(components = []) {
  const rig = createRig({ id: 'desk', photoFileName: 'desk.jpg', components });
  const device = createDeviceWith(createDocument({ rigs: [rig] }));
  device.state.photoFiles.set('desk.jpg', '/9j/desk');
  return renderApp({ path: '/rigs/desk', device });
}

describe('specs', () => {
  it('totals memory and storage over capacity and quantity', async () => {
    await renderDetail([createRam(16, 2), createRam(8), createDrive(1000, 2), createDrive(500)]);

    expect(screen.getByText('40 GB')).toBeOnTheScreen();
    expect(screen.getByText('2,500 GB')).toBeOnTheScreen();
  });

  it('lists each component under its section', async () => {
    await renderDetail([createComponent('mouse', 'G305'), createCpu('Ryzen 5 5600X')]);

    const expectedTexts = ['Hardware', 'Ryzen 5 5600X', 'Peripherals', 'G305'];
    expect(listTexts(/^(Hardware|Peripherals|G305|Ryzen 5 5600X)$/)).toEqual(expectedTexts);
  });

  it('leads to the editor from a rig without components', async () => {
    const { user } = await renderDetail();

    await user.press(getButton('Add component'));

    expect(screen).toHavePathname('/rigs/desk/edit');
  });

  it('uncovers the placeholder when the photo file fails to load', async () => {
    await renderDetail();

    fireEvent(screen.getByLabelText('Photo of Desk PC'), 'error', { nativeEvent: { error: 'ENOENT' } });

    expect(screen.queryByLabelText('Photo of Desk PC')).not.toBeOnTheScreen();
    expect(getHeading('Desk PC')).toBeOnTheScreen();
  });
});

describe('tap to copy', () => {
  const cpu = createCpu('Ryzen 5 5600X', { manufacturer: 'AMD' });

  it('copies the manufacturer and name of the tapped row', async () => {
    const { user, device } = await renderDetail([cpu]);

    await user.press(getButton(/Ryzen 5 5600X/));

    expect(device.state.clipboard.text).toBe('AMD Ryzen 5 5600X');
    expect(screen.getByText('Copied AMD Ryzen 5 5600X')).toBeOnTheScreen();
  });

  it('reports a clipboard failure', async () => {
    const { user, device } = await renderDetail([cpu]);
    jest.spyOn(device.services.sharing, 'copyText').mockRejectedValue(new Error('Clipboard unavailable'));

    await user.press(getButton(/Ryzen 5 5600X/));

    expect(screen.getByText("Couldn't copy. Try again.")).toBeOnTheScreen();
  });
});

describe('delete', () => {
  async function openDeleteDialog() {
    const app = await renderDetail();
    await app.user.press(getButton('More actions for Desk PC'));
    await app.user.press(getButton('Delete rig'));
    return app;
  }

  it('removes the rig and its photo file after confirmation', async () => {
    const { user, device } = await openDeleteDialog();

    await user.press(getButton('Delete'));

    expect(screen.getByText('No rigs yet')).toBeOnTheScreen();
    expect(readStoredDocument(device).rigs).toEqual([]);
    expect(device.state.photoFiles.size).toBe(0);
  });

  it('keeps the rig when the confirmation is cancelled', async () => {
    const { user, device } = await openDeleteDialog();

    await user.press(getButton('Cancel'));

    expect(getHeading('Desk PC')).toBeOnTheScreen();
    expect(readStoredDocument(device).rigs).toHaveLength(1);
  });

  it('keeps the rig and its photo file when the write fails', async () => {
    const { user, device } = await openDeleteDialog();
    device.outcomes.storageWrite = 'failed';

    await user.press(getButton('Delete'));

    expect(screen.getByText(/^Couldn't save\. Nothing was changed/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/rigs/desk');
    expect(device.state.photoFiles.has('desk.jpg')).toBe(true);
  });
});

describe('not found', () => {
  it.each(['/rigs/deleted', '/rigs/deleted/edit', '/unknown'])('leads home from %s', async (path) => {
    const { user } = await renderApp({ path });
    expect(getHeading('Nothing here')).toBeOnTheScreen();

    await user.press(getButton('Go to your rigs'));

    expect(screen.getByText('No rigs yet')).toBeOnTheScreen();
  });
});
