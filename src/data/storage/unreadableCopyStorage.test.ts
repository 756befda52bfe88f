import { createFakeDevice } from '@/dev/fakes/createFakeDevice';
import { rejectReads } from '@/tests/support/rejectReads';

import { UNREADABLE_DOCUMENT_KEY } from './storageKeys';
import { readUnreadableCopy, removeUnreadableCopy, writeUnreadableCopy } from './unreadableCopyStorage';

const INVALID_FAILURE = { status: 'invalid', rawText: 'second' };

let storage;
let storedValues;

beforeEach(() => {
  const device = createFakeDevice();
  storage = device.services.storage;
  storedValues = device.state.storedValues;
});

describe('writeUnreadableCopy', () => {
  it.each([
    ['stores the raw text', null, INVALID_FAILURE, 'second'],
    ['appends to an earlier copy', 'first', INVALID_FAILURE, 'first\nsecond'],
    ['does not append the same text twice', 'first\nsecond', INVALID_FAILURE, 'first\nsecond'],
    ['writes an empty marker when there is no text', null, { status: 'read_failed' }, ''],
    ['keeps an earlier copy when there is no text', 'first', { status: 'read_failed' }, 'first'],
  ])('%s', async (_name, earlierCopy, failure, expectedCopy) => {
    if (earlierCopy !== null) await storage.setItem(UNREADABLE_DOCUMENT_KEY, earlierCopy);

    expect(await writeUnreadableCopy(storage, failure)).toBe(true);
    expect(await storage.getItem(UNREADABLE_DOCUMENT_KEY)).toBe(expectedCopy);
  });

  it('uses another key instead of growing a value past the 2 MB that Android can read', async () => {
    const texts = ['語', '字', '本'].map((character) => character.repeat(300_000));

    for (const rawText of texts) await writeUnreadableCopy(storage, { status: 'invalid', rawText });

    expect([...storedValues.values()].map((text) => Buffer.byteLength(text))).toEqual([1_800_001, 900_000]);
  });

  it('succeeds when the earlier copy cannot be read, and keeps both texts', async () => {
    await storage.setItem(UNREADABLE_DOCUMENT_KEY, 'first');
    const getItemSpy = rejectReads(storage, UNREADABLE_DOCUMENT_KEY);

    expect(await writeUnreadableCopy(storage, INVALID_FAILURE)).toBe(true);

    getItemSpy.mockRestore();
    expect(await readUnreadableCopy(storage)).toBe('first\nsecond');
  });

  it.each(['getItem', 'setItem'])(
    'resolves false and changes nothing when every %s rejects',
    async (methodName) => {
      await storage.setItem(UNREADABLE_DOCUMENT_KEY, 'first');
      jest.spyOn(storage, methodName).mockRejectedValue(new Error('I/O error'));

      expect(await writeUnreadableCopy(storage, INVALID_FAILURE)).toBe(false);
      expect([...storedValues]).toEqual([[UNREADABLE_DOCUMENT_KEY, 'first']]);
    },
  );
});

describe('readUnreadableCopy', () => {
  it('resolves null when there is no copy', async () => {
    expect(await readUnreadableCopy(storage)).toBeNull();
  });

  it('resolves an empty string for a copy that cannot be read', async () => {
    rejectReads(storage, UNREADABLE_DOCUMENT_KEY);

    expect(await readUnreadableCopy(storage)).toBe('');
  });

  it('resolves the text that follows a copy that cannot be read', async () => {
    rejectReads(storage, UNREADABLE_DOCUMENT_KEY);
    await writeUnreadableCopy(storage, INVALID_FAILURE);

    expect(await readUnreadableCopy(storage)).toBe('second');
  });
});

describe('removeUnreadableCopy', () => {
  it('removes every copy, readable or not', async () => {
    await storage.setItem(UNREADABLE_DOCUMENT_KEY, 'first');
    rejectReads(storage, UNREADABLE_DOCUMENT_KEY);
    await writeUnreadableCopy(storage, INVALID_FAILURE);

    await removeUnreadableCopy(storage);

    expect([...storedValues]).toEqual([]);
  });
});
