const openDonations = (donation) => async (app) => {
  await app.setOutcomes({ donation });
  await app.tapButton(app.t('settings.title'));
  await app.getText(app.t('about.title')).scrollIntoViewIfNeeded();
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
  'donate-loading': { act: openDonations('loading') },
  'donate-unavailable': { act: openDonations('unavailable') },
  'donate-thanks': { act: buyTip('ok') },
  'donate-cancelled': { act: buyTip('cancelled') },
  'donate-failed': { act: buyTip('failed') },
  about: { path: '/settings/about' },
};
