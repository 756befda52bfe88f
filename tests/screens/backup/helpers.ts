import { createDeviceWithPhotos, setPickedFile } from '@/tests/support/backupFactories';
import { getButton } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

export async function openBackupScreen(device = createDeviceWithPhotos()) {
  const app = await renderApp({ device });
  await app.user.press(getButton('Backup & transfer'));
  return app;
}

/** Opens Backup & transfer on `device` and picks a file that holds `content`. */
export async function openImport(content, device = createDeviceWithPhotos(), encoding = 'utf8') {
  setPickedFile(device, content, encoding);
  const app = await openBackupScreen(device);
  await app.user.press(getButton(/^Import a file/));
  return app;
}
