const truncateDocument = (document) => JSON.stringify(document).slice(0, 200);

const recordBackup = (changes) => (document) => ({
  ...document,
  settings: {
    ...document.settings,
    lastBackupAt: '2027-01-08T18:20:00.000Z',
    lastBackupMethod: 'directory',
    lastBackupScope: 'all',
    ...changes,
  },
});

/** A file with one rig that is on the phone, one new rig with a broken photo, and one more. */
function createImportText({ rigs, profiles }, updatedAt = rigs[0].updatedAt) {
  return JSON.stringify({
    formatVersion: 1,
    exportedAt: '2027-01-02T10:00:00.000Z',
    rigs: [
      { ...rigs[0], updatedAt },
      { ...rigs[1], id: 'laptop', name: 'Work laptop', photoBase64: 'broken' },
      { ...rigs[1], id: 'retro', name: 'Retro build' },
    ],
    requirementProfiles: profiles
      .slice(0, 6)
      .map((profile, index) => (index < 4 ? { ...profile, id: `new-${index}` } : profile)),
  });
}

const importText = (app, text) => app.chooseFile(app.t('backup.importFile'), text);

export const BACKUP_SCENES = {
  'backup-empty': { path: '/backup', prepare: (document) => ({ ...document, rigs: [], profiles: [] }) },
  backup: { path: '/backup', prepare: recordBackup({}) },
  'backup-outdated': {
    path: '/backup',
    prepare: recordBackup({ lastBackupMethod: 'share', lastBackupScope: 'rig', hasChangedSinceBackup: true }),
  },
  'backup-denied': {
    path: '/backup',
    async act(app) {
      await app.setOutcomes({ directory: 'denied' });
      await app.tapButton(app.t('backup.saveToFolder'));
    },
  },
  import: { path: '/backup', act: (app, document) => importText(app, createImportText(document)) },
  'import-older': {
    path: '/backup',
    act: (app, document) => importText(app, createImportText(document, '2026-01-01T00:00:00.000Z')),
  },
  'import-invalid': { path: '/backup', act: (app) => importText(app, 'A shopping list') },
  'import-newer': { path: '/backup', act: (app) => importText(app, '{"formatVersion":2}') },
  recovery: { prepare: truncateDocument },
  'recovery-newer': { prepare: (document) => ({ ...document, version: 2 }) },
  'recovery-start-over': {
    prepare: truncateDocument,
    act: (app) => app.tapButton(app.t('recovery.startOver')),
  },
  'recovery-kept-copy': {
    prepare: truncateDocument,
    async act(app) {
      await app.tapButton(app.t('recovery.startOver'));
      await app.page.getByRole('dialog').getByRole('button').first().click();
      await app.tapButton(app.t('backup.title'));
      await app.tapRow(app.t('recovery.copyTitle'));
    },
  },
  crash: {
    prepare: (document) => ({ ...document, rigs: [{ ...document.rigs[0], photoFileName: 'missing.jpg' }] }),
    async act(app, { rigs }) {
      app.expectedError = 'Simulated render error';
      await app.page.evaluate((message) => {
        globalThis.rigfolioDev.services.photos.getPhotoUri = () => {
          throw new Error(message);
        };
      }, app.expectedError);
      await app.tapRow(rigs[0].name);
    },
  },
};
