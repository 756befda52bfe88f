import '@/tests/support/nativeModules/installMocks';
import { failNextRead, failNextWrite } from '@/tests/support/nativeModules/asyncStorage';

import { storageService } from './storageService';

it('reads a written value', async () => {
  await storageService.setItem('document', '{}');

  expect(await storageService.getItem('document')).toBe('{}');
});

it('resolves null for a removed key', async () => {
  await storageService.setItem('document', '{}');

  await storageService.removeItem('document');

  expect(await storageService.getItem('document')).toBeNull();
});

it('rejects a failed read instead of reporting no data', async () => {
  await storageService.setItem('document', '{}');
  failNextRead(new Error('I/O error'));

  await expect(storageService.getItem('document')).rejects.toThrow('I/O error');
});

it('rejects a failed write', async () => {
  failNextWrite(new Error('Disk full'));

  await expect(storageService.setItem('document', '{}')).rejects.toThrow('Disk full');
});
