const openDonations = (donation) => async (app) => {
  await app.setOutcomes({ donation });
  await app.tapButton(app.t('settings.title'));
};

const buyTip = (donation) => async (app) => {
  await openDonations(donation)(app);
  await app.tapRow(app.t('donate.tier.medium'));
};

export const SETTINGS_SCENES = {
  settings: { path: '/settings' },
  'settings-widget-empty': {
    path: '/settings',
    prepare: (document) => ({ ...document, rigs: [] }),
    act: (app) => app.tapRow(app.t('widget.title')),
  },
  'donate-loading': { act: openDonations('loading'), scrollToKey: 'about.title' },
  'donate-unavailable': { act: openDonations('unavailable'), scrollToKey: 'about.title' },
  'donate-thanks': { act: buyTip('ok'), scrollToKey: 'about.title' },
  'donate-cancelled': { act: buyTip('cancelled'), scrollToKey: 'about.title' },
  'donate-failed': { act: buyTip('failed'), scrollToKey: 'about.title' },
  about: { path: '/settings/about' },
};
