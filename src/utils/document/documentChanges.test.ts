import { createDocument, createProfile, createRig } from '@/tests/support/factories';

import { findWidgetRig, hasExportedDataChanged, mergeSettings, removeRig } from './documentChanges';

const newestRig = createRig({ createdAt: '2026-03-01T00:00:00Z' });
const middleRig = createRig({ createdAt: '2026-01-01T10:00:00Z' });
const oldestRig = createRig({ createdAt: '2026-01-01T11:00:00+02:00' });
const rigs = [newestRig, middleRig, oldestRig];
const document = createDocument({ rigs, settings: { widgetRigId: newestRig.id } });

describe('findWidgetRig', () => {
  it('returns the selected rig', () => {
    expect(findWidgetRig(document)).toBe(newestRig);
  });

  it.each([null, 'unknown-id'])('returns the oldest rig when widgetRigId is %s', (widgetRigId) => {
    expect(findWidgetRig(createDocument({ rigs, settings: { widgetRigId } }))).toBe(oldestRig);
  });
});

describe('removeRig', () => {
  it('changes nothing but the removed rig', () => {
    expect(removeRig(document, middleRig.id)).toEqual({ ...document, rigs: [newestRig, oldestRig] });
  });

  it('moves widgetRigId from the removed rig to the oldest remaining one', () => {
    expect(removeRig(document, newestRig.id).settings.widgetRigId).toBe(oldestRig.id);
  });

  it('clears widgetRigId with the last rig', () => {
    expect(removeRig({ ...document, rigs: [newestRig] }, newestRig.id).settings.widgetRigId).toBeNull();
  });
});

describe('mergeSettings', () => {
  it('keeps the other settings', () => {
    expect(mergeSettings(document, { theme: 'red' }).settings).toEqual({
      ...document.settings,
      theme: 'red',
    });
  });
});

describe('hasExportedDataChanged', () => {
  it.each([
    [true, 'rigs', removeRig(document, middleRig.id)],
    [true, 'profiles', { ...document, profiles: [createProfile()] }],
    [false, 'settings', mergeSettings(document, { theme: 'red' })],
  ])('is %s for a change of %s', (expected, _name, nextDocument) => {
    expect(hasExportedDataChanged(document, nextDocument)).toBe(expected);
  });
});
