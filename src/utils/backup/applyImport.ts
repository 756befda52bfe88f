import type { StoredDocument } from '@/src/data/schemas/document';
import type { ExportedRig } from '@/src/data/schemas/exportFile';
import type { Rig } from '@/src/data/schemas/rig';
import { findRig } from '@/src/utils/document/documentChanges';
import { upsertById } from '@/src/utils/document/upsertById';
import { isRoutableId } from '@/src/utils/links/deepLinks';

import { getNewProfiles, type ImportPlan } from './importPlan';

type CreateId = () => string;
type AllocateId = (preferredId: string) => string;

/** Returns a function that grants each preferred id once, and a generated id when it is taken or unroutable. */
function createIdAllocator(existingItems: readonly { id: string }[], createId: CreateId): AllocateId {
  const usedIds = new Set(existingItems.map(({ id }) => id));
  return (preferredId) => {
    const id = isRoutableId(preferredId) && !usedIds.has(preferredId) ? preferredId : createId();
    usedIds.add(id);
    return id;
  };
}

function convertRig(rig: ExportedRig, rigId: string, photoFileName: string | null, createId: CreateId): Rig {
  const isCopy = rigId !== rig.id;
  const allocateId = createIdAllocator(isCopy ? rig.components : [], createId);
  const components = [...rig.components]
    .sort((first, second) => first.sortIndex - second.sortIndex)
    .map((component, sortIndex) => ({ ...component, id: allocateId(component.id), rigId, sortIndex }));
  return {
    id: rigId,
    name: rig.name,
    photoFileName,
    createdAt: rig.createdAt,
    updatedAt: rig.updatedAt,
    components,
  };
}

/** `photoFileNames` holds the stored copy of each photo that could be decoded. */
export function applyImport(
  document: StoredDocument,
  plan: ImportPlan,
  photoFileNames: ReadonlyMap<ExportedRig, string>,
  createId: CreateId,
): StoredDocument {
  const allocateRigId = createIdAllocator(document.rigs, createId);
  let { rigs } = document;
  for (const { rig, action } of plan.rigImports) {
    if (action === 'skip') continue;
    const replacedRig = action === 'replace' ? findRig(document, rig.id) : undefined;
    // An undecodable photo in the file does not cost the replaced rig its own photo.
    const fallbackPhoto = rig.photoBase64 === null ? null : replacedRig?.photoFileName;
    const photoFileName = photoFileNames.get(rig) ?? fallbackPhoto ?? null;
    rigs = upsertById(
      rigs,
      convertRig(rig, replacedRig?.id ?? allocateRigId(rig.id), photoFileName, createId),
    );
  }

  const allocateProfileId = createIdAllocator(document.profiles, createId);
  const newProfiles = getNewProfiles(plan.profiles, document).map((profile) => ({
    ...profile,
    id: allocateProfileId(profile.id),
  }));
  return { ...document, rigs, profiles: [...document.profiles, ...newProfiles] };
}
