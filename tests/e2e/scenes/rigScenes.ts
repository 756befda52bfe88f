import { createJpeg } from '../support/createJpeg';

const REPORT =
  'CPU: 5800x3d\nGPU: RTX 3070\nRAM: 2x16GB\nMobo: B550 AORUS ELITE\nSSD: Samsung 980 Pro 2TB\nMonitor: LG 27GP850 165Hz\nHeadset: Kopfh\uFFFDrer';

const getDetailPath = ({ rigs }) => `/rigs/${rigs[0].id}`;
const getEditorPath = (document) => `${getDetailPath(document)}/edit`;
const removeRigs = (document) => ({ ...document, rigs: [] });

async function openMenu(app, { rigs }) {
  await app.tapButton(app.t('common.moreActions', { name: rigs[0].name }));
}

const openMenuItem = (key) => async (app, document) => {
  await openMenu(app, document);
  await app.tapButton(app.t(key));
};

const openShareFormat = (format) => async (app) => {
  await app.tapButton(app.t('common.share'));
  await app.tapTab(app.t(`share.format.${format}`));
};

async function openComponentForm(app, type) {
  await app.tapButton(app.t('rigEditor.addComponent'));
  await app.selectOption(app.t('componentForm.type'), type);
}

async function addPhoto(app) {
  await app.chooseFile(app.t('photo.add'), await createJpeg(app.page));
  await app.getButton(app.t('photo.change')).waitFor();
}

async function restartWithDraft(app) {
  await app.getField(app.t('rigEditor.name')).fill('Attic PC');
  await app.page.reload();
}

export const RIG_SCENES = {
  'home-empty': { prepare: removeRigs },
  home: {},
  'home-full': {
    prepare: (document) => ({
      ...document,
      rigs: [...document.rigs, { ...document.rigs[0], id: 'third', components: [] }].slice(0, 3),
    }),
  },
  'home-draft': {
    path: '/rigs/new',
    async act(app) {
      await restartWithDraft(app);
      await app.open('/');
    },
  },
  'not-found': { path: '/rigs/unknown' },
  detail: { path: getDetailPath },
  'detail-scrolled': {
    path: getDetailPath,
    scrollToKey: 'rig.copyHint',
  },
  'detail-empty': {
    path: getDetailPath,
    prepare: (document) => ({ ...document, rigs: [{ ...document.rigs[0], components: [] }] }),
  },
  'detail-photo': {
    path: getDetailPath,
    async act(app) {
      await app.tapButton(app.t('rig.edit'));
      await addPhoto(app);
      await app.tapButton(app.t('common.save'));
    },
  },
  'detail-copied': { path: getDetailPath, act: (app) => app.tapRow(app.t('componentType.cpu')) },
  'detail-menu': { path: getDetailPath, act: openMenu },
  'detail-widget': { path: getDetailPath, act: openMenuItem('rig.setAsWidget') },
  'detail-export': { path: getDetailPath, act: openMenuItem('rig.export') },
  'detail-delete': { path: getDetailPath, act: openMenuItem('rig.delete') },
  'share-text': { path: getDetailPath, act: openShareFormat('text') },
  'share-markdown': { path: getDetailPath, act: openShareFormat('markdown') },
  'share-bbcode': { path: getDetailPath, act: openShareFormat('bbcode') },
  'share-image': { path: getDetailPath, act: openShareFormat('image') },
  'editor-new': { path: '/rigs/new' },
  'editor-invalid': { path: '/rigs/new', act: (app) => app.tapButton(app.t('common.save')) },
  editor: { path: getEditorPath },
  'editor-reorder': {
    path: getEditorPath,
    async act(app) {
      await app.scrollTo(app.getButton(app.t('rigEditor.reorder')));
      await app.tapButton(app.t('rigEditor.reorder'));
    },
  },
  'editor-restored': { path: getEditorPath, act: restartWithDraft },
  'editor-discard': {
    path: getEditorPath,
    async act(app) {
      await app.getField(app.t('rigEditor.name')).fill('Attic PC');
      await app.tapButton(app.t('common.close'));
    },
  },
  'editor-write-failed': {
    path: getEditorPath,
    async act(app) {
      await app.setOutcomes({ storageWrite: 'failed' });
      await app.getField(app.t('rigEditor.name')).fill('Attic PC');
      await app.tapButton(app.t('common.save'));
    },
  },
  'editor-photo-menu': {
    path: getEditorPath,
    async act(app) {
      await addPhoto(app);
      await app.tapButton(app.t('photo.change'));
    },
  },
  'editor-photo-denied': {
    path: getEditorPath,
    async act(app) {
      await app.setOutcomes({ gallery: 'denied' });
      await app.tapButton(app.t('photo.add'));
    },
  },
  'component-ram': { path: getEditorPath, act: (app, { rigs }) => app.tapRow(rigs[0].components[2].name) },
  'component-storage': {
    path: getEditorPath,
    act: (app, { rigs }) => app.tapRow(rigs[0].components[4].name),
  },
  'component-suggestions': {
    path: '/rigs/new',
    async act(app) {
      await openComponentForm(app, 'gpu');
      await app.getField(app.t('componentForm.name')).fill('rtx 30');
    },
  },
  'component-variants': {
    path: '/rigs/new',
    async act(app) {
      await openComponentForm(app, 'gpu');
      await app.getField(app.t('componentForm.name')).fill('MSI GTX 1060 Gaming X');
      await app.getField(app.t('componentForm.manufacturer')).fill('nv');
    },
  },
  'component-invalid': {
    path: '/rigs/new',
    async act(app) {
      await openComponentForm(app, 'monitor');
      await app.getField(app.t('componentForm.sizeInch')).fill('1,000');
      await app.getField(app.t('componentForm.refreshHz')).fill('0');
      await app.tapButton(app.t('common.save'));
    },
  },
  report: { path: '/rigs/system-report' },
  'report-unrecognized': {
    path: '/rigs/system-report',
    act: (app) => app.chooseFile(app.t('report.openFile'), 'A shopping list'),
  },
  'report-checklist': {
    path: '/rigs/system-report',
    act: (app) => app.chooseFile(app.t('report.openFile'), REPORT),
  },
  'report-existing-rig': {
    path: ({ rigs }) => `/rigs/system-report?rigId=${rigs[0].id}`,
    act: (app) => app.chooseFile(app.t('report.openFile'), REPORT),
  },
};
