import { screen } from '@testing-library/react-native';

import { readStoredDocument } from '@/tests/support/device';
import { createProfile } from '@/tests/support/factories';
import { getButton, getField, getTab } from '@/tests/support/queries';

import { renderEditor } from './fixtures';

const MINIMUM_TEXT = `MINIMUM:
OS: Windows 10
Processor: Intel Core i5-8400
Memory: 12 GB RAM
Graphics: NVIDIA GeForce GTX 1060
Storage: 60 GB available space`;
const RECOMMENDED_TEXT = `RECOMMENDED:
Memory: 16 GB RAM
Graphics: NVIDIA GeForce RTX 3080`;
const STORE_PAGE_TEXT = `${MINIMUM_TEXT}\n${RECOMMENDED_TEXT}`;

const SAVED_PROFILE = createProfile({ minRamGb: 4, recommendedRamGb: 8, notes: 'Wait for a sale' });

async function pasteStorePage({ user, device }, text) {
  device.state.clipboard = { text };
  await user.press(getButton(/Paste from a store page/));
}

async function pickKnownGame(user, title) {
  await user.paste(getField('Title'), title.slice(0, -2).toLowerCase());
  await user.press(getButton(title));
}

describe('pasting a store page', () => {
  it('fills the form for review without saving it', async () => {
    const app = await renderEditor();

    await pasteStorePage(app, STORE_PAGE_TEXT);

    expect(screen.getByText('Filled in 7 fields. Please check.')).toBeOnTheScreen();
    expect(getField('Processor')).toHaveDisplayValue('Intel Core i5-8400');
    expect(readStoredDocument(app.device).profiles).toEqual([]);
  });

  it('shows no error for the title that is still empty', async () => {
    await pasteStorePage(await renderEditor(), STORE_PAGE_TEXT);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('saves both pasted tiers', async () => {
    const app = await renderEditor(SAVED_PROFILE);
    await pasteStorePage(app, STORE_PAGE_TEXT);

    await app.user.press(getButton('Save'));

    expect(readStoredDocument(app.device).profiles).toMatchObject([
      {
        minCpu: 'Intel Core i5-8400',
        minGpu: 'NVIDIA GeForce GTX 1060',
        minRamGb: 12,
        minStorageGb: 60,
        recommendedGpu: 'NVIDIA GeForce RTX 3080',
        recommendedRamGb: 16,
      },
    ]);
  });

  it.each([
    ['recommended', MINIMUM_TEXT, { minRamGb: 12, recommendedRamGb: 8 }],
    ['minimum', RECOMMENDED_TEXT, { minRamGb: 4, recommendedRamGb: 16 }],
  ])('keeps the %s tier when the text lacks it', async (_tierName, text, expected) => {
    const app = await renderEditor(SAVED_PROFILE);
    await pasteStorePage(app, text);

    await app.user.press(getButton('Save'));

    expect(readStoredDocument(app.device).profiles).toMatchObject([expected]);
  });

  it('accepts the second tier in a second paste', async () => {
    const app = await renderEditor();
    await pasteStorePage(app, MINIMUM_TEXT);

    await pasteStorePage(app, 'RECOMMENDED:\nMemory: 24 GB RAM');

    expect(getField('Memory')).toHaveDisplayValue('24');
  });

  it("keeps the first tier's notes after a second paste", async () => {
    const app = await renderEditor();
    await pasteStorePage(app, MINIMUM_TEXT);

    await pasteStorePage(app, RECOMMENDED_TEXT);

    expect(getField('Notes')).toHaveDisplayValue('OS: Windows 10');
  });

  it('shows the recommended tier when the text has no other', async () => {
    await pasteStorePage(await renderEditor(), RECOMMENDED_TEXT);

    expect(getTab('Recommended')).toBeSelected();
    expect(getField('Memory')).toHaveDisplayValue('16');
  });

  it('appends what cannot be checked to the typed notes', async () => {
    await pasteStorePage(await renderEditor(SAVED_PROFILE), STORE_PAGE_TEXT);

    expect(getField('Notes')).toHaveDisplayValue(/^Wait for a sale\s.*Windows 10/);
  });

  it('asks before discarding the pasted values', async () => {
    const app = await renderEditor();
    await pasteStorePage(app, STORE_PAGE_TEXT);

    await app.user.press(getButton('Close'));

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  it.each([
    ['an empty clipboard', ' \n', 'There is no text to paste. Copy it first.'],
    ['text without requirements', 'Buy now and save 20%', /^No requirements found/],
    ['text over the length limit', STORE_PAGE_TEXT.padEnd(50_001), /^That text is over 50,000 characters/],
  ])('reports %s and changes nothing', async (_description, text, message) => {
    await pasteStorePage(await renderEditor(SAVED_PROFILE), text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getField('Memory')).toHaveDisplayValue('4');
    expect(getField('Notes')).toHaveDisplayValue('Wait for a sale');
  });
});

describe('Undo', () => {
  it('restores both tiers and the notes', async () => {
    const app = await renderEditor(SAVED_PROFILE);
    await pasteStorePage(app, STORE_PAGE_TEXT);

    await app.user.press(getButton('Undo'));
    await app.user.press(getButton('Save'));

    expect(readStoredDocument(app.device).profiles).toEqual([SAVED_PROFILE]);
  });

  it('leaves no unsaved change', async () => {
    const app = await renderEditor(SAVED_PROFILE);
    await pasteStorePage(app, STORE_PAGE_TEXT);

    await app.user.press(getButton('Undo'));
    await app.user.press(getButton('Close'));

    expect(screen).toHavePathname('/');
  });

  it('keeps a note typed after the paste', async () => {
    const app = await renderEditor();
    await pasteStorePage(app, STORE_PAGE_TEXT);
    await app.user.paste(getField('Notes'), `${getField('Notes').props.value}\nHas co-op`);

    await app.user.press(getButton('Undo'));

    expect(getField('Notes')).toHaveDisplayValue('Has co-op');
  });

  it('keeps a saved note that the fill repeated', async () => {
    const { user } = await renderEditor(createProfile({ notes: 'SSD required' }));
    await pickKnownGame(user, 'Cyberpunk 2077');

    await user.press(getButton('Undo'));

    expect(getField('Notes')).toHaveDisplayValue('SSD required');
  });
});

describe('picking a known game', () => {
  it('fills the form and dates the requirements', async () => {
    const { user } = await renderEditor();

    await pickKnownGame(user, 'Cyberpunk 2077');

    expect(screen.getByText('Requirements as of 2026')).toBeOnTheScreen();
    expect(getField('Title')).toHaveDisplayValue('Cyberpunk 2077');
    expect(getField('Memory')).toHaveDisplayValue('12');
    expect(getField('Notes')).toHaveDisplayValue('SSD required');
  });

  it('gives a verdict with no typing beyond the title', async () => {
    const { user } = await renderEditor();
    await pickKnownGame(user, 'Cyberpunk 2077');

    await user.press(getButton('Save'));

    expect(screen.getByRole('heading', { name: 'Meets minimum' })).toBeOnTheScreen();
  });

  it('keeps nothing of the game picked before', async () => {
    const { user, device } = await renderEditor();
    await pickKnownGame(user, 'Cyberpunk 2077');

    await pickKnownGame(user, 'Vampire Survivors');
    await user.press(getButton('Save'));

    expect(readStoredDocument(device).profiles).toMatchObject([
      { title: 'Vampire Survivors', recommendedGpu: null, notes: '' },
    ]);
  });
});
