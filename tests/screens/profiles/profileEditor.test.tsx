import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { readStoredDocument } from '@/tests/support/device';
import { createProfile } from '@/tests/support/factories';
import { getButton, getField, getTab } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

import { renderEditor, renderProfileList } from './fixtures';

const SAVED_PROFILE = createProfile({ title: 'Iron Meridian', minRamGb: 12, recommendedRamGb: 16 });

async function fillFields(user, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await user.paste(getField(label), text);
}

describe('saving', () => {
  it('stores both tiers and the notes', async () => {
    const { user, device } = await renderEditor();
    await fillFields(user, { Title: 'Night Circuit', Notes: 'SSD' });
    await fillFields(user, {
      Processor: 'i5-8400',
      'Graphics card': 'GTX 1060',
      Memory: '12',
      'Free storage': '60,5',
    });
    await user.press(getTab('Recommended'));
    await fillFields(user, {
      Processor: 'i7-9700',
      'Graphics card': 'RTX 2070',
      Memory: '16',
      'Free storage': '70',
    });

    await user.press(getButton('Save'));

    expect(readStoredDocument(device).profiles).toEqual([
      {
        id: expect.any(String),
        title: 'Night Circuit',
        minCpu: 'i5-8400',
        minGpu: 'GTX 1060',
        minRamGb: 12,
        minStorageGb: 60.5,
        recommendedCpu: 'i7-9700',
        recommendedGpu: 'RTX 2070',
        recommendedRamGb: 16,
        recommendedStorageGb: 70,
        notes: 'SSD',
      },
    ]);
  });

  it('leads from the result of a new profile back to the list', async () => {
    const { user } = await renderProfileList([]);
    await user.press(getButton('Add game or program'));
    await fillFields(user, { Title: 'Night Circuit', Memory: '16' });
    await user.press(getButton('Save'));

    await user.press(getButton('Back'));

    expect(screen.getByRole('heading', { name: 'Runs 1 of 1 game' })).toBeOnTheScreen();
  });

  it('keeps a profile across a restart', async () => {
    const { user, device } = await renderEditor();
    await fillFields(user, { Title: 'Night Circuit', Memory: '16' });
    await user.press(getButton('Save'));

    screen.unmount();
    await renderApp({ path: '/profiles', device });

    expect(getButton(/^Night Circuit/)).toHaveTextContent(/Meets minimum/);
  });

  it('changes only the edited field of a saved profile', async () => {
    const { user, device } = await renderEditor(SAVED_PROFILE);
    await user.clear(getField('Memory'));

    await user.press(getButton('Save'));

    expect(readStoredDocument(device).profiles).toEqual([{ ...SAVED_PROFILE, minRamGb: null }]);
  });

  it('reports a failed write and keeps the typed text', async () => {
    const { user, device } = await renderEditor();
    await user.paste(getField('Title'), 'Night Circuit');
    device.outcomes.storageWrite = 'failed';

    await user.press(getButton('Save'));

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(getField('Title')).toHaveDisplayValue('Night Circuit');
  });

  it('writes once for a double tap on Save', async () => {
    const { user, device } = await renderEditor();
    await user.paste(getField('Title'), 'Night Circuit');
    let resolveWrite;
    const pendingWrite = new Promise<void>((resolve) => (resolveWrite = resolve));
    const setItem = jest.spyOn(device.services.storage, 'setItem').mockReturnValueOnce(pendingWrite);

    await user.press(getButton('Save'));
    await user.press(getButton('Save'));
    await act(async () => resolveWrite());

    expect(setItem).toHaveBeenCalledTimes(1);
  });
});

