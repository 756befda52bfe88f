import { screen } from '@testing-library/react-native';

import { readStoredDocument } from '@/tests/support/device';
import { createDocument, createProfile } from '@/tests/support/factories';
import { getButton, getField, getTab } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

import { DESKTOP, LAPTOP, renderProfileList } from './fixtures';

const PUZZLE_GAME = createProfile({ title: 'Café Cascade', minRamGb: 4, recommendedRamGb: 16 });
const ACTION_GAME = createProfile({ title: 'Iron Meridian', minGpu: 'GeForce GTX 1070', minRamGb: 12 });
const RACING_GAME = createProfile({ title: 'Night Circuit', minGpu: 'GeForce RTX 4080' });
const PROFILES = [PUZZLE_GAME, ACTION_GAME, RACING_GAME];

const getRow = ({ title }) => getButton(new RegExp(`^${title}`));
const createProfiles = (length) =>
  Array.from({ length }, (_, index) => createProfile({ title: `Game ${index}` }));

async function searchGames(user, query) {
  await user.press(getButton('Search games'));
  await user.paste(getField('Search games'), query);
}

async function openDeleteDialog(user, { title }) {
  await user.press(getButton(`More actions for ${title}`));
  await user.press(getButton('Delete'));
}

describe('without profiles', () => {
  it('asks for the requirements of a game', async () => {
    await renderProfileList([]);

    expect(screen.getByText('Add the minimum requirements of a game or program')).toBeOnTheScreen();
  });

  it('opens the editor from the add button', async () => {
    const { user } = await renderProfileList([]);

    await user.press(getButton('Add game or program'));

    expect(screen.getByRole('heading', { name: 'New requirements' })).toBeOnTheScreen();
  });
});

describe('without a rig', () => {
  it('lists each profile with its summary and no verdict', async () => {
    await renderProfileList([ACTION_GAME], []);

    expect(getRow(ACTION_GAME)).toHaveTextContent('Iron MeridianGTX 1070 · 12 GB');
  });

  it('offers to add a rig', async () => {
    const { user } = await renderProfileList([ACTION_GAME], []);

    await user.press(getButton(/Add a rig to see verdicts/));

    expect(screen.getByRole('heading', { name: 'New rig' })).toBeOnTheScreen();
  });
});

describe('verdicts', () => {
  it('shows the verdict of every profile', async () => {
    await renderProfileList(PROFILES);

    expect(getRow(PUZZLE_GAME)).toHaveTextContent(/Meets recommended/);
    expect(getRow(ACTION_GAME)).toHaveTextContent(/Meets minimum/);
    expect(getRow(RACING_GAME)).toHaveTextContent(/Does not meet/);
  });

  it('does not count an undecided game as one that runs', async () => {
    await renderProfileList([...PROFILES, createProfile({ title: 'No requirements' })]);

    expect(screen.getByText('Runs 2 of 4 games')).toBeOnTheScreen();
  });

  it('follows the selected rig', async () => {
    const { user } = await renderProfileList(PROFILES, [DESKTOP, LAPTOP]);

    await user.press(getTab('Old laptop'));

    expect(screen.getByText('Runs 1 of 3 games')).toBeOnTheScreen();
    expect(getRow(ACTION_GAME)).toHaveTextContent(/Below the minimum: Graphics card, Memory/);
  });

  it('starts with the rig whose detail opened the list', async () => {
    const document = createDocument({ rigs: [DESKTOP, LAPTOP], profiles: PROFILES });
    const { user } = await renderApp({ path: `/rigs/${LAPTOP.id}`, document });

    await user.press(getButton('Compare'));

    expect(getTab('Old laptop')).toBeSelected();
  });

  it('opens a result for the selected rig', async () => {
    const { user } = await renderProfileList(PROFILES, [DESKTOP, LAPTOP]);
    await user.press(getTab('Old laptop'));

    await user.press(getRow(ACTION_GAME));

    expect(screen.getByRole('heading', { name: 'Does not meet' })).toBeOnTheScreen();
  });
});

describe('upgrade advice', () => {
  it('names the part whose upgrade adds the most games', async () => {
    await renderProfileList(PROFILES);

    expect(getButton('A new graphics card would add 1 more')).toBeOnTheScreen();
  });

  it('promises no game that a second part also blocks', async () => {
    await renderProfileList([ACTION_GAME], [LAPTOP]);

    expect(getButton('Graphics card holds back 1 game')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('filters by title, ignoring case and accents', async () => {
    const { user } = await renderProfileList(PROFILES);

    await searchGames(user, 'CAFE');

    expect(getRow(PUZZLE_GAME)).toHaveTextContent(/Meets recommended/);
    expect(screen.queryByText('Iron Meridian')).not.toBeOnTheScreen();
  });

  it('says when no title matches', async () => {
    const { user } = await renderProfileList(PROFILES);

    await searchGames(user, 'zzz');

    expect(screen.getByText('No game found')).toBeOnTheScreen();
  });

  it('lists every profile again once closed', async () => {
    const { user } = await renderProfileList(PROFILES);
    await searchGames(user, 'night');

    await user.press(getButton('Close search'));

    expect(screen.getAllByRole('button', { name: /^More actions/ })).toHaveLength(3);
  });
});

describe('row menu', () => {
  it('shows an edit in the list after saving it', async () => {
    const { user } = await renderProfileList(PROFILES);
    await user.press(getButton('More actions for Iron Meridian'));
    await user.press(getButton('Edit'));
    await user.paste(getField('Memory'), '64');

    await user.press(getButton('Save'));

    expect(getRow(ACTION_GAME)).toHaveTextContent(/Does not meet/);
  });

  it('deletes a profile after confirmation', async () => {
    const { user, device } = await renderProfileList(PROFILES);
    await openDeleteDialog(user, ACTION_GAME);

    await user.press(getButton('Delete'));

    expect(screen.getByText('Runs 1 of 2 games')).toBeOnTheScreen();
    expect(readStoredDocument(device).profiles).toEqual([PUZZLE_GAME, RACING_GAME]);
  });

  it('keeps a profile when its deletion is cancelled', async () => {
    const { user, device } = await renderProfileList(PROFILES);
    await openDeleteDialog(user, ACTION_GAME);

    await user.press(getButton('Cancel'));

    expect(getRow(ACTION_GAME)).toBeOnTheScreen();
    expect(readStoredDocument(device).profiles).toEqual(PROFILES);
  });

  it('reports a deletion that cannot be written', async () => {
    const { user, device } = await renderProfileList(PROFILES);
    await openDeleteDialog(user, ACTION_GAME);
    device.outcomes.storageWrite = 'failed';

    await user.press(getButton('Delete'));

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Delete Iron Meridian?' })).toBeOnTheScreen();
  });
});

describe('profile limit', () => {
  it('allows the 300th profile', async () => {
    await renderProfileList(createProfiles(299));

    expect(getButton('Add game or program')).toBeEnabled();
  });

  it('suggests deleting a game when a search of a full list finds nothing', async () => {
    const { user } = await renderProfileList(createProfiles(300));

    await searchGames(user, 'zzz');

    expect(screen.getByText(/delete a game to make room/)).toBeOnTheScreen();
  });

  it('disables adding at 300 profiles and names the limit', async () => {
    await renderProfileList(createProfiles(300));

    expect(getButton('Add game or program')).toBeDisabled();
    expect(screen.getByText('Limit of 300 games reached')).toBeOnTheScreen();
  });
});
