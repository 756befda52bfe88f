import { Share, type View } from 'react-native';

import '@/tests/support/nativeModules/installMocks';
import { createCodedError } from '@/tests/support/nativeModules/createCodedError';
import { getClipboardContent } from '@/tests/support/nativeModules/expoClipboard';
import { File } from '@/tests/support/nativeModules/expoFileSystem';
import { getSharedUris, shareAsync } from '@/tests/support/nativeModules/expoSharing';
import {
  addFile,
  CACHE_URI,
  listFileUris,
  readBytes,
  readText,
} from '@/tests/support/nativeModules/memoryFileSystem';
import { CAPTURED_PNG } from '@/tests/support/nativeModules/viewShot';

import { sharingService } from './sharingService';

const viewRef = { current: {} as View };

it('shares text as the message', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: Share.sharedAction });

  await sharingService.shareText('Desk PC');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'Desk PC' });
});

describe('shareJsonFile', () => {
  it('shares a JSON file under the given name', async () => {
    await sharingService.shareJsonFile('rigs.json', '{}');

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/rigs\.json$/), {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('keeps each shared file readable for a late receiver', async () => {
    await sharingService.shareJsonFile('rigs.json', 'first');
    await sharingService.shareJsonFile('rigs.json', 'second');

    expect(getSharedUris().map(readText)).toEqual(['first', 'second']);
  });

  it.each(['../../../documents/rigs.json', 'AM4/AM5 [old].json', '自作 PC #1.json'])(
    'shares %s from the cache',
    async (fileName) => {
      await sharingService.shareJsonFile(fileName, '{}');

      expect(getSharedUris()).toEqual([expect.stringContaining(`${CACHE_URI}/shared/`)]);
    },
  );

  it('does not open the share sheet when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('Disk full');
    });

    await expect(sharingService.shareJsonFile('rigs.json', '{}')).rejects.toThrow('Disk full');

    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('rejects when the share sheet does not open', async () => {
    shareAsync.mockRejectedValueOnce(createCodedError('ERR_SHARING_IN_PROGRESS'));

    await expect(sharingService.shareJsonFile('rigs.json', '{}')).rejects.toThrow('ERR_SHARING_IN_PROGRESS');
  });
});

describe('shareImage', () => {
  it('shares a PNG file under the given name', async () => {
    await sharingService.shareImage(viewRef, 'desk.png');

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/desk\.png$/), {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  });

  it('writes the bytes of the capture', async () => {
    await sharingService.shareImage(viewRef, 'desk.png');

    expect(getSharedUris().map(readBytes)).toEqual([Uint8Array.from(CAPTURED_PNG)]);
  });

  it('rejects an unmounted view and leaves no file', async () => {
    await expect(sharingService.shareImage({ current: null }, 'desk.png')).rejects.toThrow('viewRef');

    expect(listFileUris(CACHE_URI)).toEqual([]);
  });
});

describe('deleteSharedFiles', () => {
  it('deletes shared files and no other cache file', async () => {
    const pendingPhotoUri = addFile(`${CACHE_URI}/ImagePicker/pending.jpg`, '');
    await sharingService.shareJsonFile('rigs.json', '{}');
    await sharingService.shareImage(viewRef, 'desk.png');

    await sharingService.deleteSharedFiles();

    expect(listFileUris(CACHE_URI)).toEqual([pendingPhotoUri]);
  });

  it('resolves when nothing was shared', async () => {
    await expect(sharingService.deleteSharedFiles()).resolves.toBeUndefined();
  });
});

describe('clipboard', () => {
  it('reads copied text', async () => {
    await sharingService.copyText('GeForce RTX 3060');

    expect(await sharingService.readClipboardText()).toBe('GeForce RTX 3060');
  });

  it('copies a capture as base64 without a data URI prefix', async () => {
    await sharingService.copyImage(viewRef);

    expect(getClipboardContent()).toEqual({ imageBase64: CAPTURED_PNG.toString('base64') });
  });

  it('reads an empty string when the clipboard holds no text', async () => {
    await sharingService.copyImage(viewRef);

    expect(await sharingService.readClipboardText()).toBe('');
  });
});