describe('validation', () => {
  it.each([
    ['Title', "This can't be empty", '  '],
    ['Graphics card', 'Use at most 300 characters', 'x'.repeat(301)],
    ['Memory', 'Enter more than 0', '0'],
    ['Free storage', 'Remove the separator', '1,000'],
    ['Notes', 'Use at most 500 characters', 'x'.repeat(501)],
  ])('rejects an invalid %s with "%s"', async (label, message, text) => {
    const { user, device } = await renderEditor(SAVED_PROFILE);
    await user.paste(getField(label), text);

    await user.press(getButton('Save'));

    expect(screen.getByRole('alert')).toHaveTextContent(message, { exact: false });
    expect(readStoredDocument(device).profiles).toEqual([SAVED_PROFILE]);
  });

  it('switches to the hidden tier that has the error', async () => {
    const { user } = await renderEditor(SAVED_PROFILE);
    await user.press(getTab('Recommended'));
    await user.paste(getField('Memory'), 'lots');
    await user.press(getTab('Minimum'));

    await user.press(getButton('Save'));

    expect(getTab('Recommended')).toBeSelected();
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
  });

  it('clears an error once the value is corrected', async () => {
    const { user } = await renderEditor();
    await user.press(getButton('Save'));

    await user.paste(getField('Title'), 'Night Circuit');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('part fields', () => {
  it('fills the field with a picked suggestion', async () => {
    const { user } = await renderEditor();
    await user.paste(getField('Processor'), '5800x3d');

    await user.press(getButton(/^Ryzen 7 5800X3D,/));

    expect(getField('Processor')).toHaveDisplayValue('Ryzen 7 5800X3D');
  });

  it('completes only the last alternative', async () => {
    const { user } = await renderEditor();
    await user.paste(getField('Graphics card'), 'GTX 1070 or rx 5700 x');

    await user.press(getButton(/^Radeon RX 5700 XT,/));

    expect(getField('Graphics card')).toHaveDisplayValue('GTX 1070 or Radeon RX 5700 XT');
  });

  it.each([
    ['gtx1070 or RX 5700 XT, DirectX 12', 'GeForce GTX 1070, Radeon RX 5700 XT, DirectX 12'],
    ['Integrated graphics', 'Any model'],
  ])('shows what it recognizes in "%s"', async (minGpu, expected) => {
    await renderEditor(createProfile({ minGpu }));

    expect(screen.getByLabelText(`Recognized: ${expected}`)).toBeOnTheScreen();
  });

  it.each([
    ['Frobnitz Turbo', 'Not recognized. Check this one manually.'],
    ['GTX 1070 or Radeon RX 9999', 'A model in this line is not in the catalog.'],
  ])('says what it does not recognize in "%s"', async (minGpu, expected) => {
    await renderEditor(createProfile({ minGpu }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('closes without confirmation when nothing changed', async () => {
    const { user } = await renderEditor(SAVED_PROFILE);
    await user.press(getTab('Recommended'));

    await user.press(getButton('Close'));

    expect(screen).toHavePathname('/');
  });

  it('asks before system back navigation discards a change', async () => {
    const { user } = await renderEditor(SAVED_PROFILE);
    await user.paste(getField('Memory'), '24');

    act(() => router.back());

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  it('keeps the change on "Keep editing"', async () => {
    const { user } = await renderEditor(SAVED_PROFILE);
    await user.paste(getField('Memory'), '24');
    await user.press(getButton('Close'));

    await user.press(getButton('Keep editing'));

    expect(getField('Memory')).toHaveDisplayValue('24');
  });

  it('closes without storing the change on "Discard"', async () => {
    const { user, device } = await renderEditor(SAVED_PROFILE);
    await user.paste(getField('Memory'), '24');
    await user.press(getButton('Close'));

    await user.press(getButton('Discard'));

    expect(screen).toHavePathname('/');
    expect(readStoredDocument(device).profiles).toEqual([SAVED_PROFILE]);
  });

  it('returns to the list after deleting a profile with unsaved changes', async () => {
    const { user } = await renderProfileList([SAVED_PROFILE]);
    await user.press(getButton(/^Iron Meridian/));
    await user.press(getButton('Edit requirements'));
    await user.paste(getField('Memory'), '24');
    await user.press(getButton('Delete requirements'));

    await user.press(getButton('Delete'));

    expect(screen.getByText('Add the minimum requirements of a game or program')).toBeOnTheScreen();
  });
});

it('shows the not-found screen for an unknown profile id', async () => {
  await renderApp({ path: '/profiles/missing/edit' });

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
