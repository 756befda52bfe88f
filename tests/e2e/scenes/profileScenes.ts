const STORE_TEXT = `MINIMUM:
OS: Windows 10
Processor: Intel i5 8400 or Ryzen 5 2600
Memory: 16 GB RAM
Graphics: RTX2060 / RX 5700XT
Storage: 90 GB available space
RECOMMENDED:
Processor: Core i7-10700K
Memory: 32 GB RAM
Graphics: RTX 3070`;

const getResultPath =
  (index) =>
  ({ profiles }) =>
    `/profiles/${profiles[index].id}`;
const selectSecondRig = (app, { rigs }) => app.tapTab(rigs[1].name);

async function searchProfiles(app, query) {
  await app.tapButton(app.t('profiles.search'));
  await app.getField(app.t('profiles.search')).fill(query);
}

async function openUpgrade(app, document) {
  await selectSecondRig(app, document);
  await app.tapRow(app.t('upgrade.title'));
}

export const PROFILE_SCENES = {
  'profiles-empty': { path: '/profiles', prepare: (document) => ({ ...document, profiles: [] }) },
  'profiles-no-rig': { path: '/profiles', prepare: (document) => ({ ...document, rigs: [] }) },
  profiles: { path: '/profiles', act: selectSecondRig },
  'profiles-search': { path: '/profiles', act: (app) => searchProfiles(app, '2') },
  'profiles-no-match': { path: '/profiles', act: (app) => searchProfiles(app, 'zzz') },
  'profiles-menu': {
    path: '/profiles',
    act: (app, { profiles }) => app.tapButton(app.t('common.moreActions', { name: profiles.at(-1).title })),
  },
  'profile-new': { path: '/profiles/new' },
  'profile-suggestions': {
    path: '/profiles/new',
    act: (app) => app.getField(app.t('profileEditor.title')).fill('war'),
  },
  'profile-known-game': {
    path: '/profiles/new',
    act: (app) => app.pickSuggestion(app.t('profileEditor.title'), 'cyberp', 'Cyberpunk 2077'),
  },
  'profile-pasted': {
    path: '/profiles/new',
    async act(app) {
      await app.writeClipboard(STORE_TEXT);
      await app.tapRow(app.t('profileEditor.paste'));
    },
  },
  'profile-invalid': {
    path: '/profiles/new',
    async act(app) {
      await app.getField(app.t('componentType.gpu')).fill('Prototype X1');
      await app.getField(app.t('componentType.ram')).fill('0');
      await app.tapButton(app.t('common.save'));
    },
  },
  'profile-edit': { path: (document) => `${getResultPath(3)(document)}/edit` },
  'result-recommended': { path: getResultPath(3), act: (app) => app.tapTab(app.t('tier.recommended')) },
  'result-met': { path: getResultPath(4), act: selectSecondRig },
  'result-not-met': { path: getResultPath(3), act: selectSecondRig },
  'result-unknown': {
    path: getResultPath(1),
    prepare: (document) => ({
      ...document,
      rigs: [{ ...document.rigs[0], components: document.rigs[0].components.slice(0, 2) }],
    }),
  },
  'result-no-rig': { path: getResultPath(3), prepare: (document) => ({ ...document, rigs: [] }) },
  upgrade: { path: getResultPath(3), act: openUpgrade },
  'upgrade-chosen': {
    path: getResultPath(3),
    async act(app, document) {
      await openUpgrade(app, document);
      await app.pickSuggestion(app.t('componentType.gpu'), 'rtx 4070', 'GeForce RTX 4070,');
    },
  },
};
